import { useRef } from 'react';

/**
 * Returns DraggableFlatList props that scroll by the height of each added row, so that an input
 * below the rows stays above the keyboard.
 */
export function useFooterAnchor(itemCount: number, scrollToOffset: (offset: number) => void) {
  const offsetRef = useRef(0);
  const contentRef = useRef({ itemCount, height: 0 });

  return {
    onScrollOffsetChange(offset: number) {
      offsetRef.current = offset;
    },
    onContentSizeChange(_width: number, height: number) {
      const previousContent = contentRef.current;
      contentRef.current = { itemCount, height };
      if (itemCount > previousContent.itemCount) {
        scrollToOffset(offsetRef.current + height - previousContent.height);
      }
    },
  };
}
