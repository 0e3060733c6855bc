import { deleteTrashedItems } from '../../../db/trashRepository';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';

/** Items that are not in Trash are left alone. */
export async function deleteItemsPermanently(
  context: OperationContext,
  itemIds: readonly string[],
): Promise<void> {
  const photoIds = await context.database.runTransaction(transaction =>
    deleteTrashedItems(transaction, itemIds),
  );
  await discardPhotoFiles(context, photoIds);
}
