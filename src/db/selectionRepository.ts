import type { Executor } from './database';
import { buildListSql, sql } from './sql';

/** Returns how many of the items each category has. A category with none has no key. */
export async function countSelectedItemsByCategory(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Record<string, number>> {
  const rows = await executor.execute<{ uuid: string; count: number }>(
    sql`SELECT category.uuid, COUNT(*) AS count
      FROM item JOIN category ON category.id = item.category_id
      WHERE item.uuid IN ${buildListSql(itemIds)} GROUP BY category.id`,
  );
  return Object.fromEntries(rows.map(row => [row.uuid, row.count]));
}
