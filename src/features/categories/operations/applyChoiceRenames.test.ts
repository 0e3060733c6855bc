import { buildField, getField, insertCategory, insertItem } from '../../../../test/builders';
import {
  buildChoiceRenames,
  buildFieldUpdate,
  insertDependents,
  searchTitles,
} from '../../../../test/categoryEdits';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listItemChanges } from '../../../db/changeLogRepository';
import { listItemEntries } from '../../../db/entryRepository';
import { listItems } from '../../../db/items/readItems';
import { listTabs } from '../../../db/tabRepository';
import type { Category } from '../../../domain/category';
import { setItemValue } from '../../items/operations/setItemValue';
import { saveCategory } from './saveCategory';

const FRIDGE_TO_COOLER = { from: 'Fridge', to: 'Cooler' };
const SWAP = [
  { from: 'Fridge', to: 'Temporary' },
  { from: 'Pantry', to: 'Fridge' },
  { from: 'Temporary', to: 'Pantry' },
];

let context: TestContext;
let food: Category;

beforeEach(async () => {
  context = await createTestContext();
  const options = { choices: ['Fridge', 'Pantry'] };
  food = await insertCategory(context, 'Food', [
    buildField('Place', 'dropdown', { options, isRepeatable: true }),
    buildField('Once opened', 'dropdown', { options }),
  ]);
});

function saveRenames(...renames) {
  return saveCategory(context, buildChoiceRenames(food, 'Place', ...renames));
}

async function listChoices(itemIds: string[], label = 'Place') {
  const items = await listItems(context.database, itemIds);
  return items.map(item => item.values[getField(food, label).id].text);
}

it.each(['Cooler', '007', `"냉장" O'Neil \\ {}`])('renames a value to %s', async to => {
  const tofu = await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });

  await saveRenames({ from: 'Fridge', to });

  expect(await listChoices([tofu.id])).toEqual([to]);
});

it('renames the value of a trashed item', async () => {
  const tofu = await insertItem(
    context,
    food,
    { Title: 'Tofu', Place: 'Fridge' },
    { deletedAt: Date.parse('2027-01-09T12:00:00Z') },
  );

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await listChoices([tofu.id])).toEqual(['Cooler']);
});

it('leaves the same text in another field', async () => {
  const jam = await insertItem(context, food, { Title: 'Jam', 'Once opened': 'Fridge' });

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await listChoices([jam.id], 'Once opened')).toEqual(['Fridge']);
});

it('combines a removed choice with the choice that takes its name', async () => {
  const tofu = await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });
  const beer = await insertItem(context, food, { Title: 'Beer', Place: 'Cooler' });

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await listChoices([tofu.id, beer.id])).toEqual(['Cooler', 'Cooler']);
});

it('swaps two choices in values', async () => {
  const tofu = await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });
  const rice = await insertItem(context, food, { Title: 'Rice', Place: 'Pantry' });

  await saveRenames(...SWAP);

  expect(await listChoices([tofu.id, rice.id])).toEqual(['Pantry', 'Fridge']);
});

it('leaves the updatedAt of an item that had the choice', async () => {
  const tofu = await insertItem(
    context,
    food,
    { Title: 'Tofu', Place: 'Fridge' },
    { createdAt: 1 },
  );

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await listItems(context.database, [tofu.id])).toMatchObject([{ updatedAt: 1 }]);
});

it('updates only the entries that had the choice', async () => {
  const fieldId = getField(food, 'Place').id;
  const entries = [
    { day: '2027-01-01', values: { Place: 'Fridge' } },
    { day: '2027-01-02', values: { Place: 'Pantry' } },
  ];
  const tofu = await insertItem(context, food, { Title: 'Tofu' }, { createdAt: 1, entries });

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await listItemEntries(context.database, [tofu.id])).toMatchObject([
    { values: { [fieldId]: { text: 'Cooler' } }, updatedAt: 1 },
    { values: { [fieldId]: { text: 'Pantry' } }, updatedAt: 1 },
  ]);
});

it('swaps two choices in the change log', async () => {
  const tofu = await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });
  const value = { type: 'dropdown', text: 'Pantry' } as const;
  await setItemValue(context, { itemId: tofu.id, fieldId: getField(food, 'Place').id, value });

  await saveRenames(...SWAP);

  expect(await listItemChanges(context.database, [tofu.id])).toMatchObject([
    {
      oldValue: { type: 'dropdown', text: 'Pantry' },
      newValue: { type: 'dropdown', text: 'Fridge' },
    },
  ]);
});

it('updates only the tabs that select a renamed choice', async () => {
  await insertDependents(context, food, 'Place', 'Fridge');
  await insertDependents(context, food, 'Once opened', 'Fridge');

  await saveRenames(...SWAP);

  expect(await listTabs(context.database)).toMatchObject([
    { conditions: [{ value: { text: 'Pantry' } }], updatedAt: 0 },
    { conditions: [{ value: { text: 'Fridge' } }], updatedAt: 0 },
  ]);
});

it('makes an item searchable by the new name', async () => {
  await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });

  await saveRenames(FRIDGE_TO_COOLER);

  expect(await searchTitles(context, 'cooler')).toEqual(['Tofu']);
});

it('keeps the value of a removed choice', async () => {
  const tofu = await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });

  await saveCategory(
    context,
    buildFieldUpdate(food, 'Place', { options: { choices: ['Pantry'] } }),
  );

  expect(await listChoices([tofu.id])).toEqual(['Fridge']);
});
