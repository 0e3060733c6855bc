import { useFormatters } from '../../i18n/useFormatters';
import { useSettings } from '../../store/useSettings';

/** Returns the time of day at which alerts fire, such as "9:00 AM". */
export function useAlertTimeText(): string {
  const { formatTimeOfDay } = useFormatters();
  const { alertHour, alertMinute } = useSettings();
  return formatTimeOfDay({ hour: alertHour, minute: alertMinute });
}
