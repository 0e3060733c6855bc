import {
  buildAmount,
  buildField,
  insertCategory,
  insertItem,
  type ItemOverrides,
  type ValuesByLabel,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { sql } from '../../../db/sql';
import { MAX_SCALED_VALUE } from '../../../domain/decimal';
import { restoreItems } from '../../trash/operations/restoreItems';
import { trashItems } from '../../trash/operations/trashItems';
import { computeTotals } from './computeTotals';
import { loadStatisticsScope } from './statisticsScope';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const DECEMBER = { start: '2026-12-01', end: '2026-12-31' };

async function createPurchases() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [
    buildField('Price', 'amount', { isRepeatable: true }),
    buildField('Shipping', 'amount'),
    buildField('Estimate', 'amount', { options: { isInTotals: false } }),
    buildField('Bought', 'date', { options: { isStatisticsDate: true } }),
  ]);
  return {
    context,
    addItem: (values: ValuesByLabel, overrides?: ItemOverrides) =>
      insertItem(context, category, { Title: 'Coffee', ...values }, overrides),
    getTotals: async (range = JANUARY) => computeTotals(await loadStatisticsScope(context, range)),
  };
}

function listSums(totals: Awaited<ReturnType<typeof computeTotals>>) {
  return totals.map(({ currency, series }) => [currency, series.overallValue]);
}

describe('computeTotals', () => {
  it('lists the default currency first, then the most used', async () => {
    const { addItem, getTotals } = await createPurchases();
    for (const currency of ['EUR', 'JPY', 'JPY', 'USD']) {
      await addItem({ Price: buildAmount(10, currency) });
    }

    expect(listSums(await getTotals())).toEqual([
      ['USD', 1000n],
      ['JPY', 2000n],
      ['EUR', 1000n],
    ]);
  });

  it('adds 0.1 and 0.2 to exactly 0.3', async () => {
    const { addItem, getTotals } = await createPurchases();
    await addItem({ Price: 0.1 });
    await addItem({ Price: 0.2 });

    expect(listSums(await getTotals())).toEqual([['USD', 30n]]);
  });

  it('adds 100,000 of the largest amount without overflow', async () => {
    const { context, addItem, getTotals } = await createPurchases();
    await addItem({});
    // Generating the rows in SQL keeps the test fast.
    await context.database.execute(sql`WITH RECURSIVE counter (id) AS (
        SELECT 1 UNION ALL SELECT id + 1 FROM counter LIMIT 100000)
      INSERT INTO repeat_entry (id, uuid, item_id, day, created_at, updated_at, note)
      SELECT counter.id, counter.id, item.id, '2027-01-05', 0, 0, '' FROM counter, item`);
    await context.database.execute(sql`INSERT INTO repeat_entry_value
        (entry_id, field_id, item_id, day, created_at, value_number, value_currency)
      SELECT entry.id, field.id, item_id, day, 0, ${MAX_SCALED_VALUE}, 'USD'
      FROM repeat_entry AS entry, field WHERE label = 'Price'`);

    expect(listSums(await getTotals())).toEqual([['USD', 99_999_999_999_999_900_000n]]);
  });

  it('dates an item by its statistics date field', async () => {
    const { addItem, getTotals } = await createPurchases();
    await addItem({ Price: 5, Bought: '2026-12-24' });
    await addItem({ Price: 7 });

    expect(listSums(await getTotals(DECEMBER))).toEqual([['USD', 500n]]);
    expect(listSums(await getTotals(JANUARY))).toEqual([['USD', 700n]]);
  });

  it('leaves an earlier period unchanged by a later entry', async () => {
    const { addItem, getTotals } = await createPurchases();
    const entries = [{ day: '2027-01-05', values: { Price: 6 } }];
    await addItem({ Price: 5, Bought: '2026-12-24' }, { entries });

    expect(listSums(await getTotals(DECEMBER))).toEqual([['USD', 500n]]);
  });

  it('skips a field that opts out of totals', async () => {
    const { addItem, getTotals } = await createPurchases();
    await addItem({ Price: 5, Estimate: 900 });

    expect(listSums(await getTotals())).toEqual([['USD', 500n]]);
  });

  it('excludes an item in Trash and its entries', async () => {
    const { addItem, getTotals } = await createPurchases();
    const entries = [{ day: '2027-01-05', values: { Price: 6 } }];
    await addItem({ Price: 5 }, { entries, deletedAt: 1 });

    expect(await getTotals()).toEqual([]);
  });

  it('stops counting an item and its entries when it moves to Trash', async () => {
    const { context, addItem, getTotals } = await createPurchases();
    const entries = [{ day: '2027-01-05', values: { Price: 6 } }];
    const item = await addItem({ Price: 5 }, { entries });

    await trashItems(context, [item.id]);

    expect(await getTotals()).toEqual([]);
  });

  it('counts an item and its entries again when it is restored from Trash', async () => {
    const { context, addItem, getTotals } = await createPurchases();
    const entries = [{ day: '2027-01-05', values: { Price: 6 } }];
    const item = await addItem({ Price: 5 }, { entries, deletedAt: 1 });

    await restoreItems(context, [item.id]);

    expect(listSums(await getTotals())).toEqual([['USD', 1100n]]);
  });

  it('breaks a total down by field, largest first, with items and entries apart', async () => {
    const { addItem, getTotals } = await createPurchases();
    const entries = [6, 7].map(Price => ({ day: '2027-01-05', values: { Price } }));
    await addItem({ Price: 5, Shipping: 20 }, { entries });

    const [total] = await getTotals();

    expect(total.breakdown).toMatchObject([
      {
        field: { label: 'Shipping' },
        sum: 2000n,
        items: { count: 1, sum: 2000n },
        entries: { count: 0, sum: 0n },
      },
      {
        field: { label: 'Price' },
        sum: 1800n,
        items: { count: 1, sum: 500n },
        entries: { count: 2, sum: 1300n },
      },
    ]);
  });
});
