import fc from 'fast-check';

import { buildFieldOfEveryType, createItemRecordArbitrary } from '../../../test/arbitraries';
import {
  buildAmount,
  buildField,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { listCategories } from '../categoryRepository';
import { listMatchingTags } from '../tagRepository';
import { listItemDetails, listItemRecords } from './readItems';

it('reads back a category with every field type', async () => {
  const context = await createTestContext();

  const category = await insertCategory(context, 'Everything', buildFieldOfEveryType());

  expect(await listCategories(context.database)).toEqual([category]);
});

it('reads back any item with its entries and change log', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Everything', buildFieldOfEveryType());

  await fc.assert(
    fc.asyncProperty(createItemRecordArbitrary(category), async record => {
      await insertItemRecords(context, [record]);

      expect(await listItemRecords(context.database, [record.id])).toEqual([record]);
    }),
  );
});

it('refuses a value whose type differs from its field', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Books', [buildField('Author', 'text')]);

  const result = insertItem(context, category, { Title: 'Kokoro', Author: buildAmount(5) });

  await expect(result).rejects.toThrow('has no amount field');
});

describe('the current value of a repeatable field', () => {
  it.each([
    ['the own value, if it is dated last', [['2026-05-31', 6]], 5],
    ['the entry, on the same day as the own value', [['2026-06-01', 6]], 6],
    [
      'the latest-dated entry, not the last added',
      [
        ['2026-08-01', 7],
        ['2026-07-01', 6],
      ],
      7,
    ],
    [
      'the last added of two entries on one day',
      [
        ['2026-07-01', 6],
        ['2026-07-01', 7],
      ],
      7,
    ],
    [
      'the latest entry that has a value',
      [
        ['2026-07-01', 6],
        ['2026-08-01', null],
      ],
      6,
    ],
  ])('is %s', async (_, entryPrices, expectedPrice) => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Purchases', [
      buildField('Price', 'amount', { isRepeatable: true }),
      buildField('Bought', 'date', { options: { isStatisticsDate: true } }),
    ]);
    const entries = entryPrices.map(([day, price]) => ({
      day,
      values: price ? { Price: price } : {},
    }));
    const item = await insertItem(
      context,
      category,
      { Title: 'Coffee', Price: 5, Bought: '2026-06-01' },
      { entries },
    );

    const [detail] = await listItemDetails(context.database, [item.id]);

    expect(detail.currentValues[getField(category, 'Price').id]).toEqual(
      buildAmount(expectedPrice),
    );
  });
});

describe('tag suggestions', () => {
  it('list prefix matches first, then the most used', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Gear', [buildField('Tags', 'tags')]);
    await insertItem(context, category, { Title: 'Tent', Tags: ['webcam', 'camping', 'camera'] });
    await insertItem(context, category, { Title: 'Stove', Tags: ['webcam', 'Camping', 'gas'] });

    expect(await listMatchingTags(context.database, 'CAM', 8)).toEqual([
      'camping',
      'camera',
      'webcam',
    ]);
  });

  it('drop a tag that no item has any more', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Gear', [buildField('Tags', 'tags')]);
    const { id } = await insertItem(context, category, { Title: 'Tent', Tags: ['campnig'] });

    await insertItem(context, category, { Title: 'Tent', Tags: ['camping'] }, { id });

    expect(await listMatchingTags(context.database, '', 8)).toEqual(['camping']);
  });
});
