import { getCategory } from '../../../db/categoryRepository';
import { getItem } from '../../../db/items/readItems';
import { writeItems } from '../../../db/items/writeItems';
import { diffPhotos } from '../../../domain/changeLog';
import type { FieldValues } from '../../../domain/fieldValue';
import { createItem } from '../../../domain/item';
import { assertValidItemValues } from '../../../domain/validateValue';
import { mergeValueEdits } from '../../../domain/valueEdits';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';
import { applyItemEdits } from './applyItemEdits';

export interface SaveItemInput {
  /** Omitted for a new item. */
  itemId?: string;
  categoryId: string;
  /** The files of every photo must already be written. */
  values: FieldValues;
  /** The values that the edit started from. A field that still equals them keeps its stored value. */
  baseValues?: FieldValues;
}

/** Creates or edits an item, and returns its id. */
export async function saveItem(
  context: OperationContext,
  { itemId, categoryId, values, baseValues }: SaveItemInput,
): Promise<string> {
  const { database, services } = context;
  const now = services.clock.now();
  assertValidItemValues(await getCategory(database, categoryId), values);

  if (itemId === undefined) {
    const item = createItem(categoryId, values, now);
    await database.runTransaction(transaction => writeItems(transaction, [item], now));
    return item.id;
  }

  const changes = await database.runTransaction(async transaction => {
    const item = await getItem(transaction, itemId);
    const mergedValues = mergeValueEdits(item.values, baseValues ?? item.values, values);
    return applyItemEdits(transaction, [{ item, values: mergedValues }], now);
  });
  await discardPhotoFiles(
    context,
    changes.flatMap(change => diffPhotos(change).removedIds),
  );
  return itemId;
}
