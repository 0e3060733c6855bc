import { countItemsByCategory, deleteCategoryRow } from '../../../db/categoryRepository';
import { listCategoryItemIds } from '../../../db/items/readItems';
import { deleteTrashedItems } from '../../../db/trashRepository';
import { AppError } from '../../../domain/errors';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';

/** Deletes a category and its trashed items. Rejects if it has an active item. */
export async function deleteCategory(context: OperationContext, categoryId: string): Promise<void> {
  const deletedPhotoIds = await context.database.runTransaction(async transaction => {
    const activeItemCount = (await countItemsByCategory(transaction))[categoryId] ?? 0;
    if (activeItemCount > 0) {
      throw new AppError('categoryHasItems');
    }
    const itemIds = await listCategoryItemIds(transaction, categoryId);
    const photoIds = await deleteTrashedItems(transaction, itemIds);
    await deleteCategoryRow(transaction, categoryId);
    return photoIds;
  });
  await discardPhotoFiles(context, deletedPhotoIds);
}
