import { writeCategory } from '../../src/db/categoryRepository';
import { writeCustomStatistic } from '../../src/db/customStatisticRepository';
import { writeTab } from '../../src/db/tabRepository';
import type { Category } from '../../src/domain/category';
import type { Condition } from '../../src/domain/condition';
import type { CustomStatistic } from '../../src/domain/customStatistic';
import type { Field } from '../../src/domain/field';
import type { FieldValues } from '../../src/domain/fieldValue';
import { createId } from '../../src/domain/id';
import { DEFAULT_SORT } from '../../src/domain/itemQuery';
import type { SavedTab } from '../../src/domain/savedTab';
import type { OperationContext } from '../../src/features/operationContext';

/** Later than every time that the builders and the test clock produce. */
export const LATER = Date.parse('2027-02-01T00:00:00Z');
export const LATEST = Date.parse('2027-03-01T00:00:00Z');

export function changeField(category: Category, label: string, changes: object): Category {
  const fields = category.fields.map(field =>
    field.label === label ? ({ ...field, updatedAt: LATER, ...changes } as Field) : field,
  );
  return { ...category, fields };
}

export function addFields(category: Category, ...fields: Field[]): Category {
  return { ...category, fields: [...category.fields, ...fields], updatedAt: LATER };
}

export function removeField(category: Category, label: string): Category {
  const fields = category.fields.filter(field => field.label !== label);
  return { ...category, fields, updatedAt: LATER };
}

export function getValuesByLabel(category: Category, values: FieldValues) {
  return Object.fromEntries(
    category.fields.filter(({ id }) => values[id]).map(({ id, label }) => [label, values[id]]),
  );
}

export function storeCategory({ database }: OperationContext, category: Category): Promise<void> {
  return database.runTransaction(transaction => writeCategory(transaction, category));
}

export async function storeTab(
  { database }: OperationContext,
  attributes: Partial<SavedTab> & { name: string; conditions: Condition[] },
): Promise<SavedTab> {
  const tab: SavedTab = {
    id: createId(),
    matchMode: 'all',
    sort: DEFAULT_SORT,
    updatedAt: 0,
    ...attributes,
  };
  await database.runTransaction(transaction => writeTab(transaction, tab));
  return tab;
}

export async function storeStatistic(
  { database }: OperationContext,
  attributes: Partial<CustomStatistic> & Pick<CustomStatistic, 'name' | 'categoryId' | 'fieldId'>,
): Promise<CustomStatistic> {
  const statistic: CustomStatistic = {
    id: createId(),
    aggregation: 'sum',
    grouping: 'month',
    chart: 'bar',
    updatedAt: 0,
    ...attributes,
  };
  await database.runTransaction(transaction => writeCustomStatistic(transaction, statistic));
  return statistic;
}
