import { listNearestAlerts, listSubmittedAlerts } from '../../../db/alertRepository';
import type { Executor } from '../../../db/database';
import {
  type Alert,
  type AlertTime,
  computeFireTime,
  getNextFireDay,
  isAlertDue,
  MAX_PENDING_ALERT_COUNT,
} from '../../../domain/alert';

interface AlertPlan {
  /** Due, and no longer held by the system. */
  deliveredAlerts: Alert[];
  /** Due, and still held undelivered. */
  lateAlerts: Alert[];
  /** What the system must hold from now on, each with its new `fireAt`. */
  futureAlerts: (Alert & { fireAt: number })[];
}

export async function planAlerts(
  executor: Executor,
  pendingIds: readonly string[],
  now: number,
  alertTime: AlertTime,
): Promise<AlertPlan> {
  const isPending = (alert: Alert) => pendingIds.includes(alert.id);
  const submittedAlerts = await listSubmittedAlerts(executor, pendingIds);
  const dueAlerts = submittedAlerts.filter(alert =>
    isAlertDue(alert, isPending(alert), now, alertTime),
  );
  const dueIds = dueAlerts.map(alert => alert.id);
  const firstDay = getNextFireDay(now, alertTime);
  const nearestAlerts = await listNearestAlerts(
    executor,
    firstDay,
    dueIds,
    MAX_PENDING_ALERT_COUNT,
  );

  return {
    deliveredAlerts: dueAlerts.filter(alert => !isPending(alert)),
    lateAlerts: dueAlerts.filter(isPending),
    futureAlerts: nearestAlerts.map(alert => ({
      ...alert,
      fireAt: computeFireTime(alert.alertDay, alert.offsetDays, alertTime),
    })),
  };
}
