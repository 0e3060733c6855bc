import {
  buildAmount,
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  type ValuesByLabel,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { writeItems } from '../../../db/items/writeItems';
import type { Aggregation, Grouping } from '../../../domain/customStatistic';
import type { ComputedStatistic } from '../../../domain/statistics/report';
import { computeCustomStatistic } from './computeCustomStatistic';
import { loadStatisticsScope } from './statisticsScope';

const FIRST_TWO_MONTHS = { start: '2027-01-01', end: '2027-02-28' };

async function computeSeriesList(
  items: ValuesByLabel[],
  fieldLabel: string,
  aggregation: Aggregation,
  grouping: Grouping,
) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [
    buildField('Price', 'amount'),
    buildField('Duty', 'amount', { options: { currency: 'JPY' } }),
    buildField('Tags', 'tags'),
    buildField('Labels', 'tags'),
    buildField('Gift', 'switch'),
  ]);
  for (const values of items) {
    await insertItem(context, category, { Title: 'Coffee', ...values });
  }
  const result = await computeCustomStatistic(
    await loadStatisticsScope(context, FIRST_TWO_MONTHS),
    {
      categoryId: category.id,
      fieldId: getField(category, fieldLabel).id,
      aggregation,
      grouping,
    },
  );
  return (result as ComputedStatistic).seriesList;
}

describe('computeCustomStatistic', () => {
  it.each([
    ['sum', [1200n, 0n]],
    ['count', [2n, 0n]],
    ['average', [600n, null]],
    ['min', [500n, null]],
    ['max', [700n, null]],
  ] as const)(
    'gives the %s of a month with values and of an empty one',
    async (aggregation, expected) => {
      const [series] = await computeSeriesList(
        [{ Price: 5 }, { Price: 7 }],
        'Price',
        aggregation,
        'month',
      );

      expect(series.points.map(point => point.value)).toEqual(expected);
    },
  );

  it('gives one series per currency', async () => {
    const items = [{ Price: buildAmount(20, 'EUR') }, { Price: buildAmount(10, 'USD') }];

    expect(await computeSeriesList(items, 'Price', 'sum', 'month')).toMatchObject([
      { measure: { currency: 'USD' }, overallValue: 1000n },
      { measure: { currency: 'EUR' }, overallValue: 2000n },
    ]);
  });

  it('gives a sum of 0 in the currency of a field without values', async () => {
    expect(await computeSeriesList([], 'Duty', 'sum', 'month')).toMatchObject([
      { measure: { currency: 'JPY' }, overallValue: 0n },
    ]);
  });

  it('counts only the switches that are on', async () => {
    const [series] = await computeSeriesList(
      [{ Gift: true }, { Gift: false }, {}],
      'Gift',
      'count',
      'year',
    );

    expect(series.overallValue).toBe(1n);
  });

  it('orders tags by value, with untagged items as their own group', async () => {
    const items = [
      { Price: 5, Tags: ['beans', 'gift'] },
      { Price: 4, Tags: ['Gift'] },
      { Price: 6 },
    ];

    const [series] = await computeSeriesList(items, 'Price', 'sum', 'tag');

    expect(series.points).toMatchObject([
      { bucket: { tag: 'gift' }, value: 900n },
      { bucket: { tag: null }, value: 600n },
      { bucket: { tag: 'beans' }, value: 500n },
    ]);
  });

  it('counts earlier entries under the tags that their item has now', async () => {
    const context = await createTestContext();
    const price = buildField('Price', 'amount', { isRepeatable: true });
    const category = await insertCategory(context, 'Coffee', [price, buildField('Tags', 'tags')]);
    const entries = [{ day: '2027-01-05', values: { Price: 6 } }];
    const item = await insertItem(
      context,
      category,
      { Title: 'Guji', Tags: ['gift'] },
      { entries },
    );
    const values = buildValues(category, { Title: 'Guji', Tags: ['beans'] });
    await context.database.runTransaction(transaction =>
      writeItems(transaction, [{ ...item, values }], 0),
    );

    const result = await computeCustomStatistic(
      await loadStatisticsScope(context, FIRST_TWO_MONTHS),
      { categoryId: category.id, fieldId: price.id, aggregation: 'sum', grouping: 'tag' },
    );

    expect(result.seriesList[0].points).toMatchObject([{ bucket: { tag: 'beans' }, value: 600n }]);
  });

  it('counts an item once under a tag that two of its fields have', async () => {
    const items = [{ Price: 5, Tags: ['gift'], Labels: ['gift'] }];

    const [series] = await computeSeriesList(items, 'Price', 'sum', 'tag');

    expect(series.points).toMatchObject([{ bucket: { tag: 'gift' }, value: 500n }]);
  });

  it('counts an item with two tags once in the overall value', async () => {
    const [series] = await computeSeriesList(
      [{ Price: 5, Tags: ['beans', 'gift'] }],
      'Price',
      'sum',
      'tag',
    );

    expect(series.overallValue).toBe(500n);
  });
});
