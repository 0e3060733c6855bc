import type { Aggregation } from '../../domain/customStatistic';
import type { GroupAggregate } from '../../domain/statistics/aggregate';
import type { TimeGrouping, TimeUnit } from '../../domain/statistics/dayRange';
import { createRawSql, type Sql, sql } from '../sql';

// SUM overflows at 2^63, and its result returns as a double, which is exact only up to 2^53.
// A value is below 2^50, so the sums of its two 25-bit halves stay exact for 2^28 rows.
const LOW_BIT_COUNT = 25;

/** Each column's expression over values, and over rows that already have the column. */
const COLUMNS = {
  count: { values: 'COUNT(*)', aggregates: 'SUM(count)' },
  highSum: { values: `SUM(value_number >> ${LOW_BIT_COUNT})`, aggregates: 'SUM(highSum)' },
  lowSum: { values: `SUM(value_number & ${2 ** LOW_BIT_COUNT - 1})`, aggregates: 'SUM(lowSum)' },
  min: { values: 'MIN(value_number)', aggregates: 'MIN(min)' },
  max: { values: 'MAX(value_number)', aggregates: 'MAX(max)' },
};

type Column = keyof typeof COLUMNS;

/** Each column takes time per value, so only those that `applyAggregation` reads are computed. */
const COLUMNS_BY_AGGREGATION: Record<Aggregation, Column[]> = {
  count: ['count'],
  sum: ['count', 'highSum', 'lowSum'],
  min: ['count', 'min'],
  max: ['count', 'max'],
  average: ['count', 'highSum', 'lowSum', 'min', 'max'],
};

/** Selects every aggregate column. Those that `aggregation` does not need are 0. */
export function buildAggregateSql(aggregation: Aggregation, input: 'values' | 'aggregates'): Sql {
  const columns = Object.entries(COLUMNS).map(([name, expressions]) => {
    const isNeeded = COLUMNS_BY_AGGREGATION[aggregation].some(column => column === name);
    return `${isNeeded ? expressions[input] : 0} AS ${name}`;
  });
  return createRawSql(columns.join(', '));
}

/**
 * An expression that lists the rows of `groups` as JSON, because the driver converts each result
 * row slowly. `groups` selects `currency`, the aggregate columns and what `key` refers to.
 */
export function buildAggregateListSql(key: Sql, groups: Sql): Sql {
  return sql`(SELECT json_group_array(json_array(${key}, currency, count, highSum, lowSum, min, max))
    FROM (${groups}))`;
}

type AggregateTuple<Key> = [
  key: Key,
  currency: string | null,
  count: number,
  highSum: number,
  lowSum: number,
  min: number,
  max: number,
];

/** Decodes the result of `buildAggregateListSql`. */
export function decodeAggregates<Key>(json: string): GroupAggregate<Key>[] {
  const tuples: AggregateTuple<Key>[] = JSON.parse(json);
  return tuples.map(([key, currency, count, highSum, lowSum, min, max]) => {
    const sum = (BigInt(highSum) << BigInt(LOW_BIT_COUNT)) + BigInt(lowSum);
    return { key, currency, count, sum, min, max };
  });
}

/** The `start` of the bucket of `listTimeBuckets` that contains the `day` column. */
export function buildBucketStartSql({ range, unit, firstWeekday }: TimeGrouping): Sql {
  const unitStarts: Record<TimeUnit, Sql> = {
    day: sql`day`,
    // The weekday modifier moves forward, so it starts from six days earlier.
    week: sql`date(day, '-6 days', ${`weekday ${firstWeekday}`})`,
    month: sql`substr(day, 1, 7) || '-01'`,
    year: sql`substr(day, 1, 4) || '-01-01'`,
  };
  return sql`max(${unitStarts[unit]}, ${range.start})`;
}
