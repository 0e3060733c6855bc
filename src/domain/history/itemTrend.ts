import type { CalendarDay } from '../calendarDay';
import { getMeasure, type NumericField } from '../statistics/measure';
import { buildTimeline, type Series } from '../statistics/series';

export interface TrendPoint {
  day: CalendarDay;
  scaled: number;
  /** Null for a number field. */
  currency: string | null;
}

/** Returns one series per currency, the most recently used first. `points` are oldest first. */
export function buildItemTrend(field: NumericField, points: readonly TrendPoint[]): Series[] {
  const currencies = new Set(points.map(point => point.currency).reverse());
  return [...currencies].map(currency =>
    buildTimeline(
      getMeasure(field, currency),
      points.filter(point => point.currency === currency),
    ),
  );
}
