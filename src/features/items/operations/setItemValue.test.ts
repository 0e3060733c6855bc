import {
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { listItemRecords } from '../../../db/items/readItems';
import { createId } from '../../../domain/id';
import { setItemValue, type SetItemValueInput } from './setItemValue';

type Value = SetItemValueInput['value'];

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Devices', [buildField('Email', 'email')]);
  const item = await insertItem(context, category, { Title: 'Router', Email: 'a@example.com' });

  return {
    ...context,
    category,
    item,
    setValue: (label: string, value: Value) =>
      setItemValue(context, { itemId: item.id, fieldId: getField(category, label).id, value }),
    readRecord: async () => (await listItemRecords(context.database, [item.id]))[0],
  };
}

it('changes one value and keeps the others', async () => {
  const { category, setValue, readRecord } = await createFixture();

  await setValue('Email', { type: 'email', text: 'b@example.com' });

  expect((await readRecord())?.values).toEqual(
    buildValues(category, { Title: 'Router', Email: 'b@example.com' }),
  );
});

it('logs a cleared value', async () => {
  const { setValue, readRecord } = await createFixture();

  await setValue('Email', null);

  expect((await readRecord())?.changes).toMatchObject([
    { oldValue: { text: 'a@example.com' }, newValue: null },
  ]);
});

it.each<[string, string, Value]>([
  ['clearing a required field', 'Title', null],
  ['an invalid value', 'Email', { type: 'email', text: 'abc' }],
  ['a value of another type', 'Email', { type: 'text', text: 'abc' }],
])('rejects %s', async (_name, label, value) => {
  const { setValue } = await createFixture();

  await expect(setValue(label, value)).rejects.toMatchObject({
    code: 'invalidValue',
    params: { label },
  });
});

it('rejects a missing item', async () => {
  const context = await createTestContext();

  await expect(
    setItemValue(context, { itemId: createId(), fieldId: createId(), value: null }),
  ).rejects.toMatchObject({ code: 'itemNotFound' });
});

it('changes nothing if any step fails', () =>
  failEachStep({
    arrange: createFixture,
    act: ({ setValue }) => setValue('Email', null),
    assert: async ({ item, readRecord }) => expect(await readRecord()).toEqual(item),
  }));
