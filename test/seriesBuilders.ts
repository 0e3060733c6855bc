import { listTimeBuckets, type TimeUnit } from '../src/domain/statistics/dayRange';
import { getScale, type Measure } from '../src/domain/statistics/measure';
import type { Series } from '../src/domain/statistics/series';

const RANGE = { start: '2026-01-01', end: '2035-12-31' };

/** Puts unscaled `values` in consecutive buckets from January 1, 2026. */
export function buildSeries(
  unit: TimeUnit,
  values: readonly (number | null)[],
  measure: Measure = { kind: 'number', unit: 'kg' },
): Series {
  const buckets = listTimeBuckets({ range: RANGE, unit, firstWeekday: 0 });
  const points = buckets.slice(0, values.length).map((bucket, index) => {
    const value = values[index] ?? null;
    return {
      bucket,
      value: value === null ? null : BigInt(Math.round(value * 10 ** getScale(measure))),
    };
  });
  return { measure, points };
}
