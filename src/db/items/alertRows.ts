import { computeFireDay } from '../../domain/alert';
import { type CalendarDay, toCalendarDay } from '../../domain/calendarDay';
import { createId } from '../../domain/id';
import type { SqlValue } from '../../services/sqlite';
import type { Transaction } from '../database';
import { insertRows } from '../insertRows';
import { buildListSql, type Sql, sql } from '../sql';
import type { BatchItem, ItemBatch } from './itemBatch';

const ALERT_COLUMNS = [
  'uuid',
  'item_id',
  'field_id',
  'alert_day',
  'offset_days',
  'fire_day',
  'state',
];

/** Alerts whose day has passed get no row. */
function buildAlertRows(items: readonly BatchItem[], today: CalendarDay): SqlValue[][] {
  const rows: SqlValue[][] = [];
  for (const { item, itemRowId, filledFields } of items) {
    const state = item.deletedAt === null ? 'scheduled' : 'cancelled';
    for (const { fieldRowId, currentValue: value } of filledFields) {
      if (value.type !== 'alertDate') continue;
      for (const offsetDays of value.offsetsDays) {
        const fireDay = computeFireDay(value.day, offsetDays);
        if (fireDay >= today) {
          rows.push([createId(), itemRowId, fieldRowId, value.day, offsetDays, fireDay, state]);
        }
      }
    }
  }
  return rows;
}

/**
 * Makes the alert rows match the items' stored alert dates. An unchanged alert keeps its row, so
 * that editing another field cannot fire it twice.
 */
export async function writeAlertRows(
  transaction: Transaction,
  { items, storedRowIds }: ItemBatch,
  now: number,
): Promise<void> {
  if (storedRowIds.length > 0) {
    await transaction.execute(
      sql`DELETE FROM alert WHERE item_id IN ${buildListSql(storedRowIds)} AND NOT EXISTS (
        SELECT 1 FROM field_value, json_each(value_list) AS chosen_offset
        WHERE field_value.item_id = alert.item_id AND field_value.field_id = alert.field_id
          AND value_day = alert_day AND chosen_offset.value = offset_days)`,
    );
    await updateAlertStates(transaction, buildListSql(storedRowIds), now);
  }
  await insertRows(
    transaction,
    { table: 'alert', columns: ALERT_COLUMNS, rows: buildAlertRows(items, toCalendarDay(now)) },
    'ON CONFLICT DO NOTHING',
  );
}

/** Cancels the alerts of trashed items, and reschedules the future alerts of restored items. */
export async function updateAlertStates(
  transaction: Transaction,
  itemRowIds: Sql,
  now: number,
): Promise<void> {
  const isTrashed = sql`(SELECT deleted_at IS NOT NULL FROM item WHERE item.id = item_id)`;
  await transaction.execute(
    sql`UPDATE alert SET state = 'cancelled', fire_at = NULL
      WHERE item_id IN ${itemRowIds} AND state = 'scheduled' AND ${isTrashed}`,
  );
  await transaction.execute(
    sql`UPDATE alert SET state = 'scheduled'
      WHERE item_id IN ${itemRowIds} AND state = 'cancelled' AND NOT ${isTrashed}
        AND fire_day >= ${toCalendarDay(now)}`,
  );
}
