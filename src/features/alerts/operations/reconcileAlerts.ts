import { cancelExpiredAlerts, markAlertsFired, writeFireTimes } from '../../../db/alertRepository';
import type { Alert } from '../../../domain/alert';
import { countDaysBetween, toCalendarDay } from '../../../domain/calendarDay';
import { createLocalization } from '../../../i18n/createLocalization';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { buildNotification } from './buildNotification';
import { planAlerts } from './planAlerts';

/** Holds a key for each notification that this process has scheduled. */
export type ScheduleCache = ReadonlySet<string>;

/**
 * Makes the system's pending notifications equal the nearest alerts. It is idempotent.
 *
 * Pass the previous result as `cache` to skip unchanged notifications. Without it each one is
 * scheduled again, because Android can list a notification whose alarm it has lost.
 */
export async function reconcileAlerts(
  context: OperationContext,
  cache: ScheduleCache = new Set(),
): Promise<ScheduleCache> {
  const { notifications, clock, deviceLocale } = context.services;
  const settings = await getSettings(context);
  const localization = createLocalization(settings, deviceLocale.getLocaleInfo());
  await notifications.configureChannel(localization.t('alerts.channelName'));
  const permission = await notifications.getPermission();
  const pendingIds = await notifications.listPendingIds();
  const now = clock.now();
  const today = toCalendarDay(now);
  const { deliveredAlerts, lateAlerts, futureAlerts } = await planAlerts(
    context.database,
    pendingIds,
    now,
    settings,
  );

  const displayedAlerts = await sendAlerts(context, lateAlerts, alert =>
    notifications.display(
      buildNotification(alert, countDaysBetween(today, alert.alertDay), localization),
    ),
  );

  // Cancelling before scheduling keeps the total within the system's limit.
  const retainedAlerts = [...lateAlerts, ...futureAlerts].filter(
    alert => !displayedAlerts.includes(alert),
  );
  const obsoleteIds = pendingIds.filter(id => !retainedAlerts.some(alert => alert.id === id));
  if (obsoleteIds.length > 0) {
    await notifications.cancel(obsoleteIds);
  }

  // iOS can drop a request that was made without permission, so the key includes it.
  const getCacheKey = (alert: Alert) =>
    JSON.stringify([
      permission,
      localization.formatters.locale,
      alert.id,
      alert.itemTitle,
      alert.fieldLabel,
      alert.fireAt,
    ]);
  const scheduledAlerts = await sendAlerts(context, futureAlerts, async alert => {
    if (!pendingIds.includes(alert.id) || !cache.has(getCacheKey(alert))) {
      const content = buildNotification(alert, alert.offsetDays, localization);
      await notifications.schedule({ ...content, fireAt: alert.fireAt });
    }
  });

  await context.database.runTransaction(async transaction => {
    await markAlertsFired(transaction, [...deliveredAlerts, ...displayedAlerts]);
    await writeFireTimes(transaction, retainedAlerts);
    await cancelExpiredAlerts(transaction, today);
  });
  return new Set(scheduledAlerts.map(getCacheKey));
}

/** Returns the alerts for which `sendAlert` succeeded. One failure does not hold back the others. */
async function sendAlerts<SentAlert extends Alert>(
  { services }: OperationContext,
  alerts: readonly SentAlert[],
  sendAlert: (alert: SentAlert) => Promise<void>,
): Promise<SentAlert[]> {
  const sentAlerts: SentAlert[] = [];
  for (const alert of alerts) {
    try {
      await sendAlert(alert);
      sentAlerts.push(alert);
    } catch (error) {
      services.logger.logError(`Failed to send notification ${alert.id}`, error);
    }
  }
  return sentAlerts;
}
