import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../test/arbitraries';
import { buildCategory, buildField, insertItemRecords } from '../../../test/builders';
import { createFiltersArbitrary } from '../../../test/conditions/conditionArbitraries';
import { evaluateFilter } from '../../../test/conditions/evaluateFilter';
import { createTestContext } from '../../../test/createTestContext';
import { getCategoryById } from '../../domain/category';
import { writeCategory } from '../categoryRepository';
import { refreshCategoryItems } from '../items/writeItems';
import { listItemIds } from './itemListRepository';

const DATASET_COUNT = 10;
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

it('selects the same items as the in-memory evaluation of the conditions', async () => {
  const property = fc.asyncProperty(
    datasetArbitrary,
    async ({ records, editedCategory, filters }) => {
      const database = await createDatabase(records, editedCategory);
      const categories = [CATEGORIES[0], CATEGORIES[1], editedCategory];

      const mismatchedFilters = [];
      for (const filter of filters) {
        const itemIds = await listItemIds(database, {
          filter,
          sort: { by: 'title', direction: 'asc' },
        });
        const expectedIds = records
          .filter(record =>
            evaluateFilter(filter, getCategoryById(categories, record.categoryId), record),
          )
          .map(record => record.id);
        if (itemIds.sort().join() !== expectedIds.sort().join()) mismatchedFilters.push(filter);
      }

      expect(mismatchedFilters).toEqual([]);
    },
  );

  // Shrinking a dataset is slow, and the failed assertion already shows the filters.
  await fc.assert(property, { numRuns: DATASET_COUNT, endOnFailure: true });
});
