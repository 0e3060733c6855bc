import { type Alert, type AlertTime, computeFireTime } from '../../../domain/alert';
import type { Localization } from '../../../i18n/createLocalization';
import type { ScheduledNotification } from '../../../services/notifications';

/** `daysLeft` counts from the day on which the notification is displayed. */
export function buildNotification(
  alert: Alert,
  daysLeft: number,
  alertTime: AlertTime,
  { t, formatters }: Localization,
): ScheduledNotification {
  return {
    id: alert.id,
    itemId: alert.itemId,
    title: alert.itemTitle,
    body: t('alerts.notificationBody', {
      field: alert.fieldLabel,
      relativeDay: formatters.formatRelativeDays(daysLeft),
      day: formatters.formatMonthDay(alert.alertDay),
    }),
    fireAt: computeFireTime(alert.alertDay, alert.offsetDays, alertTime),
  };
}
