import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ItemCard } from '../../../components/items/ItemCard';
import { UNANCHORED_POSITION } from '../../../components/lists/contentPosition';
import { GroupCell } from '../../../components/lists/Group';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { ErrorState } from '../../../components/states/ErrorState';
import { LoadingState } from '../../../components/states/LoadingState';
import type { ListedItem } from '../../../domain/searchMatch';
import { useOpenItem } from '../../items/hooks/useOpenItem';
import type { Selection } from '../../selection/hooks/useSelection';
import type { ItemListController } from '../hooks/useItemList';

// By default a row is reported after 250 ms in view, which never happens during a fast scroll.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const NEXT_PAGE_INDICATOR_HEIGHT = 64;

export type ItemListRef = FlashListRef<ListedItem>;

export interface ItemListProps {
  list: ItemListController;
  selection: Selection;
  /** Hidden while items are being selected. */
  header: ReactElement | null;
  /** Follows the last item. */
  footer?: ReactElement;
  emptyState: ReactElement | null;
  hasFab?: boolean;
  /** Adds a Restore button to each card. */
  onRestore?: (itemId: string) => unknown;
  ref?: Ref<ItemListRef>;
}

export function ItemList({
  list,
  selection,
  header,
  footer,
  emptyState,
  hasFab,
  onRestore,
  ref,
}: ItemListProps) {
  const openItem = useOpenItem();
  const { items, loadedQuery, hasNextPage, failure } = list;
  const { isSelecting, selectedIds, toggleItem, handleLongPress } = selection;
  const scrollProps = useScrollProps({ hasFab: hasFab && !isSelecting, paddingTop: 0 });

  function renderItem({ item }: ListRenderItemInfo<ListedItem>) {
    const cardProps = isSelecting
      ? { isSelected: selectedIds.has(item.id), onPress: toggleItem }
      : { onPress: openItem, onRestore };
    return (
      <GroupCell isFirst={item === items[0]} isLast={item === items.at(-1)}>
        <ItemCard item={item} onLongPress={handleLongPress} {...cardProps} />
      </GroupCell>
    );
  }

  /** Returns what follows the cards, or replaces them if there are none. */
  function renderFooter() {
    if (failure) return <ErrorState {...failure} />;
    if (loadedQuery === null) return <LoadingState />;
    if (items.length === 0) return emptyState;
    return hasNextPage ? <LoadingState height={NEXT_PAGE_INDICATOR_HEIGHT} /> : footer;
  }

  function handleViewableItemsChanged({
    viewableItems,
  }: {
    viewableItems: ViewToken<ListedItem>[];
  }) {
    const lastIndex = viewableItems.at(-1)?.index;
    if (typeof lastIndex === 'number') list.reportLastVisibleIndex(lastIndex);
  }

  return (
    <FlashList
      {...scrollProps}
      ref={ref}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      ListHeaderComponent={isSelecting ? null : header}
      ListFooterComponent={renderFooter()}
    />
  );
}
