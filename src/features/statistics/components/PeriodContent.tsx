import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { areRangesEqual } from '../../../domain/statistics/dayRange';
import type { Period } from '../../../domain/statistics/period';

const CURRENT_STYLE = {
  opacity: 1,
  transitionProperty: 'opacity',
  transitionDelay: 0,
  transitionDuration: 100,
} as const;
/** The delay keeps a fast read from flickering. */
const STALE_STYLE = { ...CURRENT_STYLE, opacity: 0.35, transitionDelay: 200 } as const;

interface PeriodContentProps {
  selectedPeriod: Period;
  /** The period of the data that `children` show. */
  loadedPeriod: Period;
  children: ReactNode;
}

/** Dims the figures of the previous period until those of the selected one have loaded. */
export function PeriodContent({ selectedPeriod, loadedPeriod, children }: PeriodContentProps) {
  const isStale = !areRangesEqual(selectedPeriod, loadedPeriod);
  return (
    <Animated.View aria-busy={isStale} style={isStale ? STALE_STYLE : CURRENT_STYLE}>
      {children}
    </Animated.View>
  );
}
