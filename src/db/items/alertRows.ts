import { computeFireDay } from '../../domain/alert';
import { toCalendarDay } from '../../domain/calendarDay';
import { createId } from '../../domain/id';
import type { Item } from '../../domain/item';
import type { Transaction } from '../database';
import { insertRows } from '../insertRows';
import type { GetRowId } from '../rowIds';
import { buildListSql, type Sql, sql } from '../sql';

function listItemAlerts(item: Item) {
  return Object.entries(item.values).flatMap(([fieldId, value]) =>
    value.type === 'alertDate'
      ? value.offsetsDays.map(offsetDays => ({
          itemId: item.id,
          fieldId,
          alertDay: value.day,
          offsetDays,
          fireDay: computeFireDay(value.day, offsetDays),
        }))
      : [],
  );
}

/**
 * Makes the alert rows match the items' stored alert dates. An unchanged alert keeps its row, so
 * that editing another field cannot fire it twice.
 */
export async function writeAlertRows(
  transaction: Transaction,
  items: readonly Item[],
  getRowId: GetRowId,
  now: number,
): Promise<void> {
  const itemRowIds = items.map(item => getRowId(item.id));
  const today = toCalendarDay(now);
  await transaction.execute(
    sql`DELETE FROM alert WHERE item_id IN ${buildListSql(itemRowIds)} AND NOT EXISTS (
      SELECT 1 FROM field_value, json_each(value_list) AS chosen_offset
      WHERE field_value.item_id = alert.item_id AND field_value.field_id = alert.field_id
        AND value_day = alert_day AND chosen_offset.value = offset_days)`,
  );
  await insertRows(
    transaction,
    {
      table: 'alert',
      columns: ['uuid', 'item_id', 'field_id', 'alert_day', 'offset_days', 'fire_day'],
      rows: items
        .flatMap(listItemAlerts)
        .filter(alert => alert.fireDay >= today)
        .map(alert => [
          createId(),
          getRowId(alert.itemId),
          getRowId(alert.fieldId),
          alert.alertDay,
          alert.offsetDays,
          alert.fireDay,
        ]),
    },
    'ON CONFLICT DO NOTHING',
  );
  await updateAlertStates(transaction, buildListSql(itemRowIds), now);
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
