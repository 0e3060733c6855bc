import { countAlertDates, listAlertDates } from '../../../db/upcomingRepository';
import type { CalendarDay } from '../../../domain/calendarDay';
import {
  getUpcomingRange,
  UPCOMING_GROUP_NAMES,
  type UpcomingGroup,
  type UpcomingGroupName,
} from '../../../domain/upcoming';
import type { OperationContext } from '../../operationContext';

export interface UpcomingQuery {
  today: CalendarDay;
  /** Each group has its own limit, so that years of overdue dates cannot hide today's. */
  limits: Record<UpcomingGroupName, number>;
}

/** Returns the groups that have at least one date. */
export async function listUpcomingGroups(
  { database }: OperationContext,
  { today, limits }: UpcomingQuery,
): Promise<UpcomingGroup[]> {
  const groups = await Promise.all(
    UPCOMING_GROUP_NAMES.map(async name => {
      const range = getUpcomingRange(name, today);
      const dates = await listAlertDates(database, range, limits[name]);
      return { name, dates, totalCount: await countAlertDates(database, range) };
    }),
  );
  return groups.filter(group => group.dates.length > 0);
}
