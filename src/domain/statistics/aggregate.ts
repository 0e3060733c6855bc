import type { Aggregation } from '../customStatistic';
import { getScale, getUsualDecimalCount, type Measure } from './measure';

/** Summarizes scaled values. Unlike an average, it can be merged with another without error. */
export interface Aggregate {
  count: number;
  sum: bigint;
  min: number;
  max: number;
}

/** The aggregate of the values that have one key and one currency. */
export interface GroupAggregate<Key> extends Aggregate {
  key: Key;
  /** Null unless the values are amounts. */
  currency: string | null;
}

const EMPTY_AGGREGATE: Aggregate = { count: 0, sum: 0n, min: Infinity, max: -Infinity };

export function mergeAggregates(aggregates: readonly Aggregate[]): Aggregate {
  let { count, sum, min, max } = EMPTY_AGGREGATE;
  for (const aggregate of aggregates) {
    count += aggregate.count;
    sum += aggregate.sum;
    min = Math.min(min, aggregate.min);
    max = Math.max(max, aggregate.max);
  }
  return { count, sum, min, max };
}

/** Without values, a count and a sum are 0, and the other aggregations are null. */
export function applyAggregation(
  aggregation: Aggregation,
  aggregates: readonly Aggregate[],
  measure: Measure,
): bigint | null {
  const aggregate = mergeAggregates(aggregates);
  const isEmpty = aggregate.count === 0;
  switch (aggregation) {
    case 'count':
      return BigInt(aggregate.count);
    case 'sum':
      return aggregate.sum;
    case 'average':
      return isEmpty ? null : computeAverage(aggregate, measure);
    case 'min':
      return isEmpty ? null : BigInt(aggregate.min);
    case 'max':
      return isEmpty ? null : BigInt(aggregate.max);
  }
}

/**
 * Rounds half away from zero to the measure's usual decimals, or to those of `sum`, `min` or `max`
 * if they have more, so that the average never leaves the range of the values.
 */
export function computeAverage({ count, sum, min, max }: Aggregate, measure: Measure): bigint {
  if (min === max) {
    return BigInt(min);
  }
  let step = BigInt(10 ** (getScale(measure) - getUsualDecimalCount(measure)));
  for (const value of [sum, BigInt(min), BigInt(max)]) {
    while (value % step !== 0n) step /= 10n;
  }
  const divisor = BigInt(count) * step;
  const sign = sum < 0n ? -1n : 1n;
  // BigInt division truncates toward zero, so half of the divisor is added first.
  return ((2n * sum + sign * divisor) / (2n * divisor)) * step;
}

export function compareDescending(first: bigint | null, second: bigint | null): number {
  return Number((second ?? 0n) - (first ?? 0n));
}
