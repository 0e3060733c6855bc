import type { CustomStatistic } from '../domain/customStatistic';
import type { Executor, Transaction } from './database';
import { upsertRows } from './insertRows';
import { buildListSql, sql } from './sql';

/** Returns the statistics in the order of their creation. */
export function listCustomStatistics(executor: Executor): Promise<CustomStatistic[]> {
  return executor.execute<CustomStatistic>(
    sql`SELECT uuid AS id, name, category_uuid AS categoryId, field_uuid AS fieldId,
        aggregation, grouping, chart, updated_at AS updatedAt
      FROM custom_statistic ORDER BY custom_statistic.id`,
  );
}

export function writeCustomStatistic(
  transaction: Transaction,
  { id, name, categoryId, fieldId, aggregation, grouping, chart, updatedAt }: CustomStatistic,
): Promise<void> {
  return upsertRows(transaction, {
    table: 'custom_statistic',
    columns: [
      'uuid',
      'name',
      'category_uuid',
      'field_uuid',
      'aggregation',
      'grouping',
      'chart',
      'updated_at',
    ],
    rows: [[id, name, categoryId, fieldId, aggregation, grouping, chart, updatedAt]],
  });
}

export async function deleteCustomStatisticRows(
  executor: Executor,
  statisticIds: readonly string[],
): Promise<void> {
  await executor.execute(
    sql`DELETE FROM custom_statistic WHERE uuid IN ${buildListSql(statisticIds)}`,
  );
}
