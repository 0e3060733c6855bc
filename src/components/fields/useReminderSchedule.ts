import { computeFireTime } from '../../domain/alert';
import type { CalendarDay } from '../../domain/calendarDay';
import { useFormatters } from '../../i18n/useFormatters';
import { useNow } from '../../store/useNow';
import { useSettings } from '../../store/useSettings';

export function useReminderSchedule(day: CalendarDay, offsetsDays: readonly number[]) {
  const { formatTimeOfDay } = useFormatters();
  const now = useNow();
  const settings = useSettings();

  return {
    /** The time of day at which alerts fire, such as "9:00 AM". */
    time: formatTimeOfDay({ hour: settings.alertHour, minute: settings.alertMinute }),
    hasFutureReminder: offsetsDays.some(days => computeFireTime(day, days, settings) > now),
  };
}
