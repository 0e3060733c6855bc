import { cancelExpiredAlerts, markAlertsFired, writeFireTimes } from '../../../db/alertRepository';
import { toCalendarDay } from '../../../domain/calendarDay';
import type { ScheduledNotification } from '../../../services/notifications';
import type { OperationContext } from '../../operationContext';
import { planAlerts } from './planAlerts';

/** The serialized notifications that this process has scheduled. */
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
  const { notifications, clock } = context.services;
  const permission = await notifications.getPermission();
  const pendingIds = await notifications.listPendingIds();
  const now = clock.now();
  const plan = await planAlerts(context, pendingIds, now);
  await notifications.configureChannel(plan.channelName);

  const undisplayed = await sendNotifications(context, 'display', plan.lateNotifications);
  const displayed = plan.lateNotifications.filter(late => !undisplayed.includes(late));

  // Cancelling first keeps the total within the system's limit.
  const retained = [...undisplayed, ...plan.futureNotifications];
  const obsoleteIds = pendingIds.filter(
    id => !retained.some(notification => notification.id === id),
  );
  if (obsoleteIds.length > 0) {
    await notifications.cancel(obsoleteIds);
  }

  // iOS can drop a request that was made without permission, so the key includes it.
  const getCacheKey = (notification: ScheduledNotification) =>
    JSON.stringify([permission, notification]);
  const unscheduled = await sendNotifications(
    context,
    'schedule',
    plan.futureNotifications.filter(
      future => !pendingIds.includes(future.id) || !cache.has(getCacheKey(future)),
    ),
  );

  await context.database.runTransaction(async transaction => {
    await markAlertsFired(transaction, [...plan.deliveredIds, ...displayed.map(({ id }) => id)]);
    await writeFireTimes(
      transaction,
      Object.fromEntries(retained.map(({ id, fireAt }) => [id, fireAt])),
    );
    await cancelExpiredAlerts(transaction, toCalendarDay(now));
  });
  return new Set(
    plan.futureNotifications.filter(future => !unscheduled.includes(future)).map(getCacheKey),
  );
}

/** Returns the notifications that failed. One failure does not hold back the others. */
async function sendNotifications(
  { services }: OperationContext,
  method: 'display' | 'schedule',
  notifications: readonly ScheduledNotification[],
): Promise<ScheduledNotification[]> {
  const failedNotifications: ScheduledNotification[] = [];
  for (const notification of notifications) {
    try {
      await services.notifications[method](notification);
    } catch (error) {
      services.logger.logError(`Failed to ${method} notification ${notification.id}`, error);
      failedNotifications.push(notification);
    }
  }
  return failedNotifications;
}
