import { renameConflicts } from './backup/merge/renameConflicts';
import { type Category, createField, getRepeatableFields } from './category';
import { AppError } from './errors';
import type { Field } from './field';
import { type FieldValues, replaceValue } from './fieldValue';
import { MAX_FIELD_COUNT, MAX_LABEL_LENGTH, MAX_TAG_COUNT } from './limits';
import { normalizeTags } from './tags';
import { getUpdateTime } from './updateTime';
import { validateValue } from './validateValue';

/** Prefers a field that does not repeat, because there no later entry can supersede the tag. */
export function findTagsField(category: Category): Field | undefined {
  const tagsFields = category.fields.filter(field => field.type === 'tags');
  const repeatableFields = getRepeatableFields(category);
  return tagsFields.find(field => !repeatableFields.includes(field)) ?? tagsFields[0];
}

/** Appends a tags field. Its label is numbered if another field has `label`. */
export function addTagsField(category: Category, label: string, now: number): Category {
  if (category.fields.length >= MAX_FIELD_COUNT) {
    throw new AppError('tooManyFields', { max: MAX_FIELD_COUNT });
  }
  const field = createField(label, { type: 'tags', options: {} }, now);
  const fields = renameConflicts(
    [...category.fields, field],
    category.fields,
    'label',
    MAX_LABEL_LENGTH,
  );
  return { ...category, fields, updatedAt: getUpdateTime(category, now) };
}

/** Returns a copy of `values` in which `field` also has `newTags`. */
export function addTagsToValues(
  values: FieldValues,
  field: Field,
  newTags: readonly string[],
): FieldValues {
  const oldValue = values[field.id];
  const tags = normalizeTags([...(oldValue?.type === 'tags' ? oldValue.tags : []), ...newTags]);
  if (tags.length > MAX_TAG_COUNT) {
    throw new AppError('tooManyTags', { max: MAX_TAG_COUNT });
  }
  if (tags.length === 0 || validateValue({ type: 'tags', tags })) {
    throw new AppError('invalidValue', { label: field.label });
  }
  return replaceValue(values, field.id, { type: 'tags', tags });
}
