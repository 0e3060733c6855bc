import type { DayRange } from '../../../domain/statistics/dayRange';
import type { StatisticDefinition } from '../../../domain/statistics/definition';
import type { StatisticResult } from '../../../domain/statistics/report';
import type { OperationContext } from '../../operationContext';
import { computeCustomStatistic } from './computeCustomStatistic';
import { loadStatisticsScope } from './statisticsScope';

export async function previewStatistic(
  context: OperationContext,
  { definition, range }: { definition: StatisticDefinition; range: DayRange },
): Promise<StatisticResult> {
  return computeCustomStatistic(await loadStatisticsScope(context, range), definition);
}
