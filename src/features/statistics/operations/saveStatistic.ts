import { writeCustomStatistic } from '../../../db/customStatisticRepository';
import { type CustomStatistic, customStatisticSchema } from '../../../domain/customStatistic';
import type { OperationContext } from '../../operationContext';

export type StatisticDraft = Omit<CustomStatistic, 'updatedAt'>;

export async function saveStatistic(
  { database, services }: OperationContext,
  draft: StatisticDraft,
): Promise<void> {
  const statistic = customStatisticSchema.parse({ ...draft, updatedAt: services.clock.now() });
  await database.runTransaction(transaction => writeCustomStatistic(transaction, statistic));
}
