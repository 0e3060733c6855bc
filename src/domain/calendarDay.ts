import { z } from 'zod';

/** A day as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type CalendarDay = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

export const calendarDaySchema = z.iso.date();

export function isCalendarDay(text: string): boolean {
  return z.regexes.date.test(text);
}

/** `month` starts at 1. The result is not validated. */
export function buildCalendarDay(year: number, month: number, dayOfMonth: number): CalendarDay {
  const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(dayOfMonth, 2)}`;
}

/** Returns the day that contains `instant` in the device's time zone. */
export function toCalendarDay(instant: Date | number): CalendarDay {
  const date = new Date(instant);
  return buildCalendarDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Noon exists on every local day; midnight is skipped by some DST transitions. */
export function toLocalNoon(day: CalendarDay): Date {
  return new Date(`${day}T12:00:00`);
}

export function toUtcMidnight(day: CalendarDay): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  const date = new Date(toUtcMidnight(day).getTime() + dayCount * MILLISECONDS_PER_DAY);
  return buildCalendarDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Negative if `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: CalendarDay, endDay: CalendarDay): number {
  const duration = toUtcMidnight(endDay).getTime() - toUtcMidnight(startDay).getTime();
  return duration / MILLISECONDS_PER_DAY;
}
