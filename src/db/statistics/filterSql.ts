import type { Field } from '../../domain/field';
import { coversWholeMonths, type DayRange } from '../../domain/statistics/dayRange';
import { isNumericField } from '../../domain/statistics/measure';
import type { ValueSource } from '../../domain/statistics/report';
import { buildRowIdSql } from '../rowIds';
import { type Sql, sql } from '../sql';

/** Must equal the expression in the `_by_month` indexes. */
export const MONTH = sql`substr(day, 1, 7)`;

export interface ValueFilter {
  source: ValueSource;
  field: Field;
  range: DayRange;
  itemId?: string;
}

/** The months select a range of the index. Whole months need no test of each row's day. */
function buildRangeSql(range: DayRange): Sql {
  const { start, end } = range;
  const isInMonths = sql`${MONTH} BETWEEN ${start.slice(0, 7)} AND ${end.slice(0, 7)}`;
  return coversWholeMonths(range)
    ? isInMonths
    : sql`${isInMonths} AND day BETWEEN ${start} AND ${end}`;
}

/** Must equal the condition of the `_by_month` indexes, which are partial. */
export const IS_ACTIVE_NUMBER = sql`value_number IS NOT NULL AND item_deleted_at IS NULL`;

/** A subquery of a number or amount field's values in `range`, outside Trash. */
export function buildNumbersSql(source: ValueSource, fieldRowId: Sql, range: DayRange): Sql {
  // In field_value only an own value has a day, so the range leaves out those from entries.
  const table = source === 'items' ? sql`field_value` : sql`repeat_entry_value`;
  return sql`(SELECT * FROM ${table}
    WHERE field_id = ${fieldRowId} AND ${buildRangeSql(range)} AND ${IS_ACTIVE_NUMBER})`;
}

/**
 * Other types are not indexed by date, and are found through their category's items. A switch or
 * checkbox that is off equals one that was never touched, so it is no value.
 */
function buildOtherValuesSql(source: ValueSource, fieldRowId: Sql, range: DayRange): Sql {
  const [table, day] =
    source === 'items' ? [sql`own_value`, sql`values_day`] : [sql`repeat_entry_value`, sql`day`];
  return sql`(SELECT item_id, ${day} AS day, value_currency, tag_keys AS item_tag_keys
    FROM item CROSS JOIN ${table} ON item_id = item.id AND field_id = ${fieldRowId}
    WHERE category_id = (SELECT category_id FROM field WHERE id = ${fieldRowId})
      AND deleted_at IS NULL AND value_bool IS NOT 0
      AND ${day} BETWEEN ${range.start} AND ${range.end})`;
}

/** A subquery of the matching values outside Trash. SQLite flattens it into the outer query. */
export function buildValuesSql({ source, field, range, itemId }: ValueFilter): Sql {
  const buildFieldSql = isNumericField(field) ? buildNumbersSql : buildOtherValuesSql;
  const fieldValues = buildFieldSql(source, buildRowIdSql('field', field.id), range);
  return itemId
    ? sql`(SELECT * FROM ${fieldValues} WHERE item_id = ${buildRowIdSql('item', itemId)})`
    : fieldValues;
}
