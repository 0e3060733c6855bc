import type { Aggregate } from '../../domain/statistics/aggregate';
import type { TimeGrouping, TimeUnit } from '../../domain/statistics/dayRange';
import type { Executor } from '../database';
import { createRawSql, type Sql, sql } from '../sql';

// SUM overflows at 2^63, and its result returns as a double, which is exact only up to 2^53.
// A value is below 2^50, so the sums of its two 25-bit halves stay exact for 2^28 rows.
const LOW_BIT_COUNT = 25;

/** Aggregates `value_number`. For a field that has no numbers, only `count` is meaningful. */
export const AGGREGATE_COLUMNS = createRawSql(`COUNT(*) AS count,
  ifnull(SUM(value_number >> ${LOW_BIT_COUNT}), 0) AS highSum,
  ifnull(SUM(value_number & ${2 ** LOW_BIT_COUNT - 1}), 0) AS lowSum,
  ifnull(MIN(value_number), 0) AS min, ifnull(MAX(value_number), 0) AS max`);

/** Aggregates rows of `AGGREGATE_COLUMNS`. */
export const MERGED_AGGREGATE_COLUMNS = sql`SUM(count) AS count,
  SUM(highSum) AS highSum, SUM(lowSum) AS lowSum, MIN(min) AS min, MAX(max) AS max`;

type AggregateRow = Omit<Aggregate, 'sum'> & { highSum: number; lowSum: number };

/** Runs a statement that selects the aggregate columns and the columns of `Key`. */
export async function selectAggregates<Key>(
  executor: Executor,
  statement: Sql,
): Promise<(Key & Aggregate)[]> {
  const rows = await executor.execute<Key & AggregateRow>(statement);
  return rows.map(row => {
    const sum = (BigInt(row.highSum) << BigInt(LOW_BIT_COUNT)) + BigInt(row.lowSum);
    return Object.assign(row, { sum });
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
