import { deleteEntryRow, getEntry } from '../../../db/entryRepository';
import { getItem } from '../../../db/items/readItems';
import type { RepeatEntry } from '../../../domain/item';
import type { OperationContext } from '../../operationContext';
import { markItemUpdated } from './markItemUpdated';

/** Returns the deleted entry, for `restoreEntry`. */
export function deleteEntry(
  { database, services }: OperationContext,
  entryId: string,
): Promise<RepeatEntry> {
  return database.runTransaction(async transaction => {
    const entry = await getEntry(transaction, entryId);
    const item = await getItem(transaction, entry.itemId);
    await deleteEntryRow(transaction, entryId);
    await markItemUpdated(transaction, item, services.clock.now());
    return entry;
  });
}
