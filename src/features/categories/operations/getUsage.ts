import { countItemsByCategory } from '../../../db/categoryRepository';
import { listCustomStatistics } from '../../../db/customStatisticRepository';
import { countFieldChanges, countFieldValues } from '../../../db/fieldRepository';
import { listCategoryItemIds } from '../../../db/items/readItems';
import { listTabs } from '../../../db/tabRepository';
import { usesField } from '../../../domain/tabReferences';
import type { OperationContext } from '../../operationContext';

/** The tabs and custom statistics that refer to a field or category. */
export interface Dependents {
  tabNames: string[];
  statisticNames: string[];
}

export interface FieldUsage extends Dependents {
  /** Includes entries and trashed items. Each photo is one value. */
  valueCount: number;
  changeCount: number;
}

export interface CategoryUsage extends Dependents {
  /** Includes trashed items. */
  itemIds: string[];
  activeItemCount: number;
  trashedItemCount: number;
}

/** A field that is not stored yet has no usage. */
export async function getFieldUsage(
  { database }: OperationContext,
  fieldId: string,
): Promise<FieldUsage> {
  const tabs = await listTabs(database);
  const statistics = await listCustomStatistics(database);
  return {
    valueCount: await countFieldValues(database, fieldId),
    changeCount: await countFieldChanges(database, fieldId),
    tabNames: tabs.filter(tab => usesField(tab, fieldId)).map(getName),
    statisticNames: statistics.filter(statistic => statistic.fieldId === fieldId).map(getName),
  };
}

export async function getCategoryUsage(
  { database }: OperationContext,
  categoryId: string,
): Promise<CategoryUsage> {
  const tabs = await listTabs(database);
  const statistics = await listCustomStatistics(database);
  const itemIds = await listCategoryItemIds(database, categoryId);
  const activeItemCount = (await countItemsByCategory(database))[categoryId] ?? 0;
  const usesCategory = (reference: { categoryId: string | null }) =>
    reference.categoryId === categoryId;
  return {
    itemIds,
    activeItemCount,
    trashedItemCount: itemIds.length - activeItemCount,
    tabNames: tabs.filter(tab => tab.conditions.some(usesCategory)).map(getName),
    statisticNames: statistics.filter(usesCategory).map(getName),
  };
}

function getName({ name }: { name: string }): string {
  return name;
}
