import { buildSeries } from '../../../test/seriesBuilders';
import { COUNT_MEASURE } from '../statistics/measure';
import { summarizeTrend } from './summarizeTrend';

it('finds the latest, minimum and maximum value, and the change since the first', () => {
  const series = buildSeries('day', [5, -2, 9, 0], COUNT_MEASURE);

  expect(summarizeTrend(series)).toEqual({ series, latest: 0n, min: -2n, max: 9n, change: -5n });
});

it('returns null for a single value', () => {
  expect(summarizeTrend(buildSeries('day', [5]))).toBeNull();
});
