import { countItemsWithChoices } from '../../../db/choiceRepository';
import type { Executor } from '../../../db/database';
import { countFieldValues } from '../../../db/fieldRepository';
import type { Category } from '../../../domain/category';
import { listRederivedFields } from '../../../domain/categoryChanges';
import type { CategoryEdit } from '../../../domain/categoryEdit';
import { listMovedChoices } from '../../../domain/choices';
import type { Field } from '../../../domain/field';
import { getChoices } from '../../../domain/fieldEdit';

/**
 * Returns whether `edit` requires `refreshCategoryItems`, which is slow for a large category. Call
 * it before the edit is written.
 */
export async function affectsDerivedRows(
  executor: Executor,
  storedCategory: Category,
  edit: CategoryEdit,
): Promise<boolean> {
  for (const field of listRederivedFields(storedCategory, edit.category)) {
    if ((await countFieldValues(executor, field.id)) > 0) {
      return true;
    }
  }
  for (const field of storedCategory.fields) {
    const choices = listChangedChoices(field, edit);
    if (choices.length > 0 && (await countItemsWithChoices(executor, field.id, choices)) > 0) {
      return true;
    }
  }
  return false;
}

/** A value's search text depends on its choice's text, and its sort key on the choice's index. */
function listChangedChoices(
  storedField: Field,
  { category, choiceRenames }: CategoryEdit,
): string[] {
  const field = category.fields.find(({ id }) => id === storedField.id);
  if (!field) {
    return [];
  }
  const renames = choiceRenames[field.id] ?? [];
  return [
    ...renames.map(rename => rename.from),
    ...listMovedChoices(getChoices(storedField), getChoices(field)),
  ];
}
