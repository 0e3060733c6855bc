import { listCustomStatistics } from '../../../db/customStatisticRepository';
import { hasActiveItems } from '../../../db/statistics/activityRepository';
import type {
  CustomStatisticReport,
  StatisticsQuery,
  StatisticsReport,
} from '../../../domain/statistics/report';
import type { OperationContext } from '../../operationContext';
import { computeEntries, computeItemsAdded } from './computeActivity';
import { computeCustomStatistic } from './computeCustomStatistic';
import { computeTotals } from './computeTotals';
import { computeTrend } from './computeTrend';
import { loadStatisticsScope, type StatisticsScope } from './statisticsScope';

/** Returns everything that the Statistics screen and its PDF show. */
export async function getStatisticsReport(
  context: OperationContext,
  { period, trendSelection }: StatisticsQuery,
): Promise<StatisticsReport> {
  const scope = await loadStatisticsScope(context, period);
  return {
    period,
    hasItems: await hasActiveItems(scope.executor),
    itemsAdded: await computeItemsAdded(scope),
    entries: await computeEntries(scope),
    totals: await computeTotals(scope),
    trend: await computeTrend(scope, trendSelection),
    customStatistics: await computeSavedStatistics(scope),
  };
}

async function computeSavedStatistics(scope: StatisticsScope): Promise<CustomStatisticReport[]> {
  const reports: CustomStatisticReport[] = [];
  for (const statistic of await listCustomStatistics(scope.executor)) {
    reports.push({ statistic, result: await computeCustomStatistic(scope, statistic) });
  }
  return reports;
}
