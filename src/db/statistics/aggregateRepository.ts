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

interface TagKey extends CurrencyKey {
  tag: string | null;
  /** An `overall` aggregate has no tag, and covers every value of its currency once. */
  kind: 'tag' | 'overall';
}

export type FieldAggregate = TimeKey & TimeAggregate;

/**
 * Returns one aggregate per field, currency and day, or per month if the buckets are months or
 * years. Those groups follow the index, so SQLite sorts nothing. The caller merges the aggregates
 * of a week or a year, which have the same `bucketStart`. Each currency's are oldest first.
 */
export function aggregateByTime(
  executor: Executor,
  filter: ValueFilter,
  grouping: TimeGrouping,
): Promise<FieldAggregate[]> {
  const isByMonth = grouping.unit === 'month' || grouping.unit === 'year';
  const monthColumns = sql`field_id, ${MONTH}, value_currency`;
  const groupColumns = isByMonth ? monthColumns : sql`${monthColumns}, day`;
  // A month's bucketStart comes from the day of an arbitrary row. Every row gives the same result.
  return selectAggregates<TimeKey>(
    executor,
    sql`SELECT ${buildBucketStartSql(grouping)} AS bucketStart, value_currency AS currency,
        (SELECT uuid FROM field WHERE id = field_id) AS fieldId, ${AGGREGATE_COLUMNS}
      FROM ${buildValuesSql(filter)}
      GROUP BY ${groupColumns} ORDER BY ${groupColumns}`,
  );
}

/** The first test is evaluated once, and skips the lookup unless a category has two tags fields. */
const IS_FIRST_FIELD_WITH_TAG = sql`(
  NOT EXISTS (SELECT 1 FROM field WHERE type = 'tags' GROUP BY category_id HAVING COUNT(*) > 1)
  OR NOT EXISTS (SELECT 1 FROM item_tag AS duplicate WHERE duplicate.item_id = item_tag.item_id
    AND duplicate.tag_key = item_tag.tag_key AND duplicate.field_id < item_tag.field_id))`;

/** A value counts once for each current tag of its item, in however many fields the tag is. */
export function aggregateByTag(
  executor: Executor,
  filter: ValueFilter,
): Promise<(TagKey & TagAggregate)[]> {
  return selectAggregates<TagKey>(
    executor,
    sql`WITH item_aggregate AS (
        SELECT item_id, value_currency AS currency, ${AGGREGATE_COLUMNS}
        FROM ${buildValuesSql(filter)} GROUP BY item_id, value_currency
      )
      SELECT 'overall' AS kind, NULL AS tag, currency, ${MERGED_AGGREGATE_COLUMNS}
      FROM item_aggregate GROUP BY currency
      UNION ALL
      SELECT 'tag', (SELECT name FROM tag WHERE tag.tag_key = item_tag.tag_key), currency,
        ${MERGED_AGGREGATE_COLUMNS}
      FROM item_aggregate
      LEFT JOIN item_tag ON item_tag.item_id = item_aggregate.item_id AND ${IS_FIRST_FIELD_WITH_TAG}
      GROUP BY item_tag.tag_key, currency`,
  );
}
