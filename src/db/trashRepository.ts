import { type Executor, selectIds, type Transaction } from './database';
import { updateAlertStates } from './items/alertRows';
import { listItemPhotoIds } from './photoRepository';
import { buildRowIdListSql } from './rowIds';
import { buildListSql, sql } from './sql';

export async function markItemsTrashed(
  transaction: Transaction,
  itemIds: readonly string[],
  now: number,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE item SET deleted_at = ${now}
      WHERE uuid IN ${buildListSql(itemIds)} AND deleted_at IS NULL`,
  );
  await updateAlertStates(transaction, buildRowIdListSql('item', itemIds), now);
}

/** Neither trashing nor restoring changes `updated_at`, so Undo returns items to their positions. */
export async function markItemsActive(
  transaction: Transaction,
  itemIds: readonly string[],
  now: number,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE item SET deleted_at = NULL WHERE uuid IN ${buildListSql(itemIds)}`,
  );
  await updateAlertStates(transaction, buildRowIdListSql('item', itemIds), now);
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
