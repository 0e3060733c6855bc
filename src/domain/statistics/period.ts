import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { addDays, type CalendarDay, toCalendarDay, toLocalNoon } from '../calendarDay';
import { containsDay, countDays, coversWholeMonths, type DayRange, getUnitRange } from './dayRange';
import type { Weekday } from './firstWeekday';

export const PERIOD_UNITS = ['week', 'month', 'year', 'custom'] as const;
export const RANGE_PRESETS = ['last30Days', 'last90Days', 'last12Months', 'last5Years'] as const;

/** The default range of Android's date picker. */
export const SUPPORTED_RANGE: DayRange = { start: '1900-01-01', end: '2100-12-31' };
/** Bounds the number of points in a statistic that is grouped by day. */
export const MAX_RANGE_YEAR_COUNT = 50;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];
type RangePreset = (typeof RANGE_PRESETS)[number];
export type RangeProblem = 'reversed' | 'unsupported' | 'tooLong';

/** The days that the Statistics screen covers. */
export interface Period extends DayRange {
  unit: PeriodUnit;
}

export function getCalendarPeriod(
  unit: Exclude<PeriodUnit, 'custom'>,
  day: CalendarDay,
  firstWeekday: Weekday,
): Period {
  return { unit, ...getUnitRange(unit, day, firstWeekday) };
}

function addCalendarMonths(day: CalendarDay, monthCount: number): CalendarDay {
  return toCalendarDay(addMonths(toLocalNoon(day), monthCount));
}

function shiftRange(range: DayRange, direction: -1 | 1): DayRange {
  const { start, end } = range;
  if (!coversWholeMonths(range)) {
    const dayOffset = direction * countDays(range);
    return { start: addDays(start, dayOffset), end: addDays(end, dayOffset) };
  }
  const monthCount = differenceInCalendarMonths(toLocalNoon(end), toLocalNoon(start)) + 1;
  const shiftedStart = addCalendarMonths(start, direction * monthCount);
  return { start: shiftedStart, end: addDays(addCalendarMonths(shiftedStart, monthCount), -1) };
}

function isSupportedRange({ start, end }: DayRange): boolean {
  return containsDay(SUPPORTED_RANGE, start) && containsDay(SUPPORTED_RANGE, end);
}

/** Returns the previous or next period of the same length, or null outside `SUPPORTED_RANGE`. */
export function getAdjacentPeriod(period: Period, direction: -1 | 1): Period | null {
  const range = shiftRange(period, direction);
  return isSupportedRange(range) ? { unit: period.unit, ...range } : null;
}

/** Months and years are whole, and include the current one. */
export function getPresetRange(
  preset: RangePreset,
  today: CalendarDay,
  firstWeekday: Weekday,
): DayRange {
  function getTrailingRange(unit: 'month' | 'year', monthCount: number): DayRange {
    const { end } = getUnitRange(unit, today, firstWeekday);
    return { start: addCalendarMonths(addDays(end, 1), -monthCount), end };
  }

  switch (preset) {
    case 'last30Days':
      return { start: addDays(today, -29), end: today };
    case 'last90Days':
      return { start: addDays(today, -89), end: today };
    case 'last12Months':
      return getTrailingRange('month', 12);
    case 'last5Years':
      return getTrailingRange('year', 5 * 12);
  }
}

export function findRangeProblem(range: DayRange): RangeProblem | null {
  if (range.end < range.start) {
    return 'reversed';
  }
  if (!isSupportedRange(range)) {
    return 'unsupported';
  }
  return range.end >= addCalendarMonths(range.start, MAX_RANGE_YEAR_COUNT * 12) ? 'tooLong' : null;
}
