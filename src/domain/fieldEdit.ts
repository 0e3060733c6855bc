import { appendRename, applyRenames, type ChoiceRename, validateChoice } from './choices';
import {
  canBeRepeatable,
  canBeRequired,
  canBeShownOnCard,
  type Field,
  type FieldType,
  getDefaultConfiguration,
} from './field';
import { MAX_LABEL_LENGTH } from './limits';
import { cleanText } from './text';
import { validateLength, type ValidationIssue } from './validation';

/** A field's definition while it is edited. Its texts are exactly as typed. */
export interface FieldEdit {
  field: Field;
  choiceRenames: ChoiceRename[];
  /** The text in the input for a new choice. */
  pendingChoice: string;
  /** The field that leaves the card if `field` is shown on it. */
  replacedCardFieldId: string | null;
}

export function createFieldEdit(field: Field, choiceRenames: ChoiceRename[] = []): FieldEdit {
  return { field, choiceRenames, pendingChoice: '', replacedCardFieldId: null };
}

/** Clears the flags that `type` cannot have. A return to the initial type restores its options. */
export function changeFieldType(
  edit: FieldEdit,
  type: FieldType,
  initialEdit: FieldEdit,
): FieldEdit {
  const { label, isRequired, isShownOnCard, isRepeatable } = edit.field;
  const isInitialType = type === initialEdit.field.type;
  return {
    ...edit,
    field: {
      ...(isInitialType ? initialEdit.field : { ...edit.field, ...getDefaultConfiguration(type) }),
      label,
      isRequired: isRequired && canBeRequired(type),
      isShownOnCard: isShownOnCard && canBeShownOnCard(type),
      isRepeatable: isRepeatable && canBeRepeatable(type),
    },
    choiceRenames: isInitialType ? initialEdit.choiceRenames : [],
    pendingChoice: '',
  };
}

export function validateUnit(field: Field): ValidationIssue | null {
  return field.type === 'number'
    ? validateLength(cleanText(field.options.unit), MAX_LABEL_LENGTH)
    : null;
}

/** Returns no choices for a field that is not a dropdown. */
export function getChoices(field: Field): string[] {
  return field.type === 'dropdown' ? field.options.choices : [];
}

export function setChoices(edit: FieldEdit, choices: string[]): FieldEdit {
  const { field } = edit;
  return field.type === 'dropdown'
    ? { ...edit, field: { ...field, options: { ...field.options, choices } } }
    : edit;
}

export function renameChoice(edit: FieldEdit, rename: ChoiceRename): FieldEdit {
  const choices = getChoices(edit.field).map(text => applyRenames(text, [rename]));
  return { ...setChoices(edit, choices), choiceRenames: appendRename(edit.choiceRenames, rename) };
}

/** A blank `pendingChoice` is valid, unless it leaves a dropdown without choices. */
export function validatePendingChoice({ field, pendingChoice }: FieldEdit): ValidationIssue | null {
  if (field.type !== 'dropdown') {
    return null;
  }
  if (cleanText(pendingChoice) === '') {
    return field.options.choices.length === 0 ? { code: 'noChoices' } : null;
  }
  return validateChoice(pendingChoice, field.options.choices);
}

export function addPendingChoice(edit: FieldEdit): FieldEdit {
  const choice = cleanText(edit.pendingChoice);
  return choice === ''
    ? edit
    : { ...setChoices(edit, [...getChoices(edit.field), choice]), pendingChoice: '' };
}

/** Returns the field of a valid edit, with its texts cleaned and its pending choice added. */
export function buildEditedField(edit: FieldEdit): Field {
  const { field } = addPendingChoice(edit);
  const label = cleanText(field.label);
  return field.type === 'number'
    ? { ...field, label, options: { unit: cleanText(field.options.unit) } }
    : { ...field, label };
}
