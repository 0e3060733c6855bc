import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../../test/arbitraries';
import {
  buildAmount,
  buildCategory,
  buildField,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listItemDetails } from '../../../db/items/readItems';
import { listItemIds } from '../../../db/lists/itemListRepository';
import { DEFAULT_SORT } from '../../../domain/itemQuery';
import { getListPage } from './getListPage';

const ALL_ITEMS = { kind: 'all' } as const;

async function listPages(context, sort, pageSize) {
  const pages = [];
  let cursor = null;
  do {
    const page = await getListPage(context, { filter: ALL_ITEMS, sort }, { cursor, pageSize });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

async function listPagedItems(context, sort, pageSize = 2) {
  return (await listPages(context, sort, pageSize)).flatMap(page => page.items);
}

async function createContextWithItems(fields, valuesOfItems) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', fields);
  for (const values of valuesOfItems) await insertItem(context, category, values);
  return { context, category };
}

describe('sorting', () => {
  it('orders titles naturally', async () => {
    const { context } = await createContextWithItems([], [{ Title: 'Box 10' }, { Title: 'Box 2' }]);

    const items = await listPagedItems(context, { by: 'title', direction: 'asc' });

    expect(items.map(item => item.title)).toEqual(['Box 2', 'Box 10']);
  });

  it.each([
    ['asc', ['2', '9.5', '10', 'Empty']],
    ['desc', ['10', '9.5', '2', 'Empty']],
  ])('orders numbers by value in direction %s', async (direction, expectedTitles) => {
    const { context, category } = await createContextWithItems(
      [buildField('Size', 'number')],
      [{ Title: 'Empty' }, ...[10, 2, 9.5].map(size => ({ Title: String(size), Size: size }))],
    );

    const items = await listPagedItems(context, {
      by: 'field',
      fieldId: getField(category, 'Size').id,
      direction,
    });

    expect(items.map(item => item.title)).toEqual(expectedTitles);
  });

  it('orders amounts within their currency', async () => {
    const { context, category } = await createContextWithItems(
      [buildField('Price', 'amount')],
      [
        { Title: '$100', Price: buildAmount(100, 'USD') },
        { Title: '€50', Price: buildAmount(50, 'EUR') },
        { Title: '$9', Price: buildAmount(9, 'USD') },
      ],
    );

    const items = await listPagedItems(context, {
      by: 'field',
      fieldId: getField(category, 'Price').id,
      direction: 'asc',
    });

    expect(items.map(item => item.title)).toEqual(['€50', '$9', '$100']);
  });
});

describe('paging', () => {
  const category = buildCategory('Things', buildFieldOfEveryType());
  const sortableFields = category.fields.filter(field => field.type !== 'photo');
  const scenarioArbitraries = {
    records: fc.array(createItemRecordArbitrary(category), { minLength: 1, maxLength: 10 }),
    direction: fc.constantFrom('asc', 'desc'),
    pageSize: fc.integer({ min: 1, max: 4 }),
  };

  async function createContextWithRecords(records) {
    const context = await createTestContext();
    await insertCategory(context, category.name, [], category);
    await insertItemRecords(context, records);
    return context;
  }

  it('returns every item once, in the order of the whole list, with any sort', async () => {
    const sortKeys = [
      ...['title', 'createdAt', 'updatedAt', 'alertDate'].map(by => ({ by })),
      ...sortableFields.map(field => ({ by: 'field', fieldId: field.id })),
    ];
    await fc.assert(
      fc.asyncProperty(fc.record(scenarioArbitraries), async ({ records, direction, pageSize }) => {
        const context = await createContextWithRecords(records);

        for (const sort of sortKeys.map(sortKey => ({ ...sortKey, direction }))) {
          const pagedIds = (await listPagedItems(context, sort, pageSize)).map(item => item.id);

          expect(pagedIds.toSorted()).toEqual(records.map(record => record.id).toSorted());
          expect(pagedIds).toEqual(
            await listItemIds(context.database, { filter: ALL_ITEMS, sort }),
          );
        }
      }),
      { numRuns: 15 },
    );
  });

  it('lists empty values last in both directions, for any field', async () => {
    await fc.assert(
      fc.asyncProperty(fc.record(scenarioArbitraries), async ({ records, direction, pageSize }) => {
        const context = await createContextWithRecords(records);

        for (const { id: fieldId } of sortableFields) {
          const items = await listPagedItems(
            context,
            { by: 'field', fieldId, direction },
            pageSize,
          );

          const details = await listItemDetails(
            context.database,
            items.map(item => item.id),
          );
          const values = details.map(detail => detail.currentValues[fieldId]);
          const isEmptyFlags = values.map(value => value === undefined || value.isOn === false);
          expect(isEmptyFlags).toEqual(isEmptyFlags.toSorted());
        }
      }),
      { numRuns: 15 },
    );
  });

  it('counts the whole list on the first page only', async () => {
    const { context } = await createContextWithItems(
      [],
      [{ Title: 'A' }, { Title: 'B' }, { Title: 'C' }],
    );

    const pages = await listPages(context, DEFAULT_SORT, 2);

    expect(pages.map(page => page.totalCount)).toEqual([3, null]);
  });
});
