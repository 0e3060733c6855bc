import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Tracks whether a direct child of a scroll view is still in view, as measured at its center. */
export function useHeadingVisibility() {
  const [centerOffset, setCenterOffset] = useState(Infinity);
  const [isVisible, setIsVisible] = useState(true);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setCenterOffset(layout.y + layout.height / 2);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsVisible(nativeEvent.contentOffset.y <= centerOffset);
  }

  return { isVisible, handleLayout, handleScroll };
}
