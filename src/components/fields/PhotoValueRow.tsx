import { useState } from 'react';

import type { Photo } from '../../domain/photo';
import { LabeledRow } from '../lists/LabeledRow';
import { PhotoViewer } from '../photos/PhotoViewer';
import { PhotoTile, PhotoTileRow } from './PhotoTiles';

export function PhotoValueRow({ label, photos }: { label: string; photos: Photo[] }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <LabeledRow label={label}>
      <PhotoTileRow>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photoId={photo.id}
            index={index}
            photoCount={photos.length}
            onPress={() => setViewerIndex(index)}
          />
        ))}
      </PhotoTileRow>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </LabeledRow>
  );
}
