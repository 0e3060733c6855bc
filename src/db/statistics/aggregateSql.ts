import type { Aggregation } from '../../domain/customStatistic';
import type { GroupAggregate } from '../../domain/statistics/aggregate';
import { type Executor, selectRow } from '../database';
import { createRawSql, type Sql, sql } from '../sql';

// SUM overflows at 2^63, and its result returns as a double, which is exact only up to 2^53.
// A value is below 2^50, so the sums of its two 25-bit halves stay exact for 2^28 rows.
const LOW_BIT_COUNT = 25;
const HIGH_FACTOR = BigInt(2 ** LOW_BIT_COUNT);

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

export function buildAggregateSql(aggregation: Aggregation, input: 'values' | 'aggregates'): Sql {
  const columns = COLUMNS_BY_AGGREGATION[aggregation];
  return createRawSql(columns.map(column => `${COLUMNS[column][input]} AS ${column}`).join(', '));
}

/**
 * An expression for the rows of `groups` as JSON with one array per column, which is faster to build
 * and to read than rows. `groups` selects `key`, `currency` and the columns of `aggregation`.
 */
export function buildAggregateListSql(aggregation: Aggregation, groups: Sql): Sql {
  const properties = ['key', 'currency', ...COLUMNS_BY_AGGREGATION[aggregation]].map(
    column => `'${column}', json_group_array(${column})`,
  );
  return sql`(SELECT json_object(${createRawSql(properties.join(', '))}) FROM (${groups}))`;
}

interface AggregateList<Key> extends Partial<Record<Column, number[]>> {
  key: Key[];
  currency: (string | null)[];
}

/** Decodes the result of `buildAggregateListSql`. What its aggregation does not need is 0. */
export function decodeAggregates<Key>(json: string): GroupAggregate<Key>[] {
  const list: AggregateList<Key> = JSON.parse(json);
  return list.key.map((key, index) => ({
    key,
    currency: list.currency[index] ?? null,
    count: list.count?.[index] ?? 0,
    sum: BigInt(list.highSum?.[index] ?? 0) * HIGH_FACTOR + BigInt(list.lowSum?.[index] ?? 0),
    min: list.min?.[index] ?? 0,
    max: list.max?.[index] ?? 0,
  }));
}

/** Runs an expression from `buildAggregateListSql`. */
export async function selectAggregates<Key>(
  executor: Executor,
  aggregateList: Sql,
): Promise<GroupAggregate<Key>[]> {
  const { json } = await selectRow<{ json: string }>(
    executor,
    sql`SELECT ${aggregateList} AS json`,
  );
  return decodeAggregates(json);
}
