import { buildAmount, buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getItemTrend } from './getItemTrend';

const price = buildField('Price', 'amount', { isRepeatable: true });
const weight = buildField('Weight', 'number', { isRepeatable: true, options: { unit: 'g' } });

async function createFixture(entries) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [price, weight]);
  const item = await insertItem(context, category, { Title: 'Coffee', Price: 1 }, { entries });
  return { ...context, readTrend: field => getItemTrend(context, { itemId: item.id, field }) };
}

it('plots the entries that have the field, oldest first', async () => {
  const { readTrend } = await createFixture([
    { day: '2027-01-08', values: { Weight: -2.5 } },
    { day: '2027-01-05', values: { Price: 6 } },
    { day: '2020-01-02', values: { Weight: 250 } },
  ]);

  expect(await readTrend(weight)).toMatchObject([
    {
      measure: { kind: 'number', unit: 'g' },
      points: [
        { bucket: { start: '2020-01-02' }, value: 250_000_000n },
        { bucket: { start: '2027-01-08' }, value: -2_500_000n },
      ],
    },
  ]);
});

it('returns one series per currency, the most recently used first', async () => {
  const { readTrend } = await createFixture([
    { day: '2027-01-02', values: { Price: 5 } },
    { day: '2027-01-05', values: { Price: buildAmount(9, 'EUR') } },
  ]);

  expect(await readTrend(price)).toMatchObject([
    { measure: { currency: 'EUR' }, points: [{ value: 900n }] },
    { measure: { currency: 'USD' }, points: [{ value: 500n }] },
  ]);
});

it('does not plot the initial value', async () => {
  const { readTrend } = await createFixture([]);

  expect(await readTrend(price)).toEqual([]);
});

it('reads the points in order from a covering index', async () => {
  const { database, readTrend } = await createFixture([]);
  const execute = jest.spyOn(database, 'execute');

  await readTrend(price);

  const [[{ text, parameters }]] = execute.mock.calls;
  const plan = JSON.stringify(
    await database.execute({ text: `EXPLAIN QUERY PLAN ${text}`, parameters }),
  );
  expect(plan).toContain('COVERING INDEX repeat_entry_value_by_item');
  expect(plan).not.toContain('TEMP B-TREE');
});
