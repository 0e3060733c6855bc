import { splitIntoBatches } from '../domain/collections';
import { type Executor, selectIds, type Transaction } from './database';
import { updateAlertStates } from './items/alertRows';
import { ITEM_BATCH_SIZE } from './items/writeItems';
import { listItemPhotoIds } from './photoRepository';
import { buildRowIdListSql } from './rowIds';
import { buildListSql, type Sql, sql } from './sql';

/** Works in batches, because SQLite holds the pages that one statement changes in memory. */
async function updateDeletionTime(
  transaction: Transaction,
  itemIds: readonly string[],
  deletedAt: Sql,
  now: number,
): Promise<void> {
  for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    await transaction.execute(
      sql`UPDATE item SET deleted_at = ${deletedAt} WHERE uuid IN ${buildListSql(batch)}`,
    );
    await updateAlertStates(transaction, buildRowIdListSql('item', batch), now);
  }
}

export async function markItemsTrashed(
  transaction: Transaction,
  itemIds: readonly string[],
  now: number,
): Promise<void> {
  await updateDeletionTime(transaction, itemIds, sql`ifnull(deleted_at, ${now})`, now);
}

/** Neither trashing nor restoring changes `updated_at`, so Undo returns items to their positions. */
export async function markItemsActive(
  transaction: Transaction,
  itemIds: readonly string[],
  now: number,
): Promise<void> {
  await updateDeletionTime(transaction, itemIds, sql`NULL`, now);
}

export function listItemIdsDeletedBefore(executor: Executor, cutoff: number): Promise<string[]> {
  return selectIds(executor, sql`SELECT uuid FROM item WHERE deleted_at < ${cutoff}`);
}

/** Deletes those of the items that are in Trash, and returns the ids of their photos. */
export async function deleteTrashedItems(
  transaction: Transaction,
  itemIds: readonly string[],
): Promise<string[]> {
  const trashedIds = await selectIds(
    transaction,
    sql`SELECT uuid FROM item WHERE uuid IN ${buildListSql(itemIds)} AND deleted_at IS NOT NULL`,
  );
  const photoIds = await listItemPhotoIds(transaction, trashedIds);
  await transaction.execute(sql`DELETE FROM item WHERE uuid IN ${buildListSql(trashedIds)}`);
  return photoIds;
}
