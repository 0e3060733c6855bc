import { ScrollView } from 'react-native';

import { PhotoCarousel } from '../../../components/photos/PhotoCarousel';
import { Header } from '../../../components/screens/Header';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import type { ScreenProps } from '../../../navigation/types';
import { ItemHeading } from '../components/ItemHeading';
import { ItemLoader, type LoadedItem } from '../components/ItemLoader';
import { ItemValues } from '../components/ItemValues';
import { TrashedItemNotice } from '../components/TrashedItemNotice';
import { useHeadingVisibility } from '../hooks/useHeadingVisibility';
import { useItemHeaderActions } from '../hooks/useItemHeaderActions';

const SCROLL_EVENT_INTERVAL_MS = 50;

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  return (
    <ItemLoader itemId={route.params.itemId}>
      {loadedItem => <ItemDetailContent {...loadedItem} />}
    </ItemLoader>
  );
}

function ItemDetailContent({ item, category }: LoadedItem) {
  const scrollProps = useScrollProps();
  const heading = useHeadingVisibility();
  const headerActions = useItemHeaderActions(item, category);
  const photos = category.fields.flatMap(field => {
    const value = item.values[field.id];
    return value?.type === 'photo' ? value.photos : [];
  });

  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={heading.handleScroll}
    >
      <Header title={heading.isVisible ? '' : item.title} right={headerActions} />
      {item.deletedAt !== null && <TrashedItemNotice itemId={item.id} deletedAt={item.deletedAt} />}
      <PhotoCarousel photos={photos} />
      <ItemHeading
        item={item}
        category={category}
        hasIconTile={photos.length === 0}
        onLayout={heading.handleLayout}
      />
      <ItemValues item={item} category={category} />
    </ScrollView>
  );
}
