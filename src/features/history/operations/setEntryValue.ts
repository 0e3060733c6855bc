import { getCategory } from '../../../db/categoryRepository';
import { getEntry } from '../../../db/entryRepository';
import { getItem } from '../../../db/items/readItems';
import { replaceValue } from '../../../domain/fieldValue';
import { fromLoggedValues, toLoggedValues } from '../../../domain/history/entryProperties';
import {
  assertRestorableValue,
  type RestorableValue,
} from '../../../domain/history/restorableValue';
import type { OperationContext } from '../../operationContext';
import { applyEntryEdits } from './applyEntryEdits';
import { markItemUpdated } from './markItemUpdated';

interface SetEntryValueInput {
  entryId: string;
  fieldId: string;
  value: RestorableValue;
}

export function setEntryValue(
  { database, services }: OperationContext,
  { entryId, fieldId, value }: SetEntryValueInput,
): Promise<void> {
  const now = services.clock.now();
  return database.runTransaction(async transaction => {
    const entry = await getEntry(transaction, entryId);
    const item = await getItem(transaction, entry.itemId);
    assertRestorableValue(await getCategory(transaction, item.categoryId), fieldId, value);

    const content = fromLoggedValues(replaceValue(toLoggedValues(entry), fieldId, value));
    await applyEntryEdits(transaction, [{ entry, content }], now);
    await markItemUpdated(transaction, item, now);
  });
}
