import {
  type Category,
  CATEGORY_COLORS,
  createTitleField,
  isStatisticsDateField,
} from './category';
import type { ChoiceRename } from './choices';
import { canBeRepeatable, type Field } from './field';
import { buildEditedField, type FieldEdit } from './fieldEdit';
import { createId } from './id';

/** A category while it is edited, with the changes that its definition alone does not show. */
export interface CategoryEdit {
  category: Category;
  /** Keyed by field id. */
  choiceRenames: Record<string, ChoiceRename[]>;
  /** A stored field is deleted only if it is listed here. */
  deletedFieldIds: string[];
}

/** Takes the first color that none of `categories` has. */
export function createBlankCategory(
  titleLabel: string,
  categories: readonly Category[],
  now: number,
): Category {
  const usedColors = categories.map(category => category.color);
  return {
    id: createId(),
    name: '',
    icon: 'archive',
    color: CATEGORY_COLORS.find(color => !usedColors.includes(color)) ?? CATEGORY_COLORS[0],
    isRepeatable: false,
    fields: [createTitleField(titleLabel, now)],
    createdAt: now,
    updatedAt: now,
  };
}

export function createCategoryEdit(category: Category): CategoryEdit {
  return { category, choiceRenames: {}, deletedFieldIds: [] };
}

/** Replaces or appends the edited field. A repeatable field makes its category repeatable. */
export function applyFieldEdit(edit: CategoryEdit, fieldEdit: FieldEdit): CategoryEdit {
  const { category } = edit;
  const editedField = buildEditedField(fieldEdit);
  const isNewField = !category.fields.some(({ id }) => id === editedField.id);
  const fields = category.fields.map(field =>
    field.id === editedField.id ? editedField : clearConflictingFlags(field, fieldEdit),
  );
  return {
    ...edit,
    category: {
      ...category,
      isRepeatable: category.isRepeatable || editedField.isRepeatable,
      fields: isNewField ? [...fields, editedField] : fields,
    },
    choiceRenames: { ...edit.choiceRenames, [editedField.id]: fieldEdit.choiceRenames },
  };
}

/** Clears the card and statistics-date flags that the edited field takes from `otherField`. */
function clearConflictingFlags(
  otherField: Field,
  { field, replacedCardFieldId }: FieldEdit,
): Field {
  const isReplaced = field.isShownOnCard && otherField.id === replacedCardFieldId;
  const isShownOnCard = otherField.isShownOnCard && !isReplaced;
  return otherField.type === 'date' && isStatisticsDateField(field)
    ? { ...otherField, isShownOnCard, options: { isStatisticsDate: false } }
    : { ...otherField, isShownOnCard };
}

export function removeField(edit: CategoryEdit, fieldId: string): CategoryEdit {
  const fields = edit.category.fields.filter(({ id }) => id !== fieldId);
  return {
    category: { ...edit.category, fields },
    choiceRenames: { ...edit.choiceRenames, [fieldId]: [] },
    deletedFieldIds: [...edit.deletedFieldIds, fieldId],
  };
}

export function listRepeatableCandidates(category: Category): Field[] {
  return category.fields.slice(1).filter(field => canBeRepeatable(field.type));
}

export function setRepeatableFields(category: Category, fieldIds: readonly string[]): Category {
  return {
    ...category,
    fields: category.fields.map(field => ({ ...field, isRepeatable: fieldIds.includes(field.id) })),
  };
}

/** If no field is repeatable yet, enabling entries makes the amount and number fields repeatable. */
export function setCategoryRepeatable(category: Category, isRepeatable: boolean): Category {
  if (!isRepeatable || category.fields.some(field => field.isRepeatable)) {
    return { ...category, isRepeatable };
  }
  const numericFieldIds = category.fields
    .filter(({ type }) => type === 'amount' || type === 'number')
    .map(({ id }) => id);
  return setRepeatableFields({ ...category, isRepeatable }, numericFieldIds);
}
