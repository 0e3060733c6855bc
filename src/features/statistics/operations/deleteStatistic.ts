import {
  deleteCustomStatisticRows,
  listCustomStatistics,
  writeCustomStatistic,
} from '../../../db/customStatisticRepository';
import type { CustomStatistic } from '../../../domain/customStatistic';
import type { OperationContext } from '../../operationContext';

interface DeletedStatistic {
  statistic: CustomStatistic;
  index: number;
}

/** Returns the argument of `restoreStatistic`. */
export function deleteStatistic(
  { database }: OperationContext,
  statistic: CustomStatistic,
): Promise<DeletedStatistic> {
  return database.runTransaction(async transaction => {
    const statistics = await listCustomStatistics(transaction);
    await deleteCustomStatisticRows(transaction, [statistic.id]);
    return { statistic, index: statistics.findIndex(({ id }) => id === statistic.id) };
  });
}

/** Statistics are listed in the order of their rows, so those after `index` are inserted again. */
export function restoreStatistic(
  { database }: OperationContext,
  { statistic, index }: DeletedStatistic,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const laterStatistics = (await listCustomStatistics(transaction)).slice(index);
    await deleteCustomStatisticRows(
      transaction,
      laterStatistics.map(({ id }) => id),
    );
    for (const insertedStatistic of [statistic, ...laterStatistics]) {
      await writeCustomStatistic(transaction, insertedStatistic);
    }
  });
}
