import type { DayRange } from '../../domain/statistics/dayRange';
import type { TimeAggregate } from '../../domain/statistics/series';
import { type Executor, selectCount } from '../database';
import { IS_ITEM_ACTIVE } from '../lists/filterSql';
import { type Sql, sql } from '../sql';
import { buildAggregateListSql, selectAggregates } from './aggregateSql';
import { buildNumbersSql } from './filterSql';

/** `rowsSql` selects a `day` column. */
function countByDay(executor: Executor, rowsSql: Sql, range: DayRange): Promise<TimeAggregate[]> {
  const groups = sql`SELECT day AS key, NULL AS currency, COUNT(*) AS count FROM (${rowsSql})
    WHERE day BETWEEN ${range.start} AND ${range.end} GROUP BY day`;
  return selectAggregates(executor, buildAggregateListSql('count', groups));
}

export function countItemsAdded(executor: Executor, range: DayRange): Promise<TimeAggregate[]> {
  const itemsSql = sql`SELECT created_day AS day FROM item WHERE deleted_at IS NULL`;
  return countByDay(executor, itemsSql, range);
}

export function countEntries(executor: Executor, range: DayRange): Promise<TimeAggregate[]> {
  return countByDay(executor, sql`SELECT day FROM repeat_entry WHERE ${IS_ITEM_ACTIVE}`, range);
}

/** Returns whether an item was added, an entry made or a number or amount dated in `range`. */
export async function hasActivity(executor: Executor, range: DayRange): Promise<boolean> {
  const { start, end } = range;
  const statement = sql`SELECT CASE
    WHEN EXISTS (SELECT 1 FROM item
      WHERE deleted_at IS NULL AND created_day BETWEEN ${start} AND ${end}) THEN TRUE
    WHEN EXISTS (SELECT 1 FROM repeat_entry
      WHERE ${IS_ITEM_ACTIVE} AND day BETWEEN ${start} AND ${end}) THEN TRUE
    ELSE EXISTS (SELECT 1 FROM field
      WHERE EXISTS ${buildNumbersSql('items', sql`field.id`, range)}) END AS count`;
  return (await selectCount(executor, statement)) > 0;
}

export async function hasActiveItems(executor: Executor): Promise<boolean> {
  const statement = sql`SELECT EXISTS (SELECT 1 FROM item WHERE deleted_at IS NULL) AS count`;
  return (await selectCount(executor, statement)) > 0;
}
