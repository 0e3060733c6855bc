import type { Alert } from '../domain/alert';
import type { CalendarDay } from '../domain/calendarDay';
import type { Executor, Transaction } from './database';
import { buildListSql, type Sql, sql } from './sql';

function selectScheduledAlerts(executor: Executor, clauses: Sql): Promise<Alert[]> {
  return executor.execute<Alert>(
    sql`SELECT alert.uuid AS id, item.uuid AS itemId, title AS itemTitle, label AS fieldLabel,
        alert.alert_day AS alertDay, offset_days AS offsetDays, fire_at AS fireAt
      FROM alert CROSS JOIN item ON item.id = item_id CROSS JOIN field ON field.id = field_id
      WHERE state = 'scheduled' AND ${clauses}`,
  );
}

/** Returns the scheduled alerts that the rows, or the system's `pendingIds`, show as handed to it. */
export function listSubmittedAlerts(
  executor: Executor,
  pendingIds: readonly string[],
): Promise<Alert[]> {
  return selectScheduledAlerts(
    executor,
    sql`alert.id IN (
      SELECT id FROM alert WHERE state = 'scheduled' AND fire_at IS NOT NULL
      UNION SELECT id FROM alert WHERE uuid IN ${buildListSql(pendingIds)})`,
  );
}

export function listNearestAlerts(
  executor: Executor,
  firstFireDay: CalendarDay,
  excludedIds: readonly string[],
  limit: number,
): Promise<Alert[]> {
  return selectScheduledAlerts(
    executor,
    sql`fire_day >= ${firstFireDay} AND alert.uuid NOT IN ${buildListSql(excludedIds)}
      ORDER BY fire_day, alert.id LIMIT ${limit}`,
  );
}

export async function markAlertsFired(executor: Executor, alerts: readonly Alert[]): Promise<void> {
  const alertIds = alerts.map(alert => alert.id);
  await executor.execute(
    sql`UPDATE alert SET state = 'fired' WHERE uuid IN ${buildListSql(alertIds)}`,
  );
}

/** Cancels the alerts whose day passed before they were handed to the system. */
export async function cancelExpiredAlerts(executor: Executor, today: CalendarDay): Promise<void> {
  await executor.execute(
    sql`UPDATE alert SET state = 'cancelled'
      WHERE state = 'scheduled' AND fire_day < ${today} AND fire_at IS NULL`,
  );
}

/** Stores `fireAt` for the alerts that the system holds, and clears it for the others. */
export async function writeFireTimes(
  transaction: Transaction,
  alerts: readonly Alert[],
): Promise<void> {
  const fireTimes = Object.fromEntries(alerts.map(alert => [alert.id, alert.fireAt]));
  await transaction.execute(
    sql`UPDATE alert SET fire_at = NULL WHERE state = 'scheduled' AND fire_at IS NOT NULL
      AND uuid NOT IN ${buildListSql(Object.keys(fireTimes))}`,
  );
  await transaction.execute(
    sql`UPDATE alert SET fire_at = fire_time.value
      FROM json_each(${JSON.stringify(fireTimes)}) AS fire_time
      WHERE uuid = fire_time.key AND fire_at IS NOT fire_time.value`,
  );
}
