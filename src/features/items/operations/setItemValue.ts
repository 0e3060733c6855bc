import { getCategory } from '../../../db/categoryRepository';
import { getItem } from '../../../db/items/readItems';
import { replaceValue } from '../../../domain/fieldValue';
import {
  assertRestorableValue,
  type RestorableValue,
} from '../../../domain/history/restorableValue';
import type { OperationContext } from '../../operationContext';
import { applyItemEdits } from './applyItemEdits';

export interface SetItemValueInput {
  itemId: string;
  fieldId: string;
  value: RestorableValue;
}

/** Changes one of an item's own values. */
export function setItemValue(
  { database, services }: OperationContext,
  { itemId, fieldId, value }: SetItemValueInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const item = await getItem(transaction, itemId);
    assertRestorableValue(await getCategory(transaction, item.categoryId), fieldId, value);

    const values = replaceValue(item.values, fieldId, value);
    await applyItemEdits(transaction, [{ item, values }], services.clock.now());
  });
}
