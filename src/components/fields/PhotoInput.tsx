import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '../../domain/photo';
import type { PhotoSource } from '../../services/photos';
import { LabeledRow } from '../lists/LabeledRow';
import { useNavigationLock } from '../overlays/NavigationLock';
import { type MenuAction, useActionMenu } from '../overlays/useActionMenu';
import { PhotoViewer } from '../photos/PhotoViewer';
import type { DraftInputProps } from './inputProps';
import { AddPhotoTile, PhotoTile, PhotoTileRow } from './PhotoTiles';

/** Picks up to `maxCount` photos, writes their files and appends them to the field's draft. */
export type AddPhotos = (source: PhotoSource, maxCount: number) => Promise<void>;

interface PhotoInputProps extends DraftInputProps<'photo'> {
  maxCount: number;
  onAddPhotos?: AddPhotos;
}

export function PhotoInput({
  label,
  draft,
  maxCount,
  onChange,
  onAddPhotos,
  ...rowProps
}: PhotoInputProps) {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const [isImporting, setIsImporting] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { photos } = draft;
  useNavigationLock(isImporting);

  async function addPhotos(source: PhotoSource) {
    setIsImporting(true);
    try {
      await onAddPhotos?.(source, maxCount - photos.length);
    } finally {
      setIsImporting(false);
    }
  }

  function showSourceMenu() {
    showActionMenu([
      { label: t('fields.photo.take'), icon: 'camera-outline', onPress: () => addPhotos('camera') },
      {
        label: t('fields.photo.choose'),
        icon: 'image-multiple-outline',
        onPress: () => addPhotos('library'),
      },
    ]);
  }

  function showPhotoMenu(photo: Photo, index: number) {
    // The actions capture `photos`, so they would drop photos that arrive while the menu is open.
    if (isImporting) return;
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    const coverAction: MenuAction = {
      label: t('fields.photo.makeCover'),
      icon: 'star-outline',
      onPress: () => onChange({ ...draft, photos: [photo, ...otherPhotos] }),
    };
    showActionMenu([
      { label: t('fields.photo.view'), icon: 'arrow-expand', onPress: () => setViewerIndex(index) },
      ...(index > 0 ? [coverAction] : []),
      {
        label: t('fields.photo.remove'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => onChange({ ...draft, photos: otherPhotos }),
      },
    ]);
  }

  return (
    <LabeledRow
      {...rowProps}
      label={t('fields.photo.label', { label, used: photos.length, max: maxCount })}
    >
      <PhotoTileRow>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photoId={photo.id}
            index={index}
            photoCount={photos.length}
            isCover={index === 0 && photos.length > 1}
            onPress={() => showPhotoMenu(photo, index)}
          />
        ))}
        {onAddPhotos && photos.length < maxCount && (
          <AddPhotoTile isBusy={isImporting} onPress={showSourceMenu} />
        )}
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
