import {
  buildField,
  buildItemRecord,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
  writePhoto,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { listValueChanges } from '../domain/changeLog';
import { getMoveInventory } from './moveRepository';

it('counts the selected items of a category, with those in Trash and their entries', async () => {
  const context = await createTestContext();
  const food = await insertCategory(context, 'Food');
  const tea = await insertItem(
    context,
    food,
    { Title: 'Tea' },
    { entries: [{ day: '2027-01-01', values: {} }] },
  );
  const milk = await insertItem(context, food, { Title: 'Milk' }, { deletedAt: 1 });
  await insertItem(context, food, { Title: 'Not selected' });

  const { categoryContents } = await getMoveInventory(context.database, [tea.id, milk.id]);

  expect(categoryContents).toEqual({
    [food.id]: { itemCount: 2, trashedItemCount: 1, entryCount: 1 },
  });
});

it('finds the data of a field in values, entries and the change log', async () => {
  const context = await createTestContext();
  const size = buildField('Size', 'dropdown', { isRepeatable: true });
  const shirts = await insertCategory(context, 'Shirts', [size]);
  const record = buildItemRecord(
    shirts,
    { Title: 'Polo', Size: 'S' },
    { entries: [{ day: '2027-01-01', values: { Size: 'L' } }] },
  );
  const values = buildValues(shirts, { Title: 'Polo', Size: 'M' });
  await insertItemRecords(context, [
    { ...record, values, changes: listValueChanges(record, values, 0) },
  ]);

  const { fieldContents } = await getMoveInventory(context.database, [record.id]);

  expect(fieldContents[size.id]).toMatchObject({
    ownValueCount: 1,
    entryValueCount: 1,
    changeCount: 1,
  });
  expect(fieldContents[size.id].choices.sort()).toEqual(['L', 'M', 'S']);
});

it('counts each photo as a value', async () => {
  const context = await createTestContext();
  const food = await insertCategory(context, 'Food', [buildField('Photos', 'photo')]);
  const tea = await insertItem(context, food, {
    Title: 'Tea',
    Photos: [await writePhoto(context), await writePhoto(context)],
  });
  const milk = await insertItem(context, food, {
    Title: 'Milk',
    Photos: [await writePhoto(context)],
  });

  const { fieldContents } = await getMoveInventory(context.database, [tea.id, milk.id]);

  expect(fieldContents[getField(food, 'Photos').id]).toMatchObject({
    ownValueCount: 3,
    maxPhotoCount: 2,
  });
});

it('omits an empty field and a switch that is off', async () => {
  const context = await createTestContext();
  const food = await insertCategory(context, 'Food', [
    buildField('Note', 'text'),
    buildField('Opened', 'switch'),
  ]);
  const tea = await insertItem(context, food, { Title: 'Tea', Opened: false });

  const { fieldContents } = await getMoveInventory(context.database, [tea.id]);

  expect(Object.keys(fieldContents)).toEqual([getField(food, 'Title').id]);
});
