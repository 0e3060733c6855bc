import { writeCustomStatistic } from '../../../db/customStatisticRepository';
import { type CustomStatistic, customStatisticSchema } from '../../../domain/customStatistic';
import { cleanText } from '../../../domain/text';
import type { OperationContext } from '../../operationContext';

export type StatisticDraft = Omit<CustomStatistic, 'updatedAt'>;

export async function saveStatistic(
  { database, services }: OperationContext,
  draft: StatisticDraft,
): Promise<void> {
  const statistic = customStatisticSchema.parse({
    ...draft,
    name: cleanText(draft.name),
    updatedAt: services.clock.now(),
  });
  await database.runTransaction(transaction => writeCustomStatistic(transaction, statistic));
}
