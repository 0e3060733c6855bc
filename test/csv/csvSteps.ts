import { Buffer } from 'node:buffer';

import { listItems } from '../../src/db/items/readItems';
import { listItemIds } from '../../src/db/lists/itemListRepository';
import type { Category } from '../../src/domain/category';
import { createBlankCategory } from '../../src/domain/categoryEdit';
import { type CsvFormat, parseTable } from '../../src/domain/csv/file/parseTable';
import { type CheckedPlan, checkPlan } from '../../src/domain/csv/plan/checkPlan';
import { createPlan } from '../../src/domain/csv/plan/importPlan';
import { DEFAULT_SORT, getCategoryFilter } from '../../src/domain/itemQuery';
import { type CsvScope, exportCsv } from '../../src/features/csv/operations/exportCsv';
import { importCsv } from '../../src/features/csv/operations/importCsv';
import type { createTestContext } from '../createTestContext';

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

export function parseText(text: string, format: Partial<CsvFormat> = {}) {
  return parseTable(
    Buffer.from(text),
    { encoding: 'UTF-8', ...format },
    letter => `Column ${letter}`,
  );
}

/** Plans an import into `category`, or into a new category. The default currency is USD. */
export function planText(text: string, category?: Category): Promise<CheckedPlan> {
  const target = {
    baseCategory: category ?? createBlankCategory('', [], 0),
    isNewCategory: !category,
  };
  return checkPlan(createPlan(parseText(text), target, { defaultCurrency: 'USD', now: 0 }));
}

/** Returns a file with a title column and one more column that holds `cells`. */
export function buildColumnText(header: string, cells: readonly string[]): string {
  return [`Title\t${header}`, ...cells.map((cell, index) => `Item ${index}\t${cell}`)].join('\n');
}

export function importPlan(
  context: TestContext,
  plan: CheckedPlan,
  options: Partial<Parameters<typeof importCsv>[1]> = {},
) {
  return importCsv(context, {
    plan,
    categoryName: 'Imported',
    skipsProblemRows: false,
    ...options,
  });
}

/** The text includes the byte order mark. */
export async function exportText(context: TestContext, scope: CsvScope): Promise<string> {
  const { file } = await exportCsv(context, { scope });
  return Buffer.from(context.services.fileSystem.readFile(file.path)).toString();
}

/** Returns each item's values by field label, in the order of the category's list. */
export async function listStoredValues({ database }: TestContext, category: Category) {
  const query = { filter: getCategoryFilter(category.id, '2027-01-09'), sort: DEFAULT_SORT };
  const items = await listItems(database, await listItemIds(database, query));
  return items.map(({ values }) =>
    Object.fromEntries(category.fields.map(({ id, label }) => [label, values[id]])),
  );
}
