/**
 * Returns the `updatedAt` for an edit of `record`. A record from a device whose clock is ahead can
 * be dated after `now`, and Merge must still see the edit as the newer version.
 */
export function getUpdateTime(record: { updatedAt: number }, now: number): number {
  return record.updatedAt > now ? record.updatedAt + 1 : now;
}
