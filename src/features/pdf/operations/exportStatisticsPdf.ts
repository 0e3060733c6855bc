import type { TaskOptions } from '../../../domain/progress';
import type { StatisticsQuery } from '../../../domain/statistics/report';
import type { OutgoingFile } from '../../../services/documents';
import type { OperationContext } from '../../operationContext';
import { getStatisticsReport } from '../../statistics/operations/getStatisticsReport';
import { buildStatisticsDocument } from '../documents/statisticsDocument';
import { exportDocument } from './exportDocument';

export async function exportStatisticsPdf(
  context: OperationContext,
  query: StatisticsQuery,
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  const report = await getStatisticsReport(context, query);
  return exportDocument(
    context,
    localization => buildStatisticsDocument(report, localization),
    task,
  );
}
