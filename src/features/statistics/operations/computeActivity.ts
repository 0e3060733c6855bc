import { countEntries, countItemsAdded } from '../../../db/statistics/activityRepository';
import { buildCountSeries, type SummarizedSeries } from '../../../domain/statistics/series';
import type { StatisticsScope } from './statisticsScope';

export async function computeItemsAdded({
  executor,
  grouping,
}: StatisticsScope): Promise<SummarizedSeries> {
  return buildCountSeries(await countItemsAdded(executor, grouping.range), grouping);
}

export async function computeEntries({
  executor,
  grouping,
}: StatisticsScope): Promise<SummarizedSeries> {
  return buildCountSeries(await countEntries(executor, grouping.range), grouping);
}
