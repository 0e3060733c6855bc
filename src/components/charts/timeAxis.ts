import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import {
  addDays,
  type CalendarDay,
  countDaysBetween,
  toCalendarDay,
  toLocalNoon,
} from '../../domain/calendarDay';
import { groupBy } from '../../domain/collections';
import { countDays, type DayRange, type TimeBucket } from '../../domain/statistics/dayRange';
import type { Formatters } from '../../i18n/createFormatters';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const MAX_DAILY_LABEL_DAY_COUNT = 21;
const MAX_WEEKLY_LABEL_DAY_COUNT = 120;

interface DayTick {
  position: number;
  day: CalendarDay;
}

export interface AxisLabel {
  position: number;
  text: string;
}

/** A horizontal axis before it is scaled to a width. Adjacent buckets are one position apart. */
export interface BucketAxis {
  /** The position of each bucket, ascending from 0. */
  positions: number[];
  /** Alternative labellings, from the most readable to the most compact. */
  labelSets: AxisLabel[][];
}

export function buildTimeAxis(buckets: TimeBucket[], formatters: Formatters): BucketAxis {
  const firstBucket = buckets[0];
  const lastBucket = buckets.at(-1);
  if (!firstBucket || !lastBucket) {
    return { positions: [], labelSets: [] };
  }
  const range = { start: firstBucket.start, end: lastBucket.end };
  const positions = buckets.map((_, index) => index);
  const ticks = buckets.map(({ start }, position) => ({ day: start, position }));

  switch (firstBucket.unit) {
    case 'day':
      return {
        positions: listDayPositions(buckets, range),
        labelSets: [
          buckets.length === DAYS_PER_WEEK && countDays(range) === DAYS_PER_WEEK
            ? labelDays(range, 1, formatters.formatWeekday)
            : labelRange(range, formatters),
        ],
      };
    case 'week':
      return {
        positions,
        labelSets: [
          countDays(range) <= MAX_WEEKLY_LABEL_DAY_COUNT
            ? labelTicks(ticks, formatters.formatMonthDay)
            : labelMonthStarts(range, DAYS_PER_WEEK, formatters),
        ],
      };
    case 'month':
      return {
        positions,
        labelSets:
          buckets.length <= MONTHS_PER_YEAR
            ? [
                labelTicks(ticks, formatters.formatMonth),
                labelTicks(ticks, formatters.formatNarrowMonth),
              ]
            : [labelMonths(ticks, formatters)],
      };
    case 'year':
      return { positions, labelSets: [labelTicks(ticks, formatters.formatYear)] };
  }
}

/** Days without a bucket keep their width, and buckets of the same day share that day's. */
function listDayPositions(buckets: TimeBucket[], range: DayRange): number[] {
  return [...groupBy(buckets, bucket => bucket.start)].flatMap(([day, dayBuckets]) =>
    dayBuckets.map((_, index) => countDaysBetween(range.start, day) + index / dayBuckets.length),
  );
}

function labelRange(range: DayRange, formatters: Formatters): AxisLabel[] {
  const dayCount = countDays(range);
  if (dayCount > MAX_WEEKLY_LABEL_DAY_COUNT) {
    return labelMonthStarts(range, 1, formatters);
  }
  const stride = dayCount > MAX_DAILY_LABEL_DAY_COUNT ? DAYS_PER_WEEK : 1;
  return labelDays(range, stride, formatters.formatMonthDay);
}

function labelDays(
  range: DayRange,
  stride: number,
  formatDay: (day: CalendarDay) => string,
): AxisLabel[] {
  return Array.from({ length: Math.ceil(countDays(range) / stride) }, (_, index) => ({
    position: index * stride,
    text: formatDay(addDays(range.start, index * stride)),
  }));
}

function labelMonthStarts(
  { start, end }: DayRange,
  daysPerPosition: number,
  formatters: Formatters,
): AxisLabel[] {
  const months = eachMonthOfInterval({ start: toLocalNoon(start), end: toLocalNoon(end) })
    .map(toCalendarDay)
    .filter(day => day >= start)
    .map(day => ({ day, position: countDaysBetween(start, day) / daysPerPosition }));
  return labelMonths(months, formatters);
}

/** Names the year once months repeat, and only the years when there are many. */
function labelMonths(months: DayTick[], formatters: Formatters): AxisLabel[] {
  if (months.length <= MONTHS_PER_YEAR) {
    return labelTicks(months, formatters.formatMonth);
  }
  if (months.length <= 2 * MONTHS_PER_YEAR) {
    return labelTicks(months, formatters.formatShortMonthYear);
  }
  const yearStarts = months.filter(({ day }) => day.endsWith('-01-01'));
  return labelTicks(yearStarts, formatters.formatYear);
}

function labelTicks(ticks: DayTick[], formatDay: (day: CalendarDay) => string): AxisLabel[] {
  return ticks.map(({ day, position }) => ({ position, text: formatDay(day) }));
}
