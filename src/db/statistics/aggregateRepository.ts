import type { CalendarDay } from '../../domain/calendarDay';
import type { TimeGrouping } from '../../domain/statistics/dayRange';
import type { TagAggregate, TimeAggregate } from '../../domain/statistics/series';
import type { Executor } from '../database';
import { sql } from '../sql';
import {
  AGGREGATE_COLUMNS,
  buildBucketStartSql,
  MERGED_AGGREGATE_COLUMNS,
  selectAggregates,
} from './aggregateSql';
import { buildValuesSql, MONTH, type ValueFilter } from './filterSql';

interface CurrencyKey {
  /** Null unless the values are amounts. */
  currency: string | null;
}

interface TimeKey extends CurrencyKey {
  fieldId: string;
  bucketStart: CalendarDay;
}

export type FieldAggregate = TimeKey & TimeAggregate;

/** Returns one aggregate per field, currency and bucket that has values, oldest first. */
export function aggregateByTime(
  executor: Executor,
  filter: ValueFilter,
  grouping: TimeGrouping,
): Promise<FieldAggregate[]> {
  // The inner grouping follows the index, so only its results are sorted. When it is by month,
  // `day` is that of an arbitrary row, which is in the same bucket as all others of the month.
  const isByMonth = grouping.unit === 'month' || grouping.unit === 'year';
  return selectAggregates<TimeKey>(
    executor,
    sql`SELECT ${buildBucketStartSql(grouping)} AS bucketStart, value_currency AS currency,
        (SELECT uuid FROM field WHERE id = field_id) AS fieldId, ${MERGED_AGGREGATE_COLUMNS}
      FROM (
        SELECT field_id, day, value_currency, ${AGGREGATE_COLUMNS} FROM ${buildValuesSql(filter)}
        GROUP BY field_id, ${MONTH}, value_currency ${isByMonth ? sql`` : sql`, day`}
      )
      GROUP BY bucketStart, field_id, value_currency
      ORDER BY bucketStart, field_id, value_currency`,
  );
}

/** A value counts once for each current tag of its item, in however many fields the tag is. */
export function aggregateByTag(
  executor: Executor,
  filter: ValueFilter,
): Promise<(CurrencyKey & TagAggregate)[]> {
  return selectAggregates<CurrencyKey & { tag: string | null }>(
    executor,
    sql`SELECT (SELECT name FROM tag WHERE tag.tag_key = item_tag.tag_key) AS tag,
        value_currency AS currency, ${MERGED_AGGREGATE_COLUMNS}
      FROM (
        SELECT item_id, value_currency, ${AGGREGATE_COLUMNS} FROM ${buildValuesSql(filter)}
        GROUP BY item_id, value_currency
      ) AS item_aggregate
      LEFT JOIN item_tag ON item_tag.item_id = item_aggregate.item_id AND NOT EXISTS (
        SELECT 1 FROM item_tag AS duplicate WHERE duplicate.item_id = item_tag.item_id
          AND duplicate.tag_key = item_tag.tag_key AND duplicate.field_id < item_tag.field_id)
      GROUP BY item_tag.tag_key, value_currency`,
  );
}
