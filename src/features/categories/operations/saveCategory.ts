import { listCategories, writeCategory } from '../../../db/categoryRepository';
import type { Transaction } from '../../../db/database';
import { countFieldValues, deleteFields } from '../../../db/fieldRepository';
import { refreshCategoryItems } from '../../../db/items/writeItems';
import { type Category, getTitleField } from '../../../domain/category';
import { listRetypedFields, setUpdateTimes } from '../../../domain/categoryChanges';
import type { CategoryEdit } from '../../../domain/categoryEdit';
import { recordChoiceEdits } from '../../../domain/choiceEdits';
import { AppError } from '../../../domain/errors';
import type { Field } from '../../../domain/field';
import { cleanText } from '../../../domain/text';
import { assertValidCategory } from '../../../domain/validateCategory';
import type { OperationContext } from '../../operationContext';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';
import { affectsDerivedRows } from './affectsDerivedRows';
import { applyChoiceRenames } from './applyChoiceRenames';

/** Creates or updates a category. */
export async function saveCategory(context: OperationContext, edit: CategoryEdit): Promise<void> {
  const now = context.services.clock.now();
  const deletedPhotoIds = await context.database.runTransaction(async transaction => {
    const categories = await listCategories(transaction);
    const storedCategory = categories.find(({ id }) => id === edit.category.id);
    const category = {
      ...edit.category,
      name: cleanText(edit.category.name),
      fields: [...edit.category.fields, ...listUneditedFields(storedCategory?.fields ?? [], edit)],
    };
    assertValidCategory(category, categories);

    if (storedCategory) {
      return updateCategory(transaction, storedCategory, { ...edit, category }, now);
    }
    await writeCategory(transaction, category);
    return [];
  });
  await discardPhotoFiles(context, deletedPhotoIds);
}

/** Moving items into a category can add fields to it while its editor is open. */
function listUneditedFields(storedFields: readonly Field[], edit: CategoryEdit): Field[] {
  const editedIds = [...edit.category.fields.map(field => field.id), ...edit.deletedFieldIds];
  return storedFields.filter(field => !editedIds.includes(field.id));
}

/** Applies a valid `edit`, and returns the ids of the photos that it deleted. */
export async function updateCategory(
  transaction: Transaction,
  storedCategory: Category,
  edit: CategoryEdit,
  now: number,
): Promise<string[]> {
  const { choiceRenames, deletedFieldIds } = edit;
  const category = recordChoiceEdits(storedCategory, edit);
  if (getTitleField(category).id !== getTitleField(storedCategory).id) {
    throw new Error(`The title field of category ${category.id} must remain fields[0]`);
  }
  const retypedFields = listRetypedFields(storedCategory, category);
  await assertNoValues(transaction, retypedFields);
  const needsRefresh = await affectsDerivedRows(transaction, storedCategory, edit);

  // A retyped field is inserted again without its change log, whose values have the old type.
  const photoIds = await deleteFields(transaction, [
    ...deletedFieldIds,
    ...retypedFields.map(field => field.id),
  ]);
  await writeCategory(transaction, setUpdateTimes(storedCategory, category, now));
  await applyChoiceRenames(transaction, choiceRenames);
  if (needsRefresh) {
    await refreshCategoryItems(transaction, category.id, now);
  }
  return photoIds;
}

async function assertNoValues(transaction: Transaction, fields: readonly Field[]): Promise<void> {
  for (const field of fields) {
    if ((await countFieldValues(transaction, field.id)) > 0) {
      throw new AppError('fieldHasValues', { label: field.label });
    }
  }
}
