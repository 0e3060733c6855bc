import type { TrendValues } from '../statistics/report';
import type { Series } from '../statistics/series';

/** Returns null if `series` has fewer than two values, which form no line. */
export function summarizeTrend(series: Series): TrendValues | null {
  const values = series.points.flatMap(({ value }) => value ?? []);
  const [earliest, ...laterValues] = values;
  const latest = laterValues.at(-1);
  if (earliest === undefined || latest === undefined) {
    return null;
  }
  return {
    series,
    latest,
    min: values.reduce((min, value) => (value < min ? value : min)),
    max: values.reduce((max, value) => (value > max ? value : max)),
    change: latest - earliest,
  };
}
