import { listCategories, writeCategory } from '../../../db/categoryRepository';
import type { Transaction } from '../../../db/database';
import { ITEM_BATCH_SIZE, writeItems } from '../../../db/items/writeItems';
import { type Category, getCategoryById } from '../../../domain/category';
import { createCategoryEdit } from '../../../domain/categoryEdit';
import { splitIntoBatches } from '../../../domain/collections';
import { buildTargetCategory } from '../../../domain/csv/plan/buildTargetCategory';
import { type CheckedPlan, readRowValues } from '../../../domain/csv/plan/checkPlan';
import { canImport } from '../../../domain/csv/plan/problems';
import { AppError } from '../../../domain/errors';
import { createItem, type Item } from '../../../domain/item';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { cleanText } from '../../../domain/text';
import { assertValidCategory } from '../../../domain/validateCategory';
import { assertValidItemValues } from '../../../domain/validateValue';
import { updateCategory } from '../../categories/operations/saveCategory';
import type { OperationContext } from '../../operationContext';

export interface ImportOptions {
  /** Used only for a new category. */
  categoryName: string;
  skipsProblemRows: boolean;
}

interface ImportRequest extends ImportOptions {
  plan: CheckedPlan;
  task?: TaskOptions;
}

export interface ImportResult {
  category: Category;
  itemCount: number;
  skippedRowNumbers: number[];
  hasAlertDates: boolean;
}

async function writeTargetCategory(
  transaction: Transaction,
  { plan, categoryName }: ImportRequest,
  now: number,
): Promise<Category> {
  const categories = await listCategories(transaction);
  // The stored category is read again, so that a field added since the review is kept.
  const baseCategory = plan.isNewCategory
    ? { ...plan.baseCategory, name: cleanText(categoryName) }
    : getCategoryById(categories, plan.baseCategory.id);
  const category = buildTargetCategory({ ...plan, baseCategory });
  assertValidCategory(category, categories);

  if (plan.isNewCategory) {
    await writeCategory(transaction, category);
  } else {
    await updateCategory(transaction, baseCategory, createCategoryEdit(category), now);
  }
  return category;
}

function hasAlertDate({ values }: Item): boolean {
  return Object.values(values).some(value => value.type === 'alertDate');
}

/** Adds one item for each row, all in one transaction. */
export async function importCsv(
  { database, services }: OperationContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { plan, skipsProblemRows, task = {} } = request;
  if (!canImport(plan, skipsProblemRows)) {
    throw new AppError('csvHasProblems');
  }
  const now = services.clock.now();
  const { rowNumbers } = plan.table;
  const skippedIndexes = new Set(plan.problemRowIndexes);
  const skippedRowNumbers = rowNumbers.filter((_, rowIndex) => skippedIndexes.has(rowIndex));
  // Lists show the last inserted item first, so inserting in reverse keeps the file's order.
  const rowIndexes = [...rowNumbers.keys()].filter(index => !skippedIndexes.has(index)).reverse();

  return database.runTransaction(async transaction => {
    const category = await writeTargetCategory(transaction, request, now);
    let itemCount = 0;
    let hasAlertDates = false;
    for (const batch of splitIntoBatches(rowIndexes, ITEM_BATCH_SIZE)) {
      const items = batch.map(index => createItem(category.id, readRowValues(plan, index), now));
      items.forEach(item => assertValidItemValues(category, item.values));
      await writeItems(transaction, items, now);
      itemCount += items.length;
      hasAlertDates ||= items.some(hasAlertDate);
      await reportProgress(task, { completedCount: itemCount, totalCount: rowIndexes.length });
    }
    return { category, itemCount, skippedRowNumbers, hasAlertDates };
  });
}
