import { renameConflicts } from '../backup/merge/renameConflicts';
import { type Category, isStatisticsDateField } from '../category';
import { deriveFieldId } from '../deriveFieldId';
import type { Field } from '../field';
import { getChoices } from '../fieldEdit';
import { MAX_LABEL_LENGTH } from '../limits';
import { getNameKey } from '../text';
import type { SourceField } from './moveInventory';

/** The target category while a move is planned, with the changes made for earlier source fields. */
export interface MoveTarget {
  category: Category;
  fieldIdsWithEntryValues: readonly string[];
}

/** Clears the fields' flags too: they had no effect so far, and would change current values. */
export function enableEntries(category: Category): Category {
  if (category.isRepeatable) {
    return category;
  }
  const fields = category.fields.map(field => ({ ...field, isRepeatable: false }));
  return { ...category, isRepeatable: true, fields };
}

/** Returns a copy of `field` that has no effect on the items that `category` already has. */
export function copyField(field: Field, category: Category): Field {
  const copy = {
    ...field,
    id: deriveFieldId(field, category, category.fields),
    isRequired: false,
    isShownOnCard: false,
    isRepeatable: field.isRepeatable && category.isRepeatable,
  };
  return copy.type === 'date' && category.fields.some(isStatisticsDateField)
    ? { ...copy, options: { isStatisticsDate: false } }
    : copy;
}

/** Returns the used choices that `targetField` lacks. A choice that the source removed stays so. */
export function listMissingChoices({ field, content }: SourceField, targetField: Field): string[] {
  const targetKeys = new Set(getChoices(targetField).map(getNameKey));
  return getChoices(field).filter(
    choice => content.choices.includes(choice) && !targetKeys.has(getNameKey(choice)),
  );
}

/** Appends `targetField` if it is new, and widens it so that it can hold the source's data. */
export function extendTarget(
  target: MoveTarget,
  source: SourceField,
  targetField: Field,
): MoveTarget {
  const { category, fieldIdsWithEntryValues } = target;
  const widenedField = widenField(targetField, source);
  const fields = category.fields.some(({ id }) => id === targetField.id)
    ? category.fields.map(field => (field.id === targetField.id ? widenedField : field))
    : renameConflicts(
        [...category.fields, widenedField],
        category.fields,
        'label',
        MAX_LABEL_LENGTH,
      );
  return {
    category: { ...category, fields },
    fieldIdsWithEntryValues:
      source.content.entryValueCount > 0
        ? [...fieldIdsWithEntryValues, targetField.id]
        : fieldIdsWithEntryValues,
  };
}

function widenField(targetField: Field, source: SourceField): Field {
  const needsEntries = source.field.isRepeatable && source.content.entryValueCount > 0;
  const field = { ...targetField, isRepeatable: targetField.isRepeatable || needsEntries };
  switch (field.type) {
    case 'dropdown': {
      const choices = [...field.options.choices, ...listMissingChoices(source, field)];
      return { ...field, options: { ...field.options, choices } };
    }
    case 'photo': {
      const maxPhotos = Math.max(field.options.maxPhotos, source.content.maxPhotoCount);
      return { ...field, options: { maxPhotos } };
    }
    default:
      return field;
  }
}
