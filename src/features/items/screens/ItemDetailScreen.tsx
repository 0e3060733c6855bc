import { memo } from 'react';

import { PhotoCarousel } from '../../../components/photos/PhotoCarousel';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { listItemPhotos } from '../../../domain/item';
import type { ScreenProps } from '../../../navigation/types';
import { HistorySection } from '../../history/components/HistorySection';
import { ItemHeading } from '../components/ItemHeading';
import { ItemLoader, type LoadedItem } from '../components/ItemLoader';
import { ItemValues } from '../components/ItemValues';
import { TrashedItemNotice } from '../components/TrashedItemNotice';
import { useHeadingVisibility } from '../hooks/useHeadingVisibility';
import { useItemHeaderActions } from '../hooks/useItemHeaderActions';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  return (
    <ItemLoader itemId={route.params.itemId}>
      {loadedItem => <ItemDetailContent {...loadedItem} />}
    </ItemLoader>
  );
}

// Memoized, because the loader also renders when a refetch starts.
const ItemDetailContent = memo(function ItemDetailContent({ item, category }: LoadedItem) {
  const headerActions = useItemHeaderActions(item, category);
  const { isHeadingVisible, handleHeadingLayout, handleScroll } = useHeadingVisibility();
  const photos = listItemPhotos(category, item);

  return (
    <ScrollScreen onScroll={handleScroll}>
      <Header title={isHeadingVisible ? '' : item.title} right={headerActions} />
      {item.deletedAt !== null && <TrashedItemNotice itemId={item.id} deletedAt={item.deletedAt} />}
      <PhotoCarousel photos={photos} />
      <ItemHeading
        item={item}
        category={category}
        hasIconTile={photos.length === 0}
        onLayout={handleHeadingLayout}
      />
      <ItemValues item={item} category={category} />
      <HistorySection item={item} category={category} />
    </ScrollScreen>
  );
});
