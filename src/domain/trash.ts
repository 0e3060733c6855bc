import { MILLISECONDS_PER_DAY } from './calendarDay';

/** An item that was deleted before the returned time is due to be purged. */
export function computePurgeCutoff(now: number, retentionDays: number): number {
  return now - retentionDays * MILLISECONDS_PER_DAY;
}

/** Rounds up, and returns 0 for an item that the next launch will purge. */
export function countDaysUntilPurge(deletedAt: number, now: number, retentionDays: number): number {
  const remainingTime = deletedAt - computePurgeCutoff(now, retentionDays);
  return Math.max(0, Math.ceil(remainingTime / MILLISECONDS_PER_DAY));
}
