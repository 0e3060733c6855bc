import { type ReactNode, useRef, useState } from 'react';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useShowError } from '../overlays/useShowError';
import { ErrorScrollArea } from '../screens/ErrorScrollArea';
import { KeyboardScreen } from '../screens/Screen';
import { useScrollProps } from '../screens/useScrollProps';
import { DragHandle } from './DragHandle';
import { GroupCell, GroupFooter, GroupHeader } from './Group';
import { useFooterAnchor } from './useFooterAnchor';

// Outside a drag, the distance exceeds the touch slop so that scrolling and swipe back win.
const IDLE_ACTIVATION_DISTANCE = 24;
const DRAG_ACTIVATION_DISTANCE = 1;
const CONTAINER_STYLE = { flex: 1 };

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in its drag handle's accessibility label. */
  getLabel: (item: Item) => string;
  /** Pass `handle` as the row's `control`. */
  renderRow: (item: Item, handle: ReactNode, index: number) => ReactNode;
  /** If it returns a promise that rejects, the error is shown and the order is reverted. */
  onReorder: (items: Item[], move: { from: number; to: number }) => unknown;
  groupHeader?: string;
  groupFooter?: string;
  /** Fixed rows inside the group, before and after the reorderable rows. */
  firstRow?: ReactNode;
  lastRow?: ReactNode;
  /** Page content before and after the group. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Makes the list a form. Each change scrolls to the first error in `header`. */
  submitCount?: number;
}

/** The scroll container of its screen: it cannot be nested in another scroll view. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderRow,
  onReorder,
  groupHeader,
  groupFooter,
  firstRow,
  lastRow,
  header,
  footer,
  submitCount,
}: ReorderableListProps<Item>) {
  const { haptics } = useServices();
  const showError = useShowError();
  const isForm = submitCount !== undefined;
  const scrollProps = useScrollProps({ hasKeyboardInset: isForm });
  const listRef = useRef<FlatList<Item>>(null);
  const [isDragging, setIsDragging] = useState(false);
  // Holds the dropped order until `items` changes, so rows do not jump during an asynchronous save.
  const [optimistic, setOptimistic] = useState<{ source: Item[]; items: Item[] } | null>(null);
  const visibleItems = optimistic?.source === items ? optimistic.items : items;
  const footerAnchorProps = useFooterAnchor(items.length, scrollToOffset);

  function scrollToOffset(offset: number) {
    listRef.current?.scrollToOffset({ offset });
  }

  async function moveItem(from: number, to: number) {
    if (from === to) return;
    const reorderedItems = [...visibleItems];
    reorderedItems.splice(to, 0, ...reorderedItems.splice(from, 1));
    setOptimistic({ source: items, items: reorderedItems });
    try {
      await onReorder(reorderedItems, { from, to });
    } catch (error) {
      setOptimistic(null);
      showError(error);
    }
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<Item>) {
    const index = visibleItems.indexOf(item);
    const handle = (
      <DragHandle
        itemLabel={getLabel(item)}
        index={index}
        itemCount={visibleItems.length}
        onDragStart={drag}
        onMove={targetIndex => void moveItem(index, targetIndex)}
      />
    );
    return (
      <DraggableRow $isActive={isActive}>
        <GroupCell
          isFirst={isActive || (index === 0 && !firstRow)}
          isLast={isActive || (index === visibleItems.length - 1 && !lastRow)}
        >
          {renderRow(item, handle, index)}
        </GroupCell>
      </DraggableRow>
    );
  }

  return (
    <KeyboardScreen>
      <DraggableFlatList
        {...scrollProps}
        {...(isForm && footerAnchorProps)}
        ref={listRef}
        data={visibleItems}
        keyExtractor={getKey}
        renderItem={renderItem}
        containerStyle={CONTAINER_STYLE}
        activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
        onDragBegin={() => {
          setIsDragging(true);
          haptics.playLightImpact();
        }}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          void moveItem(from, to);
        }}
        ListHeaderComponent={
          <ErrorScrollArea submitCount={submitCount} onScrollTo={scrollToOffset}>
            {header}
            {groupHeader ? <GroupHeader>{groupHeader}</GroupHeader> : null}
            {firstRow ? (
              <GroupCell isFirst isLast={items.length === 0 && !lastRow}>
                {firstRow}
              </GroupCell>
            ) : null}
          </ErrorScrollArea>
        }
        ListFooterComponent={
          <>
            {lastRow ? (
              <GroupCell isFirst={items.length === 0 && !firstRow} isLast>
                {lastRow}
              </GroupCell>
            ) : null}
            {groupFooter ? <GroupFooter>{groupFooter}</GroupFooter> : null}
            <Footer>{footer}</Footer>
          </>
        }
      />
    </KeyboardScreen>
  );
}

const DraggableRow = styled.View<{ $isActive: boolean }>`
  opacity: ${({ $isActive }) => ($isActive ? 0.92 : 1)};
  transform: scale(${({ $isActive }) => ($isActive ? 1.03 : 1)});
`;

const Footer = styled.View`
  padding-top: ${spacing.lg}px;
`;
