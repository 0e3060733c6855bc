import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import type { SeriesPoint } from '../../domain/statistics/series';
import { findNearestMark, type Mark } from './marks';

/** A shorter horizontal movement can be the start of a scroll. */
const DRAG_THRESHOLD = 8;

/** A tap selects the nearest mark or deselects it, and a horizontal drag moves the selection. */
export function useMarkSelection(marks: Mark[]) {
  const [selectedPoint, setSelectedPoint] = useState<SeriesPoint>();
  const gestureRef = useRef({ startX: 0, isDragging: false });

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { locationX } }) => {
      gestureRef.current = { startX: locationX, isDragging: false };
    },
    onResponderMove: ({ nativeEvent: { locationX } }) => {
      const gesture = gestureRef.current;
      gesture.isDragging ||= Math.abs(locationX - gesture.startX) > DRAG_THRESHOLD;
      if (gesture.isDragging) setSelectedPoint(findNearestMark(marks, locationX)?.point);
    },
    onResponderRelease: () => {
      const { startX, isDragging } = gestureRef.current;
      if (isDragging) return;
      const point = findNearestMark(marks, startX)?.point;
      setSelectedPoint(point === selectedPoint ? undefined : point);
    },
    onResponderTerminate: () => setSelectedPoint(undefined),
  };

  // A point of a previous series matches no mark, so new data clears the selection.
  return { selectedMark: marks.find(mark => mark.point === selectedPoint), responderProps };
}
