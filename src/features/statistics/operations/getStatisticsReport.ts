import { listCustomStatistics } from '../../../db/customStatisticRepository';
import { hasActiveItems } from '../../../db/statistics/activityRepository';
import type { Period } from '../../../domain/statistics/period';
import type {
  CustomStatisticReport,
  StatisticsDetails,
  StatisticsOverview,
  StatisticsQuery,
  StatisticsReport,
} from '../../../domain/statistics/report';
import type { OperationContext } from '../../operationContext';
import { computeEntries, computeItemsAdded } from './computeActivity';
import { computeCustomStatistic } from './computeCustomStatistic';
import { computeTotals } from './computeTotals';
import { computeTrend } from './computeTrend';
import { loadStatisticsScope, type StatisticsScope } from './statisticsScope';

export async function getStatisticsOverview(
  context: OperationContext,
  period: Period,
): Promise<StatisticsOverview> {
  const scope = await loadStatisticsScope(context, period);
  return {
    period,
    hasItems: await hasActiveItems(scope.executor),
    itemsAdded: await computeItemsAdded(scope),
    entries: await computeEntries(scope),
    totals: await computeTotals(scope),
  };
}

export async function getStatisticsDetails(
  context: OperationContext,
  { period, trendSelection }: StatisticsQuery,
): Promise<StatisticsDetails> {
  const scope = await loadStatisticsScope(context, period);
  return {
    period,
    trend: await computeTrend(scope, trendSelection),
    customStatistics: await computeSavedStatistics(scope),
  };
}

/** Returns everything that the Statistics screen and its PDF show. */
export async function getStatisticsReport(
  context: OperationContext,
  query: StatisticsQuery,
): Promise<StatisticsReport> {
  const overview = await getStatisticsOverview(context, query.period);
  return { ...overview, ...(await getStatisticsDetails(context, query)) };
}

async function computeSavedStatistics(scope: StatisticsScope): Promise<CustomStatisticReport[]> {
  const reports: CustomStatisticReport[] = [];
  for (const statistic of await listCustomStatistics(scope.executor)) {
    reports.push({ statistic, result: await computeCustomStatistic(scope, statistic) });
  }
  return reports;
}
