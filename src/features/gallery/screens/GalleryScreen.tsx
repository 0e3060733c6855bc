import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Header } from '../../../components/screens/Header';
import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { tileColors } from '../../../theme/tokens';
import { useCountPhotosQuery, useListGalleryPhotosInfiniteQuery } from '../api';
import { PhotoCaption } from '../components/PhotoCaption';
import { PhotoGrid } from '../components/PhotoGrid';

/** The viewer loads the next page this many photos before the last loaded one. */
const PREFETCH_PHOTO_COUNT = 10;

export function GalleryScreen({ navigation }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const query = useListGalleryPhotosInfiniteQuery();
  const { data: totalCount } = useCountPhotosQuery();
  const photos = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function handleViewerIndexChange(index: number) {
    if (index >= photos.length - PREFETCH_PHOTO_COUNT) loadNextPage();
  }

  return (
    <Screen>
      <Header title={t('home.gallery')} />
      <QueryContent query={query}>
        {() =>
          photos.length === 0 ? (
            <NoPhotosState />
          ) : (
            <PhotoGrid
              photos={photos}
              onPressPhoto={photo => setViewerIndex(photos.indexOf(photo))}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          totalCount={totalCount}
          renderFooter={(photo, close) => (
            <PhotoCaption
              photo={photo}
              onOpenItem={() =>
                close(() => navigation.navigate('ItemDetail', { itemId: photo.itemId }))
              }
            />
          )}
          onIndexChange={handleViewerIndexChange}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Screen>
  );
}

function NoPhotosState() {
  const { t } = useTranslation();
  const openTabRoot = useOpenTabRoot();
  return (
    <ScrollScreen>
      <EmptyState
        icon="image-multiple"
        iconColor={tileColors.purple}
        title={t('gallery.emptyTitle')}
        message={t('gallery.emptyMessage')}
        action={{ label: t('gallery.viewItems'), onPress: () => openTabRoot('Home') }}
      />
    </ScrollScreen>
  );
}
