import type { Definitions } from '../../domain/backup/definitions';
import type { ItemFilter } from '../../domain/itemQuery';
import { listCategories } from '../categoryRepository';
import { listCustomStatistics } from '../customStatisticRepository';
import { type Executor, selectIds } from '../database';
import { buildFilterSql } from '../lists/filterSql';
import { sql } from '../sql';
import { listTabs } from '../tabRepository';

const MAX_HISTORY_ROW_COUNT = 5000;

export async function readDefinitions(executor: Executor): Promise<Definitions> {
  return {
    categories: await listCategories(executor),
    tabs: await listTabs(executor),
    statistics: await listCustomStatistics(executor),
  };
}

export function listMatchingCategoryIds(executor: Executor, filter: ItemFilter): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM category
      WHERE id IN (SELECT category_id FROM ${buildFilterSql(filter)})`,
  );
}

export function listMatchingPhotoIds(executor: Executor, filter: ItemFilter): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM photo WHERE item_id IN (SELECT id FROM ${buildFilterSql(filter)})`,
  );
}

/** Splits `itemIds` into consecutive batches whose entries and change logs fit in memory. */
export async function splitByHistorySize(
  executor: Executor,
  itemIds: readonly string[],
): Promise<string[][]> {
  const rows = await executor.execute<{ idsJson: string }>(
    sql`SELECT json_group_array(uuid ORDER BY position) AS idsJson FROM (
        SELECT item.uuid, requested_id.key AS position, SUM(
            (SELECT COUNT(*) FROM repeat_entry WHERE item_id = item.id)
            + (SELECT COUNT(*) FROM change_log WHERE item_id = item.id)
          ) OVER (ORDER BY requested_id.key) AS running_row_count
        FROM json_each(${JSON.stringify(itemIds)}) AS requested_id
        CROSS JOIN item ON item.uuid = requested_id.value
      )
      GROUP BY running_row_count / ${MAX_HISTORY_ROW_COUNT} ORDER BY MIN(position)`,
  );
  return rows.map(row => JSON.parse(row.idsJson));
}
