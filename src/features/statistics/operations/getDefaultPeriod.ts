import { hasActivity } from '../../../db/statistics/activityRepository';
import { addDays, type CalendarDay } from '../../../domain/calendarDay';
import { getFirstWeekday } from '../../../domain/statistics/firstWeekday';
import { getCalendarPeriod, getPresetRange, type Period } from '../../../domain/statistics/period';
import type { OperationContext } from '../../operationContext';

/** A shorter history would fill at most two or three of twelve monthly bars. */
const MIN_HISTORY_DAY_COUNT = 60;

/** Returns the last 12 months once they hold enough history, and the current month until then. */
export async function getDefaultPeriod(
  { database, services }: OperationContext,
  today: CalendarDay,
): Promise<Period> {
  const firstWeekday = getFirstWeekday(services.deviceLocale.getLocaleInfo().regionCode);
  const last12Months = getPresetRange('last12Months', today, firstWeekday);
  const hasHistory = await hasActivity(database, {
    start: last12Months.start,
    end: addDays(today, -MIN_HISTORY_DAY_COUNT),
  });
  return hasHistory
    ? { unit: 'custom', ...last12Months }
    : getCalendarPeriod('month', today, firstWeekday);
}
