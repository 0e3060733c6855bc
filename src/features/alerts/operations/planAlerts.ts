import { listNearestAlerts, listSubmittedAlerts } from '../../../db/alertRepository';
import { getNextFireDay, isAlertDue, MAX_PENDING_ALERT_COUNT } from '../../../domain/alert';
import { countDaysBetween, toCalendarDay } from '../../../domain/calendarDay';
import { createLocalization } from '../../../i18n/createLocalization';
import type { ScheduledNotification } from '../../../services/notifications';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { buildNotification } from './buildNotification';

export interface AlertPlan {
  channelName: string;
  /** Due alerts that the system no longer holds. */
  deliveredIds: string[];
  /** Due alerts that the system still holds undelivered. */
  lateNotifications: ScheduledNotification[];
  /** What the system must hold from now on. */
  futureNotifications: ScheduledNotification[];
}

export async function planAlerts(
  context: OperationContext,
  pendingIds: readonly string[],
  now: number,
): Promise<AlertPlan> {
  const { database, services } = context;
  const settings = await getSettings(context);
  const localization = createLocalization(settings, services.deviceLocale.getLocaleInfo());
  const today = toCalendarDay(now);

  const submittedAlerts = await listSubmittedAlerts(database, pendingIds);
  const dueAlerts = submittedAlerts.filter(alert =>
    isAlertDue(alert, pendingIds.includes(alert.id), now, settings),
  );
  const dueIds = dueAlerts.map(alert => alert.id);
  const futureAlerts = await listNearestAlerts(
    database,
    getNextFireDay(now, settings),
    dueIds,
    MAX_PENDING_ALERT_COUNT,
  );

  return {
    channelName: localization.t('alerts.channelName'),
    deliveredIds: dueIds.filter(id => !pendingIds.includes(id)),
    lateNotifications: dueAlerts
      .filter(alert => pendingIds.includes(alert.id))
      .map(alert =>
        buildNotification(alert, countDaysBetween(today, alert.alertDay), settings, localization),
      ),
    futureNotifications: futureAlerts.map(alert =>
      buildNotification(alert, alert.offsetDays, settings, localization),
    ),
  };
}
