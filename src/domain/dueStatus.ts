import { type CalendarDay, countDaysBetween } from './calendarDay';
import type { FieldValues } from './fieldValue';

export const SOON_DAY_COUNT = 7;
/** An alert date that is further from today, in either direction, needs no attention. */
const RELEVANT_DAY_COUNT = 30;

export type DueStatus = 'overdue' | 'soon' | 'later';

/** Returns null for a day that is long past or far ahead. */
export function getDueStatus(day: CalendarDay, today: CalendarDay): DueStatus | null {
  const dayCount = countDaysBetween(today, day);
  if (Math.abs(dayCount) > RELEVANT_DAY_COUNT) {
    return null;
  }
  if (dayCount < 0) {
    return 'overdue';
  }
  return dayCount <= SOON_DAY_COUNT ? 'soon' : 'later';
}

/** Returns the alert date that is closest to `today`. A future date wins a tie. */
export function findClosestAlertDay(values: FieldValues, today: CalendarDay): CalendarDay | null {
  const getDistance = (day: CalendarDay) => Math.abs(countDaysBetween(today, day));
  const [closestDay] = Object.values(values)
    .filter(value => value.type === 'alertDate')
    .map(value => value.day)
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) || countDaysBetween(first, second),
    );
  return closestDay ?? null;
}
