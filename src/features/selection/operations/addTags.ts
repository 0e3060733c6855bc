import { listCategories, writeCategory } from '../../../db/categoryRepository';
import type { Transaction } from '../../../db/database';
import { listItemEntries } from '../../../db/entryRepository';
import { listItemDetails } from '../../../db/items/readItems';
import { ITEM_BATCH_SIZE, writeItems } from '../../../db/items/writeItems';
import { countSelectedItemsByCategory } from '../../../db/selectionRepository';
import { addTagsField, addTagsToValues, findTagsField } from '../../../domain/bulkTags';
import { splitIntoBatches } from '../../../domain/collections';
import type { Field } from '../../../domain/field';
import { areValuesEqual } from '../../../domain/fieldValue';
import type { ItemDetail } from '../../../domain/item';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { getUpdateTime } from '../../../domain/updateTime';
import { applyEntryEdits } from '../../history/operations/applyEntryEdits';
import { applyItemEdits } from '../../items/operations/applyItemEdits';
import type { OperationContext } from '../../operationContext';

export interface AddTagsInput extends TaskOptions {
  itemIds: readonly string[];
  tags: readonly string[];
  /** A category without a tags field gets one with this label. If it is null, its items are skipped. */
  newFieldLabel: string | null;
}

interface TagTarget {
  item: ItemDetail;
  field: Field;
}

/** Adds the tags to each item's current value, and returns the number of items that were not skipped. */
export function addTags(
  { database, services }: OperationContext,
  { itemIds, tags, newFieldLabel, ...task }: AddTagsInput,
): Promise<number> {
  const now = services.clock.now();
  return database.runTransaction(async transaction => {
    const fieldsByCategoryId = await prepareTagsFields(transaction, itemIds, newFieldLabel, now);
    let completedCount = 0;
    let taggedCount = 0;
    for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
      const targets = (await listItemDetails(transaction, batch)).flatMap(item => {
        const field = fieldsByCategoryId.get(item.categoryId);
        return field ? [{ item, field }] : [];
      });
      await tagOwnValues(
        transaction,
        targets.filter(target => !getSourceEntryId(target)),
        tags,
        now,
      );
      await tagSourceEntries(transaction, targets.filter(getSourceEntryId), tags, now);
      completedCount += batch.length;
      taggedCount += targets.length;
      await reportProgress(task, { completedCount, totalCount: itemIds.length });
    }
    return taggedCount;
  });
}

/** Returns the field that receives the tags, by category id. */
async function prepareTagsFields(
  transaction: Transaction,
  itemIds: readonly string[],
  newFieldLabel: string | null,
  now: number,
): Promise<Map<string, Field | undefined>> {
  const categoryIds = Object.keys(await countSelectedItemsByCategory(transaction, itemIds));
  const fieldsByCategoryId = new Map<string, Field | undefined>();
  for (let category of await listCategories(transaction, categoryIds)) {
    if (!findTagsField(category) && newFieldLabel !== null) {
      category = addTagsField(category, newFieldLabel, now);
      await writeCategory(transaction, category);
    }
    fieldsByCategoryId.set(category.id, findTagsField(category));
  }
  return fieldsByCategoryId;
}

function getSourceEntryId({ item, field }: TagTarget): string | undefined {
  return item.sourceEntryIds[field.id];
}

async function tagOwnValues(
  transaction: Transaction,
  targets: readonly TagTarget[],
  tags: readonly string[],
  now: number,
): Promise<void> {
  const edits = targets.map(({ item, field }) => ({
    item,
    values: addTagsToValues(item.values, field, tags),
  }));
  await applyItemEdits(transaction, edits, now);
}

/** Where an entry supplies the current value, a tag in the item's own value would never be shown. */
async function tagSourceEntries(
  transaction: Transaction,
  targets: readonly TagTarget[],
  tags: readonly string[],
  now: number,
): Promise<void> {
  if (targets.length === 0) return;
  const targetsByEntryId = new Map(targets.map(target => [getSourceEntryId(target), target]));
  const entries = await listItemEntries(
    transaction,
    targets.map(({ item }) => item.id),
  );
  const edits = entries.flatMap(entry => {
    const target = targetsByEntryId.get(entry.id);
    if (!target) return [];
    const { item, field } = target;
    const values = addTagsToValues(entry.values, field, tags);
    return areValuesEqual(values[field.id], entry.values[field.id])
      ? []
      : [{ entry, content: { values }, item: { ...item, updatedAt: getUpdateTime(item, now) } }];
  });
  await applyEntryEdits(transaction, edits, now);
  await writeItems(
    transaction,
    edits.map(({ item }) => item),
    now,
  );
}
