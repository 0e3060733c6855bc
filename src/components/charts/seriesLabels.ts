import {
  coversWholeMonths,
  coversWholeYears,
  type TimeBucket,
} from '../../domain/statistics/dayRange';
import type { Measure } from '../../domain/statistics/measure';
import type { Period } from '../../domain/statistics/period';
import type { Bucket, Series } from '../../domain/statistics/series';
import type { Formatters } from '../../i18n/createFormatters';
import type { Localization } from '../../i18n/createLocalization';

const NO_VALUE_TEXT = '–';

export type ChartLocalization = Pick<Localization, 't' | 'formatters'>;

export function formatMeasure(
  value: bigint | null,
  measure: Measure,
  formatters: Formatters,
): string {
  if (value === null) {
    return NO_VALUE_TEXT;
  }
  switch (measure.kind) {
    case 'count':
      return formatters.formatCount(Number(value));
    case 'amount':
      return formatters.formatAmount(value, measure.currency);
    case 'number':
      return formatters.formatNumber(value, measure.unit);
  }
}

export function formatChange(
  change: bigint | null,
  measure: Measure,
  formatters: Formatters,
): string {
  const isIncrease = change !== null && change > 0n;
  return (isIncrease ? '+' : '') + formatMeasure(change, measure, formatters);
}

/** A part of a month or year is named by its days. */
export function formatPeriod(period: Period | TimeBucket, formatters: Formatters): string {
  if (period.unit === 'year' && coversWholeYears(period)) {
    return formatters.formatYear(period.start);
  }
  const { start, end } = period;
  if (!coversWholeMonths(period)) {
    return formatters.formatDayRange(start, end);
  }
  const isOneMonth = start.slice(0, 7) === end.slice(0, 7);
  return isOneMonth ? formatters.formatMonthYear(start) : formatters.formatMonthRange(start, end);
}

/** Names the first and last day of `series` with their years, which its axis can omit. */
export function formatPlottedRange({ points }: Series, formatters: Formatters): string {
  const buckets = points.map(point => point.bucket).filter(bucket => bucket.unit !== 'tag');
  const first = buckets[0];
  const last = buckets.at(-1);
  return first && last ? formatters.formatDayRange(first.start, last.end) : '';
}

export function formatBucket(bucket: Bucket, { t, formatters }: ChartLocalization): string {
  return bucket.unit === 'tag'
    ? (bucket.tag ?? t('charts.untagged'))
    : formatPeriod(bucket, formatters);
}
