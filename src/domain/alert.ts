import { z } from 'zod';

import { addDays, type CalendarDay, toCalendarDay, toLocalNoon } from './calendarDay';

export const ALERT_OFFSETS_DAYS = [0, 1, 3, 7, 30] as const;
export type AlertOffsetDays = (typeof ALERT_OFFSETS_DAYS)[number];

/** iOS keeps only 64 pending notifications. */
export const MAX_PENDING_ALERT_COUNT = 60;

export interface Alert {
  /** Also the id of its notification. */
  id: string;
  itemId: string;
  itemTitle: string;
  fieldLabel: string;
  alertDay: CalendarDay;
  offsetDays: number;
  /** The instant that was last handed to the system, or null if none was. */
  fireAt: number | null;
}

export interface AlertTime {
  alertHour: number;
  alertMinute: number;
}

/** Returns the offsets in ascending order, without duplicates. */
export function normalizeOffsets(offsetsDays: readonly AlertOffsetDays[]): AlertOffsetDays[] {
  return ALERT_OFFSETS_DAYS.filter(offsetDays => offsetsDays.includes(offsetDays));
}

export const alertOffsetsSchema = z
  .array(z.literal(ALERT_OFFSETS_DAYS))
  .overwrite(normalizeOffsets);

export function computeFireDay(alertDay: CalendarDay, offsetDays: number): CalendarDay {
  return addDays(alertDay, -offsetDays);
}

/** Uses local wall-clock time, so a DST transition does not shift `alertHour`. */
export function computeFireTime(
  alertDay: CalendarDay,
  offsetDays: number,
  { alertHour, alertMinute }: AlertTime,
): number {
  return toLocalNoon(computeFireDay(alertDay, offsetDays)).setHours(alertHour, alertMinute);
}

/** Returns the first day whose alert time is still ahead. */
export function getNextFireDay(now: number, alertTime: AlertTime): CalendarDay {
  const today = toCalendarDay(now);
  return computeFireTime(today, 0, alertTime) > now ? today : addDays(today, 1);
}

/** `isPending` tells whether the system still holds the alert's notification. */
export function isAlertDue(
  alert: Alert,
  isPending: boolean,
  now: number,
  alertTime: AlertTime,
): boolean {
  // A delivered alert stays delivered when a later alert time or time zone moves its fire time.
  const wasDelivered = !isPending && alert.fireAt !== null && alert.fireAt <= now;
  return wasDelivered || computeFireTime(alert.alertDay, alert.offsetDays, alertTime) <= now;
}
