import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../test/arbitraries';
import { buildCategory, buildField, insertItemRecords } from '../../../test/builders';
import { createFiltersArbitrary } from '../../../test/conditions/conditionArbitraries';
import { evaluateFilter } from '../../../test/conditions/evaluateFilter';
import { createTestContext } from '../../../test/createTestContext';
import { getCategoryById } from '../../domain/category';
import { writeCategory } from '../categoryRepository';
import { refreshCategoryItems } from '../items/writeItems';
import { getItemPage, listItemIds } from './itemListRepository';

const FILTERS_PER_DATASET = 100;

const CATEGORIES = [
  buildCategory('Repeatable', buildFieldOfEveryType()),
  buildCategory('Dated', [
    ...buildFieldOfEveryType(),
    buildField('Purchased', 'date', { options: { isStatisticsDate: true } }),
  ]),
  buildCategory('Edited', buildFieldOfEveryType()),
];
const EDITED_CATEGORY = CATEGORIES[2];

const recordArbitrary = fc
  .tuple(
    fc.oneof(...CATEGORIES.map(createItemRecordArbitrary)),
    fc.constantFrom(null, null, null, 1),
  )
  .map(([record, deletedAt]) => ({ ...record, deletedAt }));

/** EDITED_CATEGORY after it has lost some fields, and possibly its entries' effect. */
const editedCategoryArbitrary = fc
  .tuple(fc.subarray(EDITED_CATEGORY.fields.slice(1), { minLength: 8 }), fc.boolean())
  .map(([fields, isRepeatable]) => ({
    ...EDITED_CATEGORY,
    isRepeatable,
    fields: [EDITED_CATEGORY.fields[0], ...fields],
  }));

const datasetArbitrary = fc
  .array(recordArbitrary, { minLength: 12, maxLength: 18 })
  .chain(records =>
    fc.record({
      records: fc.constant(records),
      editedCategory: editedCategoryArbitrary,
      filters: createFiltersArbitrary(CATEGORIES, records, FILTERS_PER_DATASET),
    }),
  );

async function createDatabase(records, editedCategory) {
  const context = await createTestContext();
  const { database } = context;
  for (const category of CATEGORIES) {
    await database.runTransaction(transaction => writeCategory(transaction, category));
  }
  await insertItemRecords(context, records);
  await database.runTransaction(async transaction => {
    await writeCategory(transaction, editedCategory);
    await refreshCategoryItems(transaction, editedCategory.id, 0);
  });
  return database;
}

/** A page this small is read in index order for some filters, and sorted for others. */
const PAGE_SIZE = 2;

async function readAllPages(database, query) {
  const firstPage = await getItemPage(database, query, null, PAGE_SIZE);
  const pages = [firstPage];
  while (pages.at(-1).nextCursor) {
    pages.push(await getItemPage(database, query, pages.at(-1).nextCursor, PAGE_SIZE));
  }
  const itemIds = pages.flatMap(page => page.items.map(item => item.id));
  return { itemIds, totalCount: firstPage.totalCount };
}

/** Asserts `isCorrect` for each filter of each dataset. */
function assertEveryFilter(datasetCount, isCorrect) {
  const property = fc.asyncProperty(datasetArbitrary, async dataset => {
    const database = await createDatabase(dataset.records, dataset.editedCategory);

    const mismatchedFilters = [];
    for (const filter of dataset.filters) {
      const query = { filter, sort: { by: 'title', direction: 'asc' } };
      if (!(await isCorrect(database, query, dataset))) mismatchedFilters.push(filter);
    }

    expect(mismatchedFilters).toEqual([]);
  });
  // Shrinking a dataset is slow, and the failed assertion already shows the filters.
  return fc.assert(property, { numRuns: datasetCount, endOnFailure: true });
}

it('selects the same items as the in-memory evaluation of the conditions', () =>
  assertEveryFilter(10, async (database, query, { records, editedCategory }) => {
    const categories = [CATEGORIES[0], CATEGORIES[1], editedCategory];
    const expectedIds = records
      .filter(record =>
        evaluateFilter(query.filter, getCategoryById(categories, record.categoryId), record),
      )
      .map(record => record.id);

    const itemIds = await listItemIds(database, query);

    return isDeepStrictEqual(itemIds.sort(), expectedIds.sort());
  }));

it('pages through and counts the items that it selects', () =>
  assertEveryFilter(3, async (database, query) => {
    const itemIds = await listItemIds(database, query);

    const pages = await readAllPages(database, query);

    return isDeepStrictEqual(pages, { itemIds, totalCount: itemIds.length });
  }));
