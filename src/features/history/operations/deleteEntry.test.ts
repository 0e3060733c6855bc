import { buildField, buildValues, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { writeCategory } from '../../../db/categoryRepository';
import { listItemRecords } from '../../../db/items/readItems';
import { getItemPage } from '../../../db/lists/itemListRepository';
import { DEFAULT_SORT } from '../../../domain/itemQuery';
import { deleteEntry } from './deleteEntry';
import { restoreEntry } from './restoreEntry';

const price = buildField('Price', 'amount', { isRepeatable: true, isShownOnCard: true });
const shop = buildField('Shop', 'text', { isRepeatable: true });

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [price, shop]);
  const item = await insertItem(
    context,
    category,
    { Title: 'Coffee', Price: 4 },
    {
      createdAt: Date.parse('2027-01-01T12:00:00Z'),
      entries: [{ day: '2027-01-05', values: { Price: 5, Shop: 'Market' }, note: 'Sale' }],
    },
  );

  async function readCardPrice() {
    const page = await getItemPage(
      context.database,
      { filter: { kind: 'all' }, sort: DEFAULT_SORT },
      null,
      1,
    );
    return page.items[0].values[price.id].scaled;
  }
  const readRecord = async () => (await listItemRecords(context.database, [item.id]))[0];
  return { ...context, category, item, entry: item.entries[0], readCardPrice, readRecord };
}

describe('deleteEntry', () => {
  it('removes the entry and marks the item as updated', async () => {
    const fixture = await createFixture();

    await deleteEntry(fixture, fixture.entry.id);

    expect(await fixture.readRecord()).toMatchObject({
      entries: [],
      updatedAt: Date.parse('2027-01-09T12:00:00Z'),
    });
  });

  it('returns the card to the previous value', async () => {
    const fixture = await createFixture();

    await deleteEntry(fixture, fixture.entry.id);

    expect(await fixture.readCardPrice()).toBe(400);
  });

  it('changes nothing if any step fails', () =>
    failEachStep({
      arrange: createFixture,
      act: fixture => deleteEntry(fixture, fixture.entry.id),
      assert: async ({ item, readRecord }) => expect(await readRecord()).toEqual(item),
    }));
});

describe('restoreEntry', () => {
  async function createDeletedFixture() {
    const fixture = await createFixture();
    return { ...fixture, deletedEntry: await deleteEntry(fixture, fixture.entry.id) };
  }

  it('restores the entry as it was', async () => {
    const fixture = await createDeletedFixture();

    await restoreEntry(fixture, fixture.deletedEntry);

    expect((await fixture.readRecord()).entries).toEqual([fixture.entry]);
  });

  it('returns the entry’s value to the card', async () => {
    const fixture = await createDeletedFixture();

    await restoreEntry(fixture, fixture.deletedEntry);

    expect(await fixture.readCardPrice()).toBe(500);
  });

  it('omits the value of a field that was retyped since', async () => {
    const fixture = await createDeletedFixture();
    const { database, category } = fixture;
    const fields = [category.fields[0], price, { ...shop, type: 'switch' }];
    await database.runTransaction(transaction =>
      writeCategory(transaction, { ...category, fields }),
    );

    await restoreEntry(fixture, fixture.deletedEntry);

    expect((await fixture.readRecord()).entries[0].values).toEqual(
      buildValues(category, { Price: 5 }),
    );
  });

  it('restores nothing if any step fails', () =>
    failEachStep({
      arrange: createDeletedFixture,
      act: fixture => restoreEntry(fixture, fixture.deletedEntry),
      assert: async ({ readRecord }) => expect((await readRecord()).entries).toEqual([]),
    }));
});
