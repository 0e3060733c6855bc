import type { Category } from '../category';
import { AppError } from '../errors';
import type { Field } from '../field';
import type { FieldValue } from '../fieldValue';
import { validateItemValue } from '../validateValue';

/** Null is the empty value. Photos are excluded because a removed photo's files are deleted. */
export type RestorableValue = Exclude<FieldValue, { type: 'photo' }> | null;

/** A logged value can predate a change to its field's type or `isRequired`. */
export function isRestorableValue(
  category: Category,
  field: Field,
  value: FieldValue | null,
): value is RestorableValue {
  return (
    field.type !== 'photo' &&
    (value === null || value.type === field.type) &&
    validateItemValue(category, field, value) === null
  );
}

export function assertRestorableValue(
  category: Category,
  fieldId: string,
  value: RestorableValue,
): void {
  const field = category.fields.find(({ id }) => id === fieldId);
  if (field && !isRestorableValue(category, field, value)) {
    throw new AppError('invalidValue', { label: field.label });
  }
}
