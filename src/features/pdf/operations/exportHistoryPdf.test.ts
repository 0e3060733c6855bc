import {
  buildAmount,
  buildField,
  buildItemRecord,
  buildValues,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getPdfSource, getPdfText } from '../../../../test/pdf/renderedPdf';
import { listValueChanges } from '../../../domain/changeLog';
import { createId } from '../../../domain/id';
import { exportHistoryPdf } from './exportHistoryPdf';

const RISING_PRICES = [
  { day: '2027-01-02', values: { Price: 5 } },
  { day: '2027-01-05', values: { Price: 6 } },
  { day: '2027-01-08', values: { Price: 7.5 } },
];

let context;
let category;

beforeEach(async () => {
  context = await createTestContext();
  category = await insertCategory(context, 'Food', [
    buildField('Price', 'amount', { isRepeatable: true }),
    ...['Weight', 'Bags', 'Rating'].map(label =>
      buildField(label, 'number', { isRepeatable: true }),
    ),
    buildField('Store', 'text', { isRepeatable: true }),
  ]);
});

async function exportCoffeeHistory(entries, values = {}) {
  const item = await insertItem(context, category, { Title: 'Coffee', ...values }, { entries });
  return exportHistoryPdf(context, item.id);
}

it('lists entries newest first, with their differences', async () => {
  await exportCoffeeHistory(RISING_PRICES);

  expect(getPdfText(context)).toContain(
    'Date Price Jan 8, 2027 $7.50 ↑ $1.50 Jan 5, 2027 $6.00 ↑ $1.00 Jan 2, 2027 $5.00',
  );
});

it('plots one dot per entry', async () => {
  await exportCoffeeHistory(RISING_PRICES);

  expect(getPdfSource(context).match(/<circle/g)).toHaveLength(3);
});

it('summarizes each currency separately', async () => {
  await exportCoffeeHistory([
    { day: '2026-12-01', values: { Price: buildAmount(980, 'JPY') } },
    { day: '2026-12-02', values: { Price: buildAmount(900, 'JPY') } },
    ...RISING_PRICES,
  ]);

  const text = getPdfText(context);
  expect(text).toContain(
    'US Dollar · Jan 2 – Jan 8, 2027 Latest $7.50 Minimum $5.00 Maximum $7.50 Change +$2.50',
  );
  expect(text).toContain(
    'Japanese Yen · Dec 1 – Dec 2, 2026 Latest ¥900 Minimum ¥900 Maximum ¥980 Change -¥80',
  );
});

it('prints the note, and the values that have no column, as details', async () => {
  const values = { Price: 5, Weight: 250, Bags: 2, Rating: 4, Store: 'Market' };

  await exportCoffeeHistory([{ day: '2027-01-02', values, note: 'On sale' }]);

  expect(getPdfText(context)).toContain('$5.00 250 2 Rating: 4 Store: Market On sale');
});

it('lets only an entry with long details continue on the next page', async () => {
  await exportCoffeeHistory([
    { day: '2027-01-02', values: {}, note: 'a'.repeat(1000) },
    { day: '2027-01-05', values: {}, note: 'a'.repeat(1001) },
  ]);

  expect(getPdfSource(context).match(/<tbody.*>/g)).toEqual([
    '<tbody class="long">',
    '<tbody class="">',
  ]);
});

it('prints the initial values after the entries', async () => {
  await exportCoffeeHistory(RISING_PRICES, { Price: 4 });

  expect(getPdfText(context)).toContain('Jan 2, 2027 $5.00 Initial values Price $4.00');
});

it('prints a change with its old and new value', async () => {
  const record = buildItemRecord(category, { Title: 'Cofee' });
  const values = buildValues(category, { Title: 'Coffee' });
  const changes = listValueChanges(record, values, Date.parse('2027-01-05T09:30Z'));
  await insertItemRecords(context, [{ ...record, values, changes }]);

  await exportHistoryPdf(context, record.id);

  expect(getPdfText(context)).toContain('Title Jan 5, 2027, 9:30 AM Cofee Coffee');
});

it('says that an item has no history', async () => {
  await exportCoffeeHistory([]);

  expect(getPdfText(context)).toContain('Entries No entries yet Changes No changes yet');
});

it('names the file after the item', async () => {
  const file = await exportCoffeeHistory([]);

  expect(file.path).toMatch(/\/History - Coffee\.pdf$/);
});

it('rejects an item that no longer exists', async () => {
  await expect(exportHistoryPdf(context, createId())).rejects.toMatchObject({
    code: 'itemNotFound',
  });
});
