import type { Category } from './category';
import type { CategoryEdit } from './categoryEdit';
import { applyRenames, type ChoiceRename } from './choices';
import { indexById } from './collections';
import type { ChoiceEdit, Field, FieldOfType } from './field';
import { createId } from './id';

export type DropdownField = FieldOfType<'dropdown'>;

export function applyChoiceEdit(choices: readonly string[], edit: ChoiceEdit): string[] {
  return choices
    .map(choice => applyRenames(choice, edit.renames))
    .filter(choice => !edit.removedChoices.includes(choice));
}

export function appendChoiceEdits(
  field: DropdownField,
  edits: readonly ChoiceEdit[],
): DropdownField {
  if (edits.length === 0) return field;
  const choiceEdits = [...(field.options.choiceEdits ?? []), ...edits];
  return { ...field, options: { ...field.options, choiceEdits } };
}

function recordChoiceEdit(
  storedField: Field | undefined,
  field: Field,
  renames: ChoiceRename[],
): Field {
  if (storedField?.type !== 'dropdown' || field.type !== 'dropdown') return field;
  const removedChoices = storedField.options.choices
    .map(choice => applyRenames(choice, renames))
    .filter(choice => !field.options.choices.includes(choice));
  return renames.length > 0 || removedChoices.length > 0
    ? appendChoiceEdits(field, [{ id: createId(), renames, removedChoices }])
    : field;
}

/** Returns the edited category, in which each dropdown lists the renames and removals of `edit`. */
export function recordChoiceEdits(storedCategory: Category, edit: CategoryEdit): Category {
  const storedFields = indexById(storedCategory.fields);
  const fields = edit.category.fields.map(field =>
    recordChoiceEdit(storedFields.get(field.id), field, edit.choiceRenames[field.id] ?? []),
  );
  return { ...edit.category, fields };
}
