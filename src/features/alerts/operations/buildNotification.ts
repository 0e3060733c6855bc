import type { Alert } from '../../../domain/alert';
import type { Localization } from '../../../i18n/createLocalization';
import type { NotificationContent } from '../../../services/notifications';

/** `daysLeft` counts from the day on which the notification is displayed. */
export function buildNotification(
  alert: Alert,
  daysLeft: number,
  { t, formatters }: Localization,
): NotificationContent {
  return {
    id: alert.id,
    itemId: alert.itemId,
    title: alert.itemTitle,
    body: t('alerts.notificationBody', {
      field: alert.fieldLabel,
      relativeDay: formatters.formatRelativeDays(daysLeft),
      day: formatters.formatMonthDay(alert.alertDay),
    }),
  };
}
