import { writeCustomStatistic } from '../src/db/customStatisticRepository';
import { getItemPage } from '../src/db/lists/itemListRepository';
import { writeTab } from '../src/db/tabRepository';
import type { Category } from '../src/domain/category';
import {
  applyFieldEdit,
  type CategoryEdit,
  createCategoryEdit,
  removeField,
} from '../src/domain/categoryEdit';
import type { ChoiceRename } from '../src/domain/choices';
import type { Field } from '../src/domain/field';
import { createFieldEdit, renameChoice } from '../src/domain/fieldEdit';
import { createId } from '../src/domain/id';
import { DEFAULT_SORT, type ItemQuery } from '../src/domain/itemQuery';
import { getTabFilter } from '../src/domain/savedTab';
import type { OperationContext } from '../src/features/operationContext';
import { buildValue, getField, type ValueInput } from './builders';

export function buildFieldUpdate(
  category: Category,
  label: string,
  overrides: object,
): CategoryEdit {
  const field = { ...getField(category, label), ...overrides } as Field;
  return applyFieldEdit(createCategoryEdit(category), createFieldEdit(field));
}

export function buildFieldDeletion(category: Category, label: string): CategoryEdit {
  return removeField(createCategoryEdit(category), getField(category, label).id);
}

/** Applies `renames` one after another, as a user does in the editor. */
export function buildChoiceRenames(
  category: Category,
  label: string,
  ...renames: ChoiceRename[]
): CategoryEdit {
  const fieldEdit = renames.reduce(renameChoice, createFieldEdit(getField(category, label)));
  return applyFieldEdit(createCategoryEdit(category), fieldEdit);
}

/** Inserts the tab "<label> tab", which matches `value`, and the statistic "<label> statistic". */
export function insertDependents(
  { database }: OperationContext,
  category: Category,
  label: string,
  value: ValueInput,
): Promise<void> {
  const field = getField(category, label);
  const reference = { categoryId: category.id, fieldId: field.id };
  return database.runTransaction(async transaction => {
    await writeTab(transaction, {
      id: createId(),
      name: `${label} tab`,
      matchMode: 'all',
      conditions: [
        {
          ...reference,
          fieldType: field.type,
          operator: 'equals',
          value: buildValue(field, value),
        },
      ],
      sort: DEFAULT_SORT,
      updatedAt: 0,
    });
    await writeCustomStatistic(transaction, {
      ...reference,
      id: createId(),
      name: `${label} statistic`,
      aggregation: 'count',
      grouping: 'month',
      chart: 'bar',
      updatedAt: 0,
    });
  });
}

export async function listTitles(
  { database }: OperationContext,
  { filter = { kind: 'all' }, sort = DEFAULT_SORT }: Partial<ItemQuery>,
): Promise<string[]> {
  const page = await getItemPage(database, { filter, sort }, null, 100);
  return page.items.map(item => item.title);
}

export function searchTitles(context: OperationContext, value: string): Promise<string[]> {
  const conditions = [{ operator: 'anyTextContains', categoryId: null, value } as const];
  return listTitles(context, {
    filter: getTabFilter({ matchMode: 'all', conditions }, '2027-01-09'),
  });
}
