import { listCategories } from '../../../db/categoryRepository';
import { createBlankCategory } from '../../../domain/categoryEdit';
import type { CsvTable } from '../../../domain/csv/file/parseTable';
import { type CheckedPlan, checkPlan } from '../../../domain/csv/plan/checkPlan';
import { createPlan } from '../../../domain/csv/plan/importPlan';
import {
  findMatchingCategory,
  suggestCategoryIcon,
} from '../../../domain/csv/plan/suggestCategory';
import type { TaskOptions } from '../../../domain/progress';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';

export interface PlanRequest {
  fileName: string;
  table: CsvTable;
  /** Null creates a category. If it is absent, a matching category is preferred to a new one. */
  categoryId?: string | null;
  task?: TaskOptions;
}

/** Suggests where each column goes, and validates every cell. It writes nothing. */
export async function planImport(
  context: OperationContext,
  { fileName, table, categoryId, task }: PlanRequest,
): Promise<CheckedPlan> {
  const now = context.services.clock.now();
  const { defaultCurrency } = await getSettings(context);
  const categories = await listCategories(context.database);
  const category =
    categoryId === undefined
      ? findMatchingCategory(fileName, table.columns, categories)
      : categories.find(({ id }) => id === categoryId);
  const blankCategory = createBlankCategory('', categories, now);
  const icon = suggestCategoryIcon(table.columns) ?? blankCategory.icon;
  const target = {
    baseCategory: category ?? { ...blankCategory, icon },
    isNewCategory: category === undefined,
  };
  return checkPlan(createPlan(table, target, { defaultCurrency, now }), [], task);
}
