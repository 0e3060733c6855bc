import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Tracks whether a heading, which must be a direct child of its scroll view, has scrolled away. */
export function useHeadingVisibility() {
  const headingBottomRef = useRef(Infinity);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);

  function handleHeadingLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    headingBottomRef.current = layout.y + layout.height;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsHeadingVisible(nativeEvent.contentOffset.y < headingBottomRef.current);
  }

  return { isHeadingVisible, handleHeadingLayout, handleScroll };
}
