import uuid from 'react-native-uuid';

import type { Category } from './category';
import type { CategoryEdit } from './categoryEdit';
import { applyRenames, type ChoiceRename } from './choices';
import { indexById } from './collections';
import type { ChoiceEdit, Field, FieldOfType } from './field';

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

/** A hash, so that Merge does not replay an edit that both devices made. */
function deriveEditId(field: DropdownField, content: Omit<ChoiceEdit, 'id'>): string {
  const usedIds = indexById(field.options.choiceEdits ?? []);
  const renames = content.renames.map(({ from, to }) => [from, to]).sort();
  for (let attempt = 0; ; attempt++) {
    const name = JSON.stringify([renames, [...content.removedChoices].sort(), attempt]);
    const id = String(uuid.v5(name, field.id));
    if (!usedIds.has(id)) return id;
  }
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
  if (renames.length === 0 && removedChoices.length === 0) return field;
  const content = { renames, removedChoices };
  return appendChoiceEdits(field, [{ id: deriveEditId(field, content), ...content }]);
}

/** Returns the edited category, in which each dropdown lists the renames and removals of `edit`. */
export function recordChoiceEdits(storedCategory: Category, edit: CategoryEdit): Category {
  const storedFields = indexById(storedCategory.fields);
  const fields = edit.category.fields.map(field =>
    recordChoiceEdit(storedFields.get(field.id), field, edit.choiceRenames[field.id] ?? []),
  );
  return { ...edit.category, fields };
}
