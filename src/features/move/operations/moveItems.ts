import { listCategories, writeCategory } from '../../../db/categoryRepository';
import type { Transaction } from '../../../db/database';
import { listItemRecords } from '../../../db/items/readItems';
import {
  ITEM_BATCH_SIZE,
  refreshCategoryItems,
  writeItemRecords,
} from '../../../db/items/writeItems';
import {
  getMoveInventory,
  listItemIdsOutsideCategory,
  reassignAlertRows,
} from '../../../db/moveRepository';
import { listItemPhotoIds } from '../../../db/photoRepository';
import { setUpdateTimes } from '../../../domain/categoryChanges';
import { createCategoryEdit } from '../../../domain/categoryEdit';
import { splitIntoBatches } from '../../../domain/collections';
import { type MovePlan, type MoveRequest, planMove } from '../../../domain/move/planMove';
import { createRecordMapper } from '../../../domain/move/recordMapper';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { assertValidCategory } from '../../../domain/validateCategory';
import { affectsDerivedRows } from '../../categories/operations/affectsDerivedRows';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';

interface MoveItemsInput extends MoveRequest {
  /** Can include trashed items, which stay in Trash. */
  itemIds: readonly string[];
  task?: TaskOptions;
}

/** Moves all of the items or none, and returns how many changed their category. */
export async function moveItems(
  context: OperationContext,
  { itemIds: selectedIds, task = {}, ...request }: MoveItemsInput,
): Promise<number> {
  const now = context.services.clock.now();
  const { itemCount, droppedPhotoIds } = await context.database.runTransaction(
    async transaction => {
      const itemIds = await listItemIdsOutsideCategory(
        transaction,
        selectedIds,
        request.targetCategoryId,
      );
      const categories = await listCategories(transaction);
      const plan = planMove(await getMoveInventory(transaction, itemIds), categories, request);
      assertValidCategory(plan.targetCategory, categories);

      const oldPhotoIds = await listItemPhotoIds(transaction, itemIds);
      await writeTargetCategory(transaction, plan, now);
      await moveAlerts(transaction, plan, itemIds);
      await moveRecords(transaction, plan, itemIds, now, task);
      const keptPhotoIds = new Set(await listItemPhotoIds(transaction, itemIds));
      return {
        itemCount: itemIds.length,
        droppedPhotoIds: oldPhotoIds.filter(id => !keptPhotoIds.has(id)),
      };
    },
  );
  await discardPhotoFiles(context, droppedPhotoIds);
  return itemCount;
}

async function writeTargetCategory(
  transaction: Transaction,
  { storedTarget, targetCategory }: MovePlan,
  now: number,
): Promise<void> {
  const needsRefresh = await affectsDerivedRows(
    transaction,
    storedTarget.category,
    createCategoryEdit(targetCategory),
  );
  await writeCategory(transaction, setUpdateTimes(storedTarget.category, targetCategory, now));
  if (needsRefresh) {
    await refreshCategoryItems(transaction, targetCategory.id, now);
  }
}

async function moveAlerts(
  transaction: Transaction,
  { sources }: MovePlan,
  itemIds: readonly string[],
): Promise<void> {
  for (const { field, targetFieldId } of sources.flatMap(source => source.fields)) {
    if (field.type === 'alertDate' && targetFieldId !== null) {
      await reassignAlertRows(transaction, itemIds, field.id, targetFieldId);
    }
  }
}

async function moveRecords(
  transaction: Transaction,
  plan: MovePlan,
  itemIds: readonly string[],
  now: number,
  task: TaskOptions,
): Promise<void> {
  const mapRecord = createRecordMapper(plan, now);
  let completedCount = 0;
  for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    const records = await listItemRecords(transaction, batch);
    await writeItemRecords(transaction, records.map(mapRecord), now);
    completedCount += batch.length;
    await reportProgress(task, { completedCount, totalCount: itemIds.length });
  }
}
