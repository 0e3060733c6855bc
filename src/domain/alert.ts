import { z } from 'zod';

import { addDays, type CalendarDay, toLocalNoon } from './calendarDay';

export const ALERT_OFFSETS_DAYS = [0, 1, 3, 7, 30] as const;
export type AlertOffsetDays = (typeof ALERT_OFFSETS_DAYS)[number];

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
