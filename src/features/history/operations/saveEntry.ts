import { getCategory } from '../../../db/categoryRepository';
import { getEntry } from '../../../db/entryRepository';
import { getItem } from '../../../db/items/readItems';
import { writeEntries } from '../../../db/items/writeEntries';
import type { FieldValues } from '../../../domain/fieldValue';
import { assertValidEntryValues, type EntryContent } from '../../../domain/history/entryContent';
import { createId } from '../../../domain/id';
import { mergeValueEdits } from '../../../domain/valueEdits';
import { applyItemEdits } from '../../items/operations/applyItemEdits';
import type { OperationContext } from '../../operationContext';
import { applyEntryEdits } from './applyEntryEdits';
import { markItemUpdated } from './markItemUpdated';

export interface SaveEntryInput extends EntryContent {
  itemId: string;
  /** Omitted for a new entry. */
  entryId?: string;
  /** The item's alert dates before and after the edit. Only those that differ are written. */
  alertDateEdit?: { baseValues: FieldValues; values: FieldValues };
}

/** Creates or edits an entry, and updates the item's alert dates in the same transaction. */
export function saveEntry(
  { database, services }: OperationContext,
  { itemId, entryId, alertDateEdit, ...content }: SaveEntryInput,
): Promise<void> {
  const now = services.clock.now();
  return database.runTransaction(async transaction => {
    const item = await getItem(transaction, itemId);
    assertValidEntryValues(await getCategory(transaction, item.categoryId), content.values);

    if (entryId === undefined) {
      const entry = { id: createId(), itemId, ...content, createdAt: now, updatedAt: now };
      await writeEntries(transaction, [entry]);
    } else {
      const entry = await getEntry(transaction, entryId);
      await applyEntryEdits(transaction, [{ entry, content }], now);
    }
    await markItemUpdated(transaction, item, now);

    if (alertDateEdit) {
      const values = mergeValueEdits(item.values, alertDateEdit.baseValues, alertDateEdit.values);
      await applyItemEdits(transaction, [{ item, values }], now);
    }
  });
}
