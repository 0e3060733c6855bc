import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import type { Photo } from '../../domain/photo';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from '../primitives/Touchable';
import { PhotoCounter } from './PhotoCounter';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const ASPECT_RATIO = 4 / 3;

/** Pages through `photos` at the page's width. A press opens the full-screen viewer. */
export function PhotoCarousel({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const pageStyle = { width, height: width / ASPECT_RATIO };

  if (photos.length === 0) return null;
  return (
    <Frame style={pageStyle}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0))
        }
        renderItem={({ item: photo, index }) => (
          <Touchable
            label={t('common.photoPosition', { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoImage photoId={photo.id} variant="large" style={pageStyle} />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <Counter index={Math.min(pageIndex, photos.length - 1)} photoCount={photos.length} />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  margin: 0 ${spacing.lg}px ${spacing.lg}px;
  overflow: hidden;
  border-radius: ${radii.md}px;
`;

const Counter = styled(PhotoCounter)`
  position: absolute;
  right: ${spacing.md}px;
  bottom: ${spacing.md}px;
  pointer-events: none;
`;
