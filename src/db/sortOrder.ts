import type { Executor } from './database';
import { createRawSql, sql } from './sql';

type OrderedTable = 'category' | 'saved_tab';

export async function getNextSortOrder(executor: Executor, table: OrderedTable): Promise<number> {
  const [row] = await executor.execute<{ sortOrder: number | null }>(
    sql`SELECT MAX(sort_order) + 1 AS sortOrder FROM ${createRawSql(table)}`,
  );
  return row?.sortOrder ?? 0;
}

export async function writeSortOrder(
  executor: Executor,
  table: OrderedTable,
  orderedIds: readonly string[],
): Promise<void> {
  await executor.execute(
    sql`UPDATE ${createRawSql(table)} SET sort_order = ordered_id.key
      FROM json_each(${JSON.stringify(orderedIds)}) AS ordered_id
      WHERE uuid = ordered_id.value`,
  );
}
