import { getCategory } from '../../../db/categoryRepository';
import { getItem } from '../../../db/items/readItems';
import { AppError } from '../../../domain/errors';
import { type FieldValue, replaceValue } from '../../../domain/fieldValue';
import { validateItemValue } from '../../../domain/validateValue';
import type { OperationContext } from '../../operationContext';
import { applyItemEdits } from './applyItemEdits';

export interface SetItemValueInput {
  itemId: string;
  fieldId: string;
  /** Null clears the field. Photos change only through `saveItem`, which manages their files. */
  value: Exclude<FieldValue, { type: 'photo' }> | null;
}

/** Changes one of an item's own values. */
export function setItemValue(
  { database, services }: OperationContext,
  { itemId, fieldId, value }: SetItemValueInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const item = await getItem(transaction, itemId);
    const category = await getCategory(transaction, item.categoryId);
    const field = category.fields.find(({ id }) => id === fieldId);
    // A value from the change log can predate a change of its field's type.
    const hasOtherType = value !== null && value.type !== field?.type;
    if (field && (hasOtherType || validateItemValue(category, field, value))) {
      throw new AppError('invalidValue', { label: field.label });
    }
    const values = replaceValue(item.values, fieldId, value);
    await applyItemEdits(transaction, [{ item, values }], services.clock.now());
  });
}
