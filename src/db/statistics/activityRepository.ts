import type { DayRange, TimeGrouping } from '../../domain/statistics/dayRange';
import type { BucketCount } from '../../domain/statistics/series';
import { type Executor, selectCount } from '../database';
import { IS_ITEM_ACTIVE } from '../lists/filterSql';
import { type Sql, sql } from '../sql';
import { buildBucketStartSql } from './aggregateSql';
import { buildNumbersSql } from './filterSql';

/** `rowsSql` selects a `day` column. */
function countByTime(
  executor: Executor,
  rowsSql: Sql,
  grouping: TimeGrouping,
): Promise<BucketCount[]> {
  const { start, end } = grouping.range;
  // The inner grouping follows the index, so only one row per day is sorted.
  return executor.execute<BucketCount>(
    sql`SELECT ${buildBucketStartSql(grouping)} AS bucketStart, SUM(count) AS count
      FROM (
        SELECT day, COUNT(*) AS count FROM (${rowsSql})
        WHERE day BETWEEN ${start} AND ${end} GROUP BY day
      )
      GROUP BY bucketStart`,
  );
}

export function countItemsAdded(
  executor: Executor,
  grouping: TimeGrouping,
): Promise<BucketCount[]> {
  const itemsSql = sql`SELECT created_day AS day FROM item WHERE deleted_at IS NULL`;
  return countByTime(executor, itemsSql, grouping);
}

export function countEntries(executor: Executor, grouping: TimeGrouping): Promise<BucketCount[]> {
  const entriesSql = sql`SELECT day FROM repeat_entry WHERE ${IS_ITEM_ACTIVE}`;
  return countByTime(executor, entriesSql, grouping);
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
