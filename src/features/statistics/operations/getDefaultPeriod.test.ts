import { buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getDefaultPeriod } from './getDefaultPeriod';

async function getPeriodWithItem(values, overrides) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [
    buildField('Price', 'amount', { isRepeatable: true }),
    buildField('Bought', 'date', { options: { isStatisticsDate: true } }),
  ]);
  await insertItem(context, category, { Title: 'Tea', ...values }, overrides);
  return getDefaultPeriod(context, '2027-01-09');
}

it.each([
  ['an item added in June', {}, { createdDay: '2026-06-01' }],
  ['a price dated in June', { Price: 5, Bought: '2026-06-01' }, {}],
  ['an entry in June', {}, { entries: [{ day: '2026-06-01', values: { Price: 5 } }] }],
])('is the last 12 months with %s', async (_description, values, overrides) => {
  expect(await getPeriodWithItem(values, overrides)).toEqual({
    unit: 'custom',
    start: '2026-02-01',
    end: '2027-01-31',
  });
});

it.each([
  ['an item added in December', { createdDay: '2026-12-01' }],
  ['an item added before the last 12 months', { createdDay: '2026-01-31' }],
  ['a trashed item added in June', { createdDay: '2026-06-01', deletedAt: Date.UTC(2027, 0, 8) }],
])('is the current month with only %s', async (_description, overrides) => {
  expect(await getPeriodWithItem({ Price: 5 }, overrides)).toEqual({
    unit: 'month',
    start: '2027-01-01',
    end: '2027-01-31',
  });
});
