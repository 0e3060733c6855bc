import {
  buildAlertDate,
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  type ValuesByLabel,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { getItem, listCategoryItemIds, listItemRecords } from '../../../db/items/readItems';
import { saveItem } from './saveItem';
import { setItemValue } from './setItemValue';

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [
    buildField('Note', 'text'),
    buildField('Email', 'email'),
    buildField('Expiry', 'alertDate'),
    buildField('Photos', 'photo'),
  ]);
  const valuesByLabel = {
    Title: 'Milk',
    Expiry: '2027-02-01',
    Photos: [await writePhoto(context)],
  };
  const item = await insertItem(context, category, valuesByLabel);
  context.services.clock.setTime('2027-01-10T08:00:00Z');

  return {
    ...context,
    category,
    item,
    valuesByLabel,
    createItem: (values: ValuesByLabel) =>
      saveItem(context, { categoryId: category.id, values: buildValues(category, values) }),
    editItem: (values: ValuesByLabel) =>
      saveItem(context, {
        itemId: item.id,
        categoryId: category.id,
        values: buildValues(category, values),
        baseValues: item.values,
      }),
    readRecord: async () => (await listItemRecords(context.database, [item.id]))[0],
  };
}

describe('creating an item', () => {
  it('stores the values with an empty change log', async () => {
    const { database, category, createItem } = await createFixture();

    const itemId = await createItem({ Title: 'Miso', Note: 'Red' });

    expect(await listItemRecords(database, [itemId])).toMatchObject([
      {
        values: buildValues(category, { Title: 'Miso', Note: 'Red' }),
        createdDay: '2027-01-10',
        changes: [],
      },
    ]);
  });

  it.each<[string, ValuesByLabel, string]>([
    ['a missing title', { Note: 'Red' }, 'Title'],
    ['a title of 121 characters', { Title: 'a'.repeat(121) }, 'Title'],
    ['an invalid email', { Title: 'Miso', Email: 'abc' }, 'Email'],
  ])('rejects %s', async (_name, values, label) => {
    const { createItem } = await createFixture();

    await expect(createItem(values)).rejects.toMatchObject({
      code: 'invalidValue',
      params: { label },
    });
  });

  it('adds no item if any step fails', () =>
    failEachStep({
      arrange: createFixture,
      act: ({ createItem }) => createItem({ Title: 'Miso', Expiry: '2027-03-01' }),
      assert: async ({ database, category, item }) => {
        expect(await listCategoryItemIds(database, category.id)).toEqual([item.id]);
      },
    }));
});

describe('editing an item', () => {
  it('logs the old and new value', async () => {
    const { category, valuesByLabel, editItem, readRecord } = await createFixture();

    await editItem({ ...valuesByLabel, Title: 'Oat milk' });

    expect((await readRecord())?.changes).toMatchObject([
      {
        fieldId: getField(category, 'Title').id,
        oldValue: { text: 'Milk' },
        newValue: { text: 'Oat milk' },
        changedAt: Date.parse('2027-01-10T08:00:00Z'),
      },
    ]);
  });

  it('keeps an unedited value that changed after the edit started', async () => {
    const fixture = await createFixture();
    const { database, category, item, valuesByLabel, editItem } = fixture;
    const value = buildAlertDate('2027-03-01', [3]);
    await setItemValue(fixture, {
      itemId: item.id,
      fieldId: getField(category, 'Expiry').id,
      value,
    });

    await editItem({ ...valuesByLabel, Title: 'Oat milk' });

    expect((await getItem(database, item.id)).values).toEqual(
      buildValues(category, { ...valuesByLabel, Title: 'Oat milk', Expiry: value }),
    );
  });

  it('removes the files of a removed photo', async () => {
    const { services, editItem } = await createFixture();

    await editItem({ Title: 'Milk' });

    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it('reports a full disk and changes nothing', async () => {
    const { services, item, editItem, readRecord } = await createFixture();
    await services.sqlite.fillDisk();

    await expect(editItem({ Title: 'Milk', Note: 'a'.repeat(50_000) })).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(await readRecord()).toEqual(item);
  });

  it('keeps the item and its photo files if any database step fails', () =>
    failEachStep({
      pattern: /^(?!remove )/,
      arrange: createFixture,
      act: ({ editItem }) => editItem({ Title: 'Oat milk' }),
      assert: async ({ services, item, readRecord }) => {
        expect(await readRecord()).toEqual(item);
        expect(services.fileSystem.listFiles()).toHaveLength(2);
      },
    }));

  it('succeeds if the file of a removed photo cannot be deleted', () =>
    failEachStep({
      pattern: /^remove /,
      arrange: createFixture,
      act: ({ editItem }) => editItem({ Title: 'Milk' }),
      assert: (_state, { isRejected }) => expect(isRejected).toBe(false),
    }));
});
