import type { ChartType } from '../../domain/customStatistic';
import { compareDescending } from '../../domain/statistics/aggregate';
import type { Series, SeriesPoint } from '../../domain/statistics/series';
import { type ChartLocalization, formatBucket, formatMeasure } from './seriesLabels';

const MAX_LISTED_POINT_COUNT = 31;

/** Returns the text alternative: every drawn value, or the extremes of a long series. */
export function describeChart(
  { type, series, label }: { type: ChartType; series: Series; label: string },
  localization: ChartLocalization,
): string {
  const { t, formatters } = localization;
  const drawnPoints = series.points.filter(
    ({ value }) => value !== null && (type === 'line' || value !== 0n),
  );

  function describePoints(points: SeriesPoint[]): string {
    return points
      .map(({ bucket, value }) => {
        const valueText = formatMeasure(value, series.measure, formatters);
        return `${formatBucket(bucket, localization)}: ${valueText}`;
      })
      .join('; ');
  }

  function describeValues(): string {
    if (drawnPoints.length === 0) {
      return t('charts.noData');
    }
    if (drawnPoints.length <= MAX_LISTED_POINT_COUNT) {
      return describePoints(drawnPoints);
    }
    const sortedPoints = [...drawnPoints].sort((first, second) =>
      compareDescending(first.value, second.value),
    );
    return t('charts.summary', {
      valueCount: drawnPoints.length,
      first: describePoints(drawnPoints.slice(0, 1)),
      last: describePoints(drawnPoints.slice(-1)),
      highest: describePoints(sortedPoints.slice(0, 1)),
      lowest: describePoints(sortedPoints.slice(-1)),
    });
  }

  return t(`charts.descriptions.${type}`, { label, values: describeValues() });
}
