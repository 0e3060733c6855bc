import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  addDays,
  type CalendarDay,
  countDaysBetween,
  toCalendarDay,
  toLocalNoon,
} from '../calendarDay';
import type { Grouping } from '../customStatistic';
import type { Weekday } from './firstWeekday';

const MAX_DAY_COUNT_BY_DAY = 62;
const MAX_DAY_COUNT_BY_WEEK = 26 * 7;
const MAX_DAY_COUNT_BY_MONTH = 3 * 366;

/** Includes both ends. */
export interface DayRange {
  start: CalendarDay;
  end: CalendarDay;
}

export type TimeUnit = Exclude<Grouping, 'tag'>;

/** A calendar day, week, month or year, or the part of one that lies inside a range. */
export interface TimeBucket extends DayRange {
  unit: TimeUnit;
}

/** How a range is divided into buckets. */
export interface TimeGrouping {
  range: DayRange;
  unit: TimeUnit;
  firstWeekday: Weekday;
}

export function countDays({ start, end }: DayRange): number {
  return countDaysBetween(start, end) + 1;
}

export function areRangesEqual(first: DayRange, second: DayRange): boolean {
  return first.start === second.start && first.end === second.end;
}

export function containsDay({ start, end }: DayRange, day: CalendarDay): boolean {
  return start <= day && day <= end;
}

export function clampDay(day: CalendarDay, { start, end }: DayRange): CalendarDay {
  if (day < start) {
    return start;
  }
  return day > end ? end : day;
}

export function coversWholeMonths({ start, end }: DayRange): boolean {
  return start.endsWith('-01') && addDays(end, 1).endsWith('-01');
}

export function coversWholeYears({ start, end }: DayRange): boolean {
  return start.endsWith('-01-01') && end.endsWith('-12-31');
}

/** Returns the calendar day, week, month or year that contains `day`. */
export function getUnitRange(unit: TimeUnit, day: CalendarDay, firstWeekday: Weekday): DayRange {
  switch (unit) {
    case 'day':
      return { start: day, end: day };
    case 'week': {
      const start = toCalendarDay(startOfWeek(toLocalNoon(day), { weekStartsOn: firstWeekday }));
      return { start, end: addDays(start, 6) };
    }
    case 'month':
      return { start: `${day.slice(0, 7)}-01`, end: toCalendarDay(endOfMonth(toLocalNoon(day))) };
    case 'year':
      return { start: `${day.slice(0, 4)}-01-01`, end: `${day.slice(0, 4)}-12-31` };
  }
}

export function listTimeBuckets({ range, unit, firstWeekday }: TimeGrouping): TimeBucket[] {
  const buckets: TimeBucket[] = [];
  let start = range.start;
  while (start <= range.end) {
    const end = clampDay(getUnitRange(unit, start, firstWeekday).end, range);
    buckets.push({ unit, start, end });
    start = addDays(end, 1);
  }
  return buckets;
}

/** A binary search of the result of `listTimeBuckets`, whose range must contain `day`. */
export function findBucketIndex(buckets: readonly TimeBucket[], day: CalendarDay): number {
  let lowIndex = 0;
  let highIndex = buckets.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const bucket = buckets[middleIndex];
    if (bucket && bucket.end < day) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the finest unit that divides `range` into a readable number of bars. */
export function chooseTimeUnit(range: DayRange): TimeUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_COUNT_BY_DAY) {
    return 'day';
  }
  if (dayCount <= MAX_DAY_COUNT_BY_WEEK) {
    return 'week';
  }
  return dayCount <= MAX_DAY_COUNT_BY_MONTH ? 'month' : 'year';
}
