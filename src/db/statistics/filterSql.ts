import type { Field } from '../../domain/field';
import type { DayRange } from '../../domain/statistics/dayRange';
import { isNumericField } from '../../domain/statistics/measure';
import type { ValueSource } from '../../domain/statistics/report';
import { buildRowIdListSql, buildRowIdSql } from '../rowIds';
import { type Sql, sql } from '../sql';

export const VALUE_TABLES: Record<ValueSource, Sql> = {
  items: sql`field_value`,
  entries: sql`repeat_entry_value`,
};

/**
 * Trash is small, so testing against it is faster than joining each row to its item. `NOT IN` takes
 * twice as long as this form, because SQLite applies no Bloom filter to it.
 */
export const IS_ITEM_ACTIVE = sql`iif(
  item_id IN (SELECT id FROM item WHERE deleted_at IS NOT NULL), FALSE, TRUE)`;

/** Must equal the expression in the `_by_month` indexes. */
export const MONTH = sql`substr(day, 1, 7)`;

/** The first term lets SQLite use the `_by_month` indexes, which are partial. */
export const IS_ACTIVE_NUMBER = sql`value_number IS NOT NULL AND ${IS_ITEM_ACTIVE}`;

export interface ValueFilter {
  source: ValueSource;
  fields: readonly Field[];
  range: DayRange;
  itemId?: string;
}

/** The term on the month is redundant, but selects a range of the index. */
export function buildRangeSql({ start, end }: DayRange): Sql {
  return sql`${MONTH} BETWEEN ${start.slice(0, 7)} AND ${end.slice(0, 7)}
    AND day BETWEEN ${start} AND ${end}`;
}

/** A subquery of the matching values of active items. SQLite flattens it into the outer query. */
export function buildValuesSql({ source, fields, range, itemId }: ValueFilter): Sql {
  const fieldRowIds = buildRowIdListSql(
    'field',
    fields.map(field => field.id),
  );
  // Other types are not indexed by date, and are found through their category's items. A switch or
  // checkbox that is off equals one that was never touched, so it is no value.
  const isActiveValue = fields.every(isNumericField)
    ? IS_ACTIVE_NUMBER
    : sql`value_bool IS NOT 0 AND item_id IN (SELECT id FROM item WHERE deleted_at IS NULL
        AND category_id IN (SELECT category_id FROM field WHERE id IN ${fieldRowIds}))`;
  return sql`(SELECT * FROM ${VALUE_TABLES[source]}
    WHERE field_id IN ${fieldRowIds} AND ${buildRangeSql(range)}
      AND ${isActiveValue}
      AND ${itemId ? sql`item_id = ${buildRowIdSql('item', itemId)}` : sql`TRUE`})`;
}
