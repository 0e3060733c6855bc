import type { DayRange } from '../../domain/statistics/dayRange';
import type { TrendItem, ValueSource } from '../../domain/statistics/report';
import type { TimeAggregate } from '../../domain/statistics/series';
import { type Executor, selectCount, selectIds } from '../database';
import { buildRowIdSql } from '../rowIds';
import { type Sql, sql } from '../sql';
import { buildNumbersSql, buildValuesSql, IS_ACTIVE_NUMBER, type ValueFilter } from './filterSql';

/** Bounds the time that choosing a default field takes. */
const SAMPLE_SIZE = 100;

/** Refers to the `field` row of the outer query. */
const HAS_ENTRY_VALUES = sql`EXISTS (SELECT 1 FROM repeat_entry_value
  WHERE field_id = field.id AND ${IS_ACTIVE_NUMBER})`;

/** A trend reads entries if any entry, in any period, has a value for the field. */
export async function getTrendSource(executor: Executor, fieldId: string): Promise<ValueSource> {
  const statement = sql`SELECT ${HAS_ENTRY_VALUES} AS count FROM field WHERE uuid = ${fieldId}`;
  return (await selectCount(executor, statement)) > 0 ? 'entries' : 'items';
}

/**
 * Returns the number or amount field with the most values per item in `range`, since repeated
 * values of one item make a more meaningful line than single values of many.
 */
export async function findDefaultTrendFieldId(
  executor: Executor,
  range: DayRange,
): Promise<string | undefined> {
  function buildValuesPerItemSql(source: ValueSource): Sql {
    return sql`(SELECT 1.0 * COUNT(*) / COUNT(DISTINCT item_id) FROM (
      SELECT item_id FROM ${buildNumbersSql(source, sql`field.id`, range)} LIMIT ${SAMPLE_SIZE}))`;
  }

  const [fieldId] = await selectIds(
    executor,
    sql`SELECT uuid FROM field WHERE type IN ('amount', 'number')
      ORDER BY iif(${HAS_ENTRY_VALUES},
        ${buildValuesPerItemSql('entries')}, ${buildValuesPerItemSql('items')}) DESC, id
      LIMIT 1`,
  );
  return fieldId;
}

/** Of the values in one day's aggregate, returns the one that was created first or last. */
export async function findBoundaryValue(
  executor: Executor,
  filter: ValueFilter,
  { key: day, currency }: TimeAggregate,
  boundary: 'earliest' | 'latest',
): Promise<bigint | null> {
  const direction = boundary === 'earliest' ? sql`ASC` : sql`DESC`;
  const creationOrder =
    filter.source === 'entries'
      ? sql`created_at ${direction}, entry_id ${direction}`
      : sql`(SELECT created_at FROM item WHERE id = item_id) ${direction}, item_id ${direction}`;
  const [row] = await executor.execute<{ scaled: number }>(
    sql`SELECT value_number AS scaled
      FROM ${buildValuesSql({ ...filter, range: { start: day, end: day } })}
      WHERE value_currency IS ${currency}
      ORDER BY ${creationOrder} LIMIT 1`,
  );
  return row ? BigInt(row.scaled) : null;
}

/** Returns the items that have a matching value, by title. */
export function listItemsWithValues(executor: Executor, filter: ValueFilter): Promise<TrendItem[]> {
  return executor.execute<TrendItem>(
    sql`SELECT uuid AS id, title FROM item
      WHERE item.id IN (SELECT item_id FROM ${buildValuesSql(filter)})
      ORDER BY title_key, item.id`,
  );
}

/** Returns null if the item is deleted, in Trash or in another category. */
export async function findTrendItem(
  executor: Executor,
  itemId: string,
  categoryId: string,
): Promise<TrendItem | null> {
  const [item] = await executor.execute<TrendItem>(
    sql`SELECT uuid AS id, title FROM item WHERE uuid = ${itemId} AND deleted_at IS NULL
      AND category_id = ${buildRowIdSql('category', categoryId)}`,
  );
  return item ?? null;
}
