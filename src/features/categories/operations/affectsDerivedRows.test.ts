import { buildField, getField, insertCategory, insertItem } from '../../../../test/builders';
import {
  buildFieldDeletion,
  buildFieldUpdate,
  listTitles,
  searchTitles,
} from '../../../../test/categoryEdits';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import type { Category } from '../../../domain/category';
import { createCategoryEdit } from '../../../domain/categoryEdit';
import { affectsDerivedRows } from './affectsDerivedRows';
import { saveCategory } from './saveCategory';

let context: TestContext;
let coffee: Category;

beforeEach(async () => {
  context = await createTestContext();
  coffee = await insertCategory(context, 'Coffee', [
    buildField('Roast', 'dropdown', { options: { choices: ['Light', 'Dark'] } }),
    buildField('Shop', 'text', { isRepeatable: true }),
    buildField('Bought', 'date'),
    buildField('Notes', 'text'),
  ]);
  await insertItem(
    context,
    coffee,
    { Title: 'Guji', Roast: 'Light', Shop: 'Market', Bought: '2026-01-01' },
    { entries: [{ day: '2026-06-01', values: { Shop: 'Roastery' } }] },
  );
  await insertItem(
    context,
    coffee,
    { Title: 'Sumatra', Roast: 'Dark' },
    { entries: [{ day: '2026-06-01', values: { Shop: 'Kiosk' } }] },
  );
});

it.each([
  ['a new label', 'Roast', { label: 'Level' }],
  ['a card field', 'Roast', { isShownOnCard: true }],
  ['an appended choice', 'Roast', { options: { choices: ['Light', 'Dark', 'Medium'] } }],
  ['repeating a field without values', 'Notes', { isRepeatable: true }],
])('needs no refresh for %s', async (_name, label, overrides) => {
  const edit = buildFieldUpdate(coffee, label, overrides);

  expect(await affectsDerivedRows(context.database, coffee, edit)).toBe(false);
});

it('needs no refresh for deleting a field without values', async () => {
  const edit = buildFieldDeletion(coffee, 'Notes');

  expect(await affectsDerivedRows(context.database, coffee, edit)).toBe(false);
});

describe('after saveCategory', () => {
  it('sorts items by the new order of choices', async () => {
    const sort = { by: 'field', fieldId: getField(coffee, 'Roast').id, direction: 'asc' } as const;

    await saveCategory(
      context,
      buildFieldUpdate(coffee, 'Roast', { options: { choices: ['Dark', 'Light'] } }),
    );

    expect(await listTitles(context, { sort })).toEqual(['Sumatra', 'Guji']);
  });

  it('no longer finds the value of a deleted field', async () => {
    await saveCategory(context, buildFieldDeletion(coffee, 'Shop'));

    expect(await searchTitles(context, 'market')).toEqual([]);
  });

  it('no longer finds an entry value once the category stops repeating', async () => {
    await saveCategory(context, createCategoryEdit({ ...coffee, isRepeatable: false }));

    expect(await searchTitles(context, 'kiosk')).toEqual([]);
  });

  it('finds the entry value that a new statistics date makes current', async () => {
    await saveCategory(
      context,
      buildFieldUpdate(coffee, 'Bought', { options: { isStatisticsDate: true } }),
    );

    expect(await searchTitles(context, 'roastery')).toEqual(['Guji']);
  });
});
