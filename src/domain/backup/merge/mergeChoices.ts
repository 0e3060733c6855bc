import type { Category } from '../../category';
import { appendChoiceEdits, applyChoiceEdit, type DropdownField } from '../../choiceEdits';
import { type FieldRenames, renameValue } from '../../choices';
import { indexById } from '../../collections';
import type { ChoiceEdit } from '../../field';
import { type FieldValue, type FieldValues, replaceValue } from '../../fieldValue';
import type { ItemRecord } from '../../item';
import { MAX_CHOICE_COUNT } from '../../limits';
import { getNameKey } from '../../text';

/** Returns the edits that only `otherField` has. */
function listMissingEdits(field: DropdownField, otherField: DropdownField): ChoiceEdit[] {
  const knownEdits = indexById(field.options.choiceEdits ?? []);
  return (otherField.options.choiceEdits ?? []).filter(edit => !knownEdits.has(edit.id));
}

function listUpdatedChoices(field: DropdownField, otherField: DropdownField): string[] {
  return listMissingEdits(field, otherField).reduce(applyChoiceEdit, field.options.choices);
}

/**
 * Adds the choices of `older` to `newer`, after each has taken the other's renames and removals.
 * Returns `newer` itself if that changes nothing.
 */
export function uniteChoices(newer: DropdownField, older: DropdownField): DropdownField {
  const choicesByKey = new Map<string, string>();
  for (const choice of [...listUpdatedChoices(newer, older), ...listUpdatedChoices(older, newer)]) {
    const key = getNameKey(choice);
    if (!choicesByKey.has(key)) choicesByKey.set(key, choice);
  }
  const unitedChoices = [...choicesByKey.values()].slice(0, MAX_CHOICE_COUNT);
  // A dropdown needs a choice, also if the two sides together removed all of them.
  const choices = unitedChoices.length > 0 ? unitedChoices : newer.options.choices;
  const field = appendChoiceEdits(newer, listMissingEdits(newer, older));
  return field === newer && choices.length === newer.options.choices.length
    ? newer
    : { ...field, options: { ...field.options, choices } };
}

/** Returns, in order, the renames that `otherCategories` have and `categories` lack. */
export function listMissingRenames(
  categories: readonly Category[],
  otherCategories: readonly Category[],
): FieldRenames[] {
  const otherFields = indexById(otherCategories.flatMap(category => category.fields));
  return categories
    .flatMap(category => category.fields)
    .flatMap(field => {
      const otherField = otherFields.get(field.id);
      if (field.type !== 'dropdown' || otherField?.type !== 'dropdown') return [];
      return listMissingEdits(field, otherField).map(({ renames }) => ({
        fieldId: field.id,
        renames,
      }));
    })
    .filter(({ renames }) => renames.length > 0);
}

export function renameItemChoices(
  item: ItemRecord,
  { fieldId, renames }: FieldRenames,
): ItemRecord {
  const renameChoice = (value?: FieldValue | null) => (value ? renameValue(value, renames) : null);
  const renameChoices = (values: FieldValues) =>
    replaceValue(values, fieldId, renameChoice(values[fieldId]));
  return {
    ...item,
    values: renameChoices(item.values),
    entries: item.entries.map(entry => ({ ...entry, values: renameChoices(entry.values) })),
    changes: item.changes.map(change =>
      change.fieldId === fieldId
        ? {
            ...change,
            oldValue: renameChoice(change.oldValue),
            newValue: renameChoice(change.newValue),
          }
        : change,
    ),
  };
}
