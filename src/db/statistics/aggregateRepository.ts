import type { Aggregation } from '../../domain/customStatistic';
import type { TimeGrouping } from '../../domain/statistics/dayRange';
import type { ValueSource } from '../../domain/statistics/report';
import type { TagAggregate, TimeAggregate } from '../../domain/statistics/series';
import { type Executor, selectRow } from '../database';
import { buildListSql, type Sql, sql } from '../sql';
import {
  buildAggregateListSql,
  buildAggregateSql,
  decodeAggregates,
  selectAggregates,
} from './aggregateSql';
import { buildNumbersSql, buildValuesSql, MONTH, type ValueFilter } from './filterSql';

export type SourceAggregates = Record<ValueSource, TimeAggregate[]>;

export interface TagAggregates {
  byTag: TagAggregate[];
  /** One aggregate per currency, which covers every value once. */
  overall: TagAggregate[];
}

/**
 * Lists one aggregate per currency and day, or per month if the buckets are months or years. Those
 * groups follow the index, so SQLite sorts nothing. Each currency's are oldest first.
 */
function buildTimeAggregatesSql(values: Sql, grouping: TimeGrouping, aggregation: Aggregation) {
  const isByMonth = grouping.unit === 'month' || grouping.unit === 'year';
  const monthColumns = sql`${MONTH}, value_currency`;
  const groupColumns = isByMonth ? monthColumns : sql`${monthColumns}, day`;
  // A month's key is the day of any of its rows, which all lie in one bucket.
  return buildAggregateListSql(
    aggregation,
    sql`SELECT day AS key, value_currency AS currency, ${buildAggregateSql(aggregation, 'values')}
      FROM ${values} GROUP BY ${groupColumns} ORDER BY ${groupColumns}`,
  );
}

export function aggregateByTime(
  executor: Executor,
  filter: ValueFilter,
  grouping: TimeGrouping,
  aggregation: Aggregation,
): Promise<TimeAggregate[]> {
  const values = buildValuesSql(filter);
  return selectAggregates(executor, buildTimeAggregatesSql(values, grouping, aggregation));
}

/** Like `aggregateByTime`, for the sums of several amount fields. The result is keyed by field id. */
export async function sumFieldsByTime(
  executor: Executor,
  fieldIds: readonly string[],
  grouping: TimeGrouping,
): Promise<Map<string, SourceAggregates>> {
  const buildSumsSql = (source: ValueSource) =>
    buildTimeAggregatesSql(buildNumbersSql(source, sql`field.id`, grouping.range), grouping, 'sum');
  const rows = await executor.execute<Record<'fieldId' | ValueSource, string>>(
    sql`SELECT uuid AS fieldId, ${buildSumsSql('items')} AS items, ${buildSumsSql('entries')} AS entries
      FROM field WHERE uuid IN ${buildListSql(fieldIds)}`,
  );
  return new Map(
    rows.map(({ fieldId, items, entries }) => [
      fieldId,
      { items: decodeAggregates(items), entries: decodeAggregates(entries) },
    ]),
  );
}

/**
 * A value counts once for each current tag of its item. Values are first grouped by their item's
 * whole set of tags, so that they are sorted only once.
 */
export async function aggregateByTag(
  executor: Executor,
  filter: ValueFilter,
  aggregation: Aggregation,
): Promise<TagAggregates> {
  const mergedColumns = buildAggregateSql(aggregation, 'aggregates');
  const byTagSql = buildAggregateListSql(
    aggregation,
    sql`SELECT (SELECT name FROM tag WHERE tag_key = member.value) AS key, currency, ${mergedColumns}
      FROM tag_set LEFT JOIN json_each(item_tag_keys) AS member GROUP BY member.value, currency`,
  );
  const overallSql = buildAggregateListSql(
    aggregation,
    sql`SELECT NULL AS key, currency, ${mergedColumns} FROM tag_set GROUP BY currency`,
  );
  const { byTag, overall } = await selectRow<Record<keyof TagAggregates, string>>(
    executor,
    sql`WITH tag_set AS (
        SELECT item_tag_keys, value_currency AS currency, ${buildAggregateSql(aggregation, 'values')}
        FROM ${buildValuesSql(filter)} GROUP BY item_tag_keys, value_currency
      )
      SELECT ${byTagSql} AS byTag, ${overallSql} AS overall`,
  );
  return { byTag: decodeAggregates(byTag), overall: decodeAggregates(overall) };
}
