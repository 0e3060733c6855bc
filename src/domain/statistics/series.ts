import type { CalendarDay } from '../calendarDay';
import { groupBy } from '../collections';
import type { Aggregation } from '../customStatistic';
import { applyAggregation, compareDescending, type GroupAggregate } from './aggregate';
import { findBucketIndex, listTimeBuckets, type TimeBucket, type TimeGrouping } from './dayRange';
import { COUNT_MEASURE, type Measure } from './measure';

/** The number of tag names that fit under a chart on a narrow phone. */
const MAX_CHART_TAG_COUNT = 6;

interface TagBucket {
  unit: 'tag';
  /** Null for the group of untagged items. */
  tag: string | null;
}

export type Bucket = TimeBucket | TagBucket;

export interface SeriesPoint {
  bucket: Bucket;
  /** A scaled integer, or null for a gap. */
  value: bigint | null;
}

/** Its points are in chronological order, or are tags from the largest value to the smallest. */
export interface Series {
  measure: Measure;
  points: SeriesPoint[];
}

export interface SummarizedSeries extends Series {
  /** The series' aggregation over the whole period. */
  overallValue: bigint | null;
}

/** Its values lie in one bucket, and its key is the day of one of them. */
export type TimeAggregate = GroupAggregate<CalendarDay>;

/** Keyed by its tag, or by null for untagged items. */
export type TagAggregate = GroupAggregate<string | null>;

/** Has one point per element of `values`, which are oldest first, and none for other days. */
export function buildTimeline(
  measure: Measure,
  values: readonly { day: CalendarDay; scaled: number | bigint }[],
): Series {
  return {
    measure,
    points: values.map(({ day, scaled }) => ({
      bucket: { unit: 'day', start: day, end: day },
      value: BigInt(scaled),
    })),
  };
}

/** Has a point for every bucket, including the empty ones. */
export function buildTimeSeries(
  aggregates: readonly TimeAggregate[],
  buckets: readonly TimeBucket[],
  aggregation: Aggregation,
  measure: Measure,
): SummarizedSeries {
  const aggregatesByIndex = groupBy(aggregates, ({ key }) => findBucketIndex(buckets, key));
  return {
    measure,
    points: buckets.map((bucket, index) => ({
      bucket,
      value: applyAggregation(aggregation, aggregatesByIndex.get(index) ?? [], measure),
    })),
    overallValue: applyAggregation(aggregation, aggregates, measure),
  };
}

export function buildCountSeries(
  counts: readonly TimeAggregate[],
  grouping: TimeGrouping,
): SummarizedSeries {
  return buildTimeSeries(counts, listTimeBuckets(grouping), 'count', COUNT_MEASURE);
}

export function buildTagPoints(
  aggregates: readonly TagAggregate[],
  aggregation: Aggregation,
  measure: Measure,
): SeriesPoint[] {
  const aggregatesByTag = groupBy(aggregates, aggregate => aggregate.key);
  return [...aggregatesByTag]
    .map(([tag, group]) => ({ tag, value: applyAggregation(aggregation, group, measure) }))
    .sort(
      (first, second) =>
        compareDescending(first.value, second.value) || compareTags(first.tag, second.tag),
    )
    .map(({ tag, value }) => ({ bucket: { unit: 'tag', tag }, value }));
}

/** Orders two different tags. The untagged group is last. */
function compareTags(first: string | null, second: string | null): number {
  return second === null || (first !== null && first < second) ? -1 : 1;
}

export function isGroupedByTag({ points }: Series): boolean {
  return points[0]?.bucket.unit === 'tag';
}

/** Keeps the tags that a chart can name. A series over time is returned unchanged. */
export function limitTagPoints(series: Series): Series {
  return isGroupedByTag(series)
    ? { measure: series.measure, points: series.points.slice(0, MAX_CHART_TAG_COUNT) }
    : series;
}
