import { type Category, getRepeatableFields, isStatisticsDateField } from './category';
import type { CategoryEdit } from './categoryEdit';
import { indexById } from './collections';
import type { Field } from './field';
import { getUpdateTime } from './updateTime';

/** Covers what a field's `updatedAt` dates. */
function serializeField(field: Field): string {
  const { id, label, type, options, isRequired, isShownOnCard, isRepeatable } = field;
  const optionEntries = Object.entries(options).sort();
  return JSON.stringify([id, label, type, optionEntries, isRequired, isShownOnCard, isRepeatable]);
}

/** Covers what a category's `updatedAt` dates: its attributes, and the order of its fields. */
function serializeCategory({ name, icon, color, isRepeatable, fields }: Category): string {
  return JSON.stringify([name, icon, color, isRepeatable, fields.map(field => field.id)]);
}

/** Includes the fields that `oldCategory` lacks. */
function listChangedFields(oldCategory: Category, newCategory: Category): Field[] {
  const oldFields = new Set(oldCategory.fields.map(serializeField));
  return newCategory.fields.filter(field => !oldFields.has(serializeField(field)));
}

export function hasCategoryChanges(oldCategory: Category, edit: CategoryEdit): boolean {
  return (
    serializeCategory(oldCategory) !== serializeCategory(edit.category) ||
    listChangedFields(oldCategory, edit.category).length > 0 ||
    Object.values(edit.choiceRenames).some(renames => renames.length > 0)
  );
}

/** Sets `updatedAt` only on the records that changed, because Merge keeps the newer record. */
export function setUpdateTimes(
  oldCategory: Category,
  newCategory: Category,
  now: number,
): Category {
  const changedFields = listChangedFields(oldCategory, newCategory);
  const isChanged = serializeCategory(oldCategory) !== serializeCategory(newCategory);
  return {
    ...newCategory,
    fields: newCategory.fields.map(field =>
      changedFields.includes(field) ? { ...field, updatedAt: getUpdateTime(field, now) } : field,
    ),
    updatedAt: isChanged ? getUpdateTime(oldCategory, now) : oldCategory.updatedAt,
  };
}

/** Returns the fields of `oldCategory` that have another type in `newCategory`. */
export function listRetypedFields(oldCategory: Category, newCategory: Category): Field[] {
  return oldCategory.fields.filter(oldField =>
    newCategory.fields.some(({ id, type }) => id === oldField.id && type !== oldField.type),
  );
}

/**
 * Returns the fields of `oldCategory` from whose values `newCategory` derives different rows:
 * those that were deleted, or that started or stopped repeating or dating the item.
 */
export function listRederivedFields(oldCategory: Category, newCategory: Category): Field[] {
  const newFields = indexById(newCategory.fields);
  const oldRepeatableFields = getRepeatableFields(oldCategory);
  const newRepeatableFields = getRepeatableFields(newCategory);
  return oldCategory.fields.filter(oldField => {
    const newField = newFields.get(oldField.id);
    return (
      !newField ||
      oldRepeatableFields.includes(oldField) !== newRepeatableFields.includes(newField) ||
      isStatisticsDateField(oldField) !== isStatisticsDateField(newField)
    );
  });
}
