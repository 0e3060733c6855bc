import {
  buildAmount,
  buildField,
  insertCategory,
  insertItem,
  type ItemOverrides,
  type ValueInput,
  type ValuesByLabel,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { createId } from '../../../domain/id';
import {
  DEFAULT_TREND_SELECTION,
  type Trend,
  type TrendSelection,
} from '../../../domain/statistics/report';
import { computeTrend } from './computeTrend';
import { loadStatisticsScope } from './statisticsScope';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const weight = buildField('Weight', 'number');
const price = buildField('Price', 'amount', { isRepeatable: true });

async function createPurchases() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [weight, price]);
  return {
    addItem: (values: ValuesByLabel, overrides?: ItemOverrides) =>
      insertItem(context, category, { Title: 'Coffee', ...values }, overrides),
    getTrend: async (selection: Partial<TrendSelection> = {}) =>
      computeTrend(await loadStatisticsScope(context, JANUARY), {
        ...DEFAULT_TREND_SELECTION,
        fieldId: price.id,
        ...selection,
      }),
  };
}

function buildEntry(day: string, Price: ValueInput) {
  return { day, values: { Price } };
}

function listValues(trend: Trend | null) {
  return trend?.values?.series.points.map(point => point.value);
}

describe('computeTrend', () => {
  it('plots the entries by date, without the own value', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem(
      { Price: 4 },
      { entries: [buildEntry('2027-01-08', 7), buildEntry('2027-01-02', 5)] },
    );

    expect(listValues(await getTrend())).toEqual([500n, 700n]);
  });

  it('plots own values when the only entries are in Trash', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({ Price: 4 });
    await addItem({}, { entries: [buildEntry('2027-01-02', 5)], deletedAt: 1 });

    expect(await getTrend()).toMatchObject({ source: 'items', values: { latest: 400n } });
  });

  it('keeps reading entries in a period that has none', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({ Price: 4 }, { entries: [buildEntry('2027-02-02', 5)] });

    expect(await getTrend()).toMatchObject({ source: 'entries', values: null });
  });

  it('plots own values for a field that no entry has', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({ Weight: -2.5 }, { entries: [buildEntry('2027-01-02', 5)] });

    expect(listValues(await getTrend({ fieldId: weight.id }))).toEqual([-2_500_000n]);
  });

  it('plots the average of a day with several values', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({}, { entries: [buildEntry('2027-01-02', 5), buildEntry('2027-01-02', 8)] });

    expect(listValues(await getTrend())).toEqual([650n]);
  });

  it('takes the figures from single values, in the order of entry', async () => {
    const { addItem, getTrend } = await createPurchases();
    const firstDay = [5, 2].map(amount => buildEntry('2027-01-02', amount));
    const lastDay = [9, 4].map(amount => buildEntry('2027-01-08', amount));
    await addItem({}, { entries: [...lastDay, ...firstDay] });

    expect((await getTrend())?.values).toMatchObject({
      latest: 400n,
      min: 200n,
      max: 900n,
      change: -100n,
    });
  });

  it('has no change for a single value', async () => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({ Price: 4 });

    expect((await getTrend())?.values?.change).toBeNull();
  });

  it.each([
    [null, 500n],
    ['EUR', 800n],
    ['JPY', 500n],
  ])('shows one currency when %s is selected', async (currency, expected) => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({ Price: buildAmount(5, 'USD') });
    await addItem({ Price: buildAmount(8, 'EUR') });

    expect(await getTrend({ currency })).toMatchObject({
      currencies: ['USD', 'EUR'],
      values: { latest: expected, min: expected, max: expected },
    });
  });

  it.each([
    ['narrows to the selected item', null, [300n]],
    ['returns to all items when the selected one is in Trash', 1, [500n]],
  ])('%s', async (_, deletedAt, expected) => {
    const { addItem, getTrend } = await createPurchases();
    await addItem({}, { entries: [buildEntry('2027-01-02', 5)] });
    const tea = await addItem(
      { Title: 'Tea' },
      { entries: [buildEntry('2027-01-03', 3)], deletedAt },
    );

    expect(listValues(await getTrend({ itemId: tea.id }))).toEqual(expected);
  });

  it.each([
    ['no field', null],
    ['a deleted field', createId()],
  ])('defaults to the most repeated field when %s is selected', async (_, fieldId) => {
    const { addItem, getTrend } = await createPurchases();
    await addItem(
      { Weight: 250 },
      { entries: [buildEntry('2027-01-02', 5), buildEntry('2027-01-03', 6)] },
    );

    expect((await getTrend({ fieldId }))?.field.label).toBe('Price');
  });

  it('is null without a number or amount field', async () => {
    const context = await createTestContext();
    await insertCategory(context, 'Notes');
    const scope = await loadStatisticsScope(context, JANUARY);

    expect(await computeTrend(scope, DEFAULT_TREND_SELECTION)).toBeNull();
  });
});
