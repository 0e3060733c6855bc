import {
  buildField,
  buildValues,
  insertCategory,
  insertItem,
  type ValuesByLabel,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { buildCondition } from '../../../../test/tabBuilders';
import { listItemRecords } from '../../../db/items/readItems';
import { getItemPage, listItemIds } from '../../../db/lists/itemListRepository';
import { createId } from '../../../domain/id';
import { DEFAULT_SORT } from '../../../domain/itemQuery';
import { saveEntry, type SaveEntryInput } from './saveEntry';

const CREATED_AT = Date.parse('2027-01-01T12:00:00Z');
const NOW = Date.parse('2027-01-09T12:00:00Z');
const ALL_ITEMS = { kind: 'all' } as const;

const price = buildField('Price', 'amount', {
  isRepeatable: true,
  isRequired: true,
  isShownOnCard: true,
});
const shop = buildField('Shop', 'text', { isRepeatable: true });
const expiry = buildField('Expiry', 'alertDate');

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [price, shop, expiry]);
  const item = await insertItem(
    context,
    category,
    { Title: 'Coffee', Price: 4, Expiry: '2027-02-01' },
    { createdAt: CREATED_AT, entries: [{ day: '2027-01-05', values: { Price: 5 } }] },
  );

  return {
    ...context,
    category,
    item,
    alertDateEdit: {
      baseValues: buildValues(category, { Expiry: '2027-02-01' }),
      values: buildValues(category, { Expiry: '2027-06-01' }),
    },
    saveValues: (values: ValuesByLabel, overrides: Partial<SaveEntryInput> = {}) =>
      saveEntry(context, {
        itemId: item.id,
        day: '2027-01-08',
        values: buildValues(category, values),
        note: '',
        ...overrides,
      }),
    readRecord: async () => (await listItemRecords(context.database, [item.id]))[0],
  };
}

it('adds an entry', async () => {
  const { saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 6 }, { note: 'New harvest' });

  expect((await readRecord()).entries).toMatchObject([
    { day: '2027-01-05' },
    { day: '2027-01-08', values: { [price.id]: { scaled: 600 } }, note: 'New harvest' },
  ]);
});

it('edits an entry and keeps its creation time', async () => {
  const { item, saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 6 }, { entryId: item.entries[0].id });

  expect((await readRecord()).entries).toMatchObject([
    {
      day: '2027-01-08',
      values: { [price.id]: { scaled: 600 } },
      createdAt: CREATED_AT,
      updatedAt: NOW,
    },
  ]);
});

it('logs the changed value of an edited entry', async () => {
  const { item, saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 6 }, { entryId: item.entries[0].id, day: '2027-01-05' });

  expect((await readRecord()).changes).toMatchObject([
    {
      entry: { id: item.entries[0].id, day: '2027-01-05' },
      fieldId: price.id,
      oldValue: { scaled: 500 },
      newValue: { scaled: 600 },
      changedAt: NOW,
    },
  ]);
});

it('logs the changed date and note of an edited entry', async () => {
  const { item, saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 5 }, { entryId: item.entries[0].id, note: 'On sale' });

  expect((await readRecord()).changes).toMatchObject([
    { fieldId: 'entryDate', oldValue: { day: '2027-01-05' }, newValue: { day: '2027-01-08' } },
    { fieldId: 'entryNote', oldValue: null, newValue: { text: 'On sale' } },
  ]);
});

it('logs nothing for an unchanged entry', async () => {
  const { item, saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 5 }, { entryId: item.entries[0].id, day: '2027-01-05' });

  expect((await readRecord()).changes).toEqual([]);
});

it('marks the item as updated without changing its own values', async () => {
  const { item, saveValues, readRecord } = await createFixture();

  await saveValues({ Price: 6 });

  expect(await readRecord()).toMatchObject({ updatedAt: NOW, values: item.values, changes: [] });
});

describe('current values', () => {
  it.each([
    ['2027-01-08', 900],
    ['2027-01-03', 500],
  ])('gives the card the latest price after an entry of 900 on %s', async (day, expectedScaled) => {
    const { database, saveValues } = await createFixture();

    await saveValues({ Price: 9 }, { day });

    const page = await getItemPage(database, { filter: ALL_ITEMS, sort: DEFAULT_SORT }, null, 1);
    expect(page.items[0].values[price.id]).toMatchObject({ scaled: expectedScaled });
  });

  it('sorts by the new value', async () => {
    const fixture = await createFixture();
    const tea = await insertItem(fixture, fixture.category, { Title: 'Tea', Price: 7 });
    const sort = { by: 'field', fieldId: price.id, direction: 'asc' };

    await fixture.saveValues({ Price: 9 });

    expect(await listItemIds(fixture.database, { filter: ALL_ITEMS, sort })).toEqual([
      tea.id,
      fixture.item.id,
    ]);
  });

  it('matches a tab condition on the new value', async () => {
    const { database, category, item, saveValues } = await createFixture();
    const conditions = [buildCondition(category, 'Shop', 'contains', 'market')];
    const filter = { kind: 'conditions', matchMode: 'all', conditions, today: '2027-01-09' };

    await saveValues({ Price: 6, Shop: 'Night market' });

    expect(await listItemIds(database, { filter, sort: DEFAULT_SORT })).toEqual([item.id]);
  });
});

describe('alert dates', () => {
  it('writes and logs a changed alert date', async () => {
    const { alertDateEdit, saveValues, readRecord } = await createFixture();

    await saveValues({ Price: 6 }, { alertDateEdit });

    expect(await readRecord()).toMatchObject({
      values: { [expiry.id]: { day: '2027-06-01' } },
      changes: [{ oldValue: { day: '2027-02-01' }, newValue: { day: '2027-06-01' } }],
    });
  });

  it('logs nothing for an unchanged alert date', async () => {
    const { alertDateEdit, saveValues, readRecord } = await createFixture();
    const { baseValues } = alertDateEdit;

    await saveValues({ Price: 6 }, { alertDateEdit: { baseValues, values: baseValues } });

    expect((await readRecord()).changes).toEqual([]);
  });
});

it.each([
  ['an empty required value', {}],
  ['a negative amount', { Price: -1 }],
  ['a value of another type', { Price: { type: 'text', text: 'five' } }],
])('rejects %s', async (_name, values) => {
  const { saveValues } = await createFixture();

  await expect(saveValues(values)).rejects.toMatchObject({
    code: 'invalidValue',
    params: { label: 'Price' },
  });
});

it.each([
  ['itemId', 'itemNotFound'],
  ['entryId', 'entryNotFound'],
])('rejects an unknown %s', async (key, code) => {
  const { saveValues } = await createFixture();

  await expect(saveValues({ Price: 6 }, { [key]: createId() })).rejects.toMatchObject({ code });
});

it('adds no entry and changes no alert date if any step fails', () =>
  failEachStep({
    arrange: createFixture,
    act: ({ alertDateEdit, saveValues }) => saveValues({ Price: 6 }, { alertDateEdit }),
    assert: async ({ item, readRecord }) => expect(await readRecord()).toEqual(item),
  }));

it('keeps the stored entry if any step of an edit fails', () =>
  failEachStep({
    arrange: createFixture,
    act: ({ item, saveValues }) => saveValues({ Price: 6 }, { entryId: item.entries[0].id }),
    assert: async ({ item, readRecord }) => expect(await readRecord()).toEqual(item),
  }));
