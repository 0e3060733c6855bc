import type { NumericEntryValue } from '../domain/history/entryDifferences';
import type { TrendPoint } from '../domain/history/itemTrend';
import type { RepeatEntry } from '../domain/item';
import { type Executor, selectIds } from './database';
import { buildEntryOrderSql } from './entryRepository';
import { buildRowIdListSql, buildRowIdSql } from './rowIds';
import { sql } from './sql';

type PointTuple = [day: string, scaled: number, currency: string | null];

/** Returns the ids of the fields for which at least one of the item's entries has a value. */
export function listEntryFieldIds(executor: Executor, itemId: string): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT field.uuid FROM item CROSS JOIN field ON field.category_id = item.category_id
      WHERE item.uuid = ${itemId} AND EXISTS (
        SELECT 1 FROM repeat_entry_value WHERE item_id = item.id AND field_id = field.id)`,
  );
}

/**
 * Returns the values of a numeric field in the item's entries, oldest first. They are read from a
 * covering index and returned as one JSON row, because the native driver converts each row.
 */
export async function listTrendPoints(
  executor: Executor,
  itemId: string,
  fieldId: string,
): Promise<TrendPoint[]> {
  const [row] = await executor.execute<{ pointsJson: string }>(
    sql`SELECT json_group_array(json_array(day, value_number, value_currency)) AS pointsJson
      FROM (SELECT day, value_number, value_currency FROM repeat_entry_value
        WHERE item_id = ${buildRowIdSql('item', itemId)}
          AND field_id = ${buildRowIdSql('field', fieldId)}
        ORDER BY day, created_at, entry_id)`,
  );
  const tuples: PointTuple[] = row ? JSON.parse(row.pointsJson) : [];
  return tuples.map(([day, scaled, currency]) => ({ day, scaled, currency }));
}

/**
 * For each numeric field and currency in `entries`, returns the latest value that precedes them.
 * `entries` are consecutive entries of one item, oldest first.
 */
export async function listPrecedingValues(
  executor: Executor,
  entries: readonly RepeatEntry[],
): Promise<NumericEntryValue[]> {
  const [oldestEntry] = entries;
  if (!oldestEntry) return [];
  const entryIds = entries.map(entry => entry.id);
  return executor.execute<NumericEntryValue>(
    sql`WITH series AS (
        SELECT DISTINCT item_id, field_id, value_currency FROM repeat_entry_value
        WHERE entry_id IN ${buildRowIdListSql('repeat_entry', entryIds)}
      )
      SELECT field.uuid AS fieldId, series.value_currency AS currency,
        (SELECT value_number FROM repeat_entry_value
          WHERE item_id = series.item_id AND field_id = series.field_id
            AND value_currency IS series.value_currency
            AND (day, created_at, entry_id) < ${buildEntryOrderSql(oldestEntry)}
          ORDER BY day DESC, created_at DESC, entry_id DESC LIMIT 1) AS scaled
      FROM series CROSS JOIN field ON field.id = series.field_id
      WHERE scaled IS NOT NULL`,
  );
}
