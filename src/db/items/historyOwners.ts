import { getRequired, indexById } from '../../domain/collections';
import type { Executor } from '../database';
import { type GetRowId, loadDefinitionRowIds } from '../rowIds';
import { buildListSql, sql } from '../sql';
import type { ItemCopy } from '../valueColumns';

export interface OwnerItem extends ItemCopy {
  id: string;
  itemRowId: number;
}

/** Looks up the items and fields that entries and change-log rows refer to. */
export interface HistoryOwners {
  getItem(itemId: string): OwnerItem;
  getFieldRowId: GetRowId;
}

export function createHistoryOwners(
  items: readonly OwnerItem[],
  getFieldRowId: GetRowId,
): HistoryOwners {
  const itemsById = indexById(items);
  return { getItem: itemId => getRequired(itemsById, itemId), getFieldRowId };
}

/** Covers the stored items of `records`, and the fields of their categories. */
export async function loadHistoryOwners(
  executor: Executor,
  records: readonly { itemId: string }[],
): Promise<HistoryOwners> {
  const items = await executor.execute<OwnerItem & { categoryId: string }>(
    sql`SELECT item.uuid AS id, item.id AS itemRowId, category.uuid AS categoryId,
        tag_keys AS tagKeysJson, deleted_at AS deletedAt
      FROM item JOIN category ON category.id = category_id
      WHERE item.uuid IN ${buildListSql(records.map(record => record.itemId))}`,
  );
  const categoryIds = items.map(item => item.categoryId);
  return createHistoryOwners(items, await loadDefinitionRowIds(executor, categoryIds));
}
