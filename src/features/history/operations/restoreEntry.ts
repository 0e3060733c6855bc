import { getCategory } from '../../../db/categoryRepository';
import { getItem } from '../../../db/items/readItems';
import { writeEntries } from '../../../db/items/writeEntries';
import { pickValues } from '../../../domain/history/entryContent';
import type { RepeatEntry } from '../../../domain/item';
import type { OperationContext } from '../../operationContext';
import { markItemUpdated } from './markItemUpdated';

/** Undoes `deleteEntry`, without the values of fields that were deleted or retyped since. */
export function restoreEntry(
  { database, services }: OperationContext,
  entry: RepeatEntry,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const item = await getItem(transaction, entry.itemId);
    const { fields } = await getCategory(transaction, item.categoryId);
    await writeEntries(transaction, [{ ...entry, values: pickValues(entry.values, fields) }]);
    await markItemUpdated(transaction, item, services.clock.now());
  });
}
