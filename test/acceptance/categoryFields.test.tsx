import { screen } from '@testing-library/react-native';

import { getCategory } from '../../src/db/categoryRepository';
import type { Category } from '../../src/domain/category';
import { buildField, getField, insertCategory, insertItem } from '../builders';
import { insertDependents, searchTitles } from '../categoryEdits';
import { createTestContext, type TestContext } from '../createTestContext';
import {
  pressButton,
  pressDialogButton,
  submitInput,
  toggleSwitch,
  typeText,
} from '../userActions';
import { chooseFieldType, moveRowUp, renderCategoryEditor } from './categoryActions';

let context: TestContext;
let food: Category;

beforeEach(async () => {
  context = await createTestContext();
  food = await insertCategory(context, 'Food', [
    buildField('Place', 'dropdown', {
      options: { choices: ['Fridge', 'Pantry'] },
      isShownOnCard: true,
    }),
    buildField('Brand', 'text', { isShownOnCard: true }),
    buildField('Notes', 'text'),
  ]);
});

async function renderFieldSheet(label: string) {
  await renderCategoryEditor(context, 'Food');
  await pressButton(label);
}

async function saveSheetAndCategory() {
  await pressButton('Done');
  await pressButton('Save');
  return getCategory(context.database, food.id);
}

it('adds a field with the options of its type', async () => {
  await renderFieldSheet('Add field');

  await typeText('Field name', 'Value');
  await chooseFieldType('Amount');
  await toggleSwitch('Use default currency');
  await toggleSwitch('Count in totals');

  expect(getField(await saveSheetAndCategory(), 'Value').options).toEqual({
    currency: 'USD',
    isInTotals: false,
  });
});

it('blocks a label that another field has', async () => {
  await renderFieldSheet('Add field');

  await typeText('Field name', 'brand');
  await pressButton('Done');

  expect(
    screen.getByRole('alert', { name: 'Another field already has this name' }),
  ).toBeOnTheScreen();
});

it('offers neither a type nor deletion for the title field', async () => {
  await renderFieldSheet('Title');

  expect(screen.queryByRole('button', { name: /^(Type|Delete field)/ })).toBeNull();
});

it('reorders fields below the title', async () => {
  await renderCategoryEditor(context, 'Food');

  await moveRowUp('Brand');
  await pressButton('Save');

  const { fields } = await getCategory(context.database, food.id);
  expect(fields.map(field => field.label)).toEqual(['Title', 'Brand', 'Place', 'Notes']);
});

it('names the limit instead of adding field 101', async () => {
  const fields = Array.from({ length: 99 }, (_, index) => buildField(`Field ${index}`, 'text'));
  await insertCategory(context, 'Survey', fields);
  await renderCategoryEditor(context, 'Survey');

  await pressButton('Add field');

  expect(screen.getByText('A category can have up to 100 fields.')).toBeOnTheScreen();
});

it('replaces a card field when a third is chosen', async () => {
  await renderFieldSheet('Notes');

  await toggleSwitch('Show on card');
  await pressDialogButton('Replace “Brand”');

  const { fields } = await saveSheetAndCategory();
  expect(fields.filter(field => field.isShownOnCard)).toMatchObject([
    { label: 'Place' },
    { label: 'Notes' },
  ]);
});

it('offers to choose fields when entries are on and no field repeats', async () => {
  await renderCategoryEditor(context, 'Food');

  await toggleSwitch('Repeat entries');
  await pressButton('Choose fields that repeat');
  await pressButton('Notes');

  expect(getField(await saveSheetAndCategory(), 'Notes').isRepeatable).toBe(true);
});

it('names the tabs that a new type would break', async () => {
  await insertDependents(context, food, 'Notes', 'organic');
  await renderFieldSheet('Notes');

  await chooseFieldType('Number');

  expect(screen.getByText(/^Tabs that use it: Notes tab/)).toBeOnTheScreen();
});

describe('choices', () => {
  it('stores added, removed and reordered choices', async () => {
    await renderFieldSheet('Place');

    await typeText('New choice', 'Freezer');
    await submitInput('New choice');
    await pressButton('Remove Fridge');
    await moveRowUp('Freezer');

    expect(getField(await saveSheetAndCategory(), 'Place').options.choices).toEqual([
      'Freezer',
      'Pantry',
    ]);
  });

  it('blocks a duplicate choice', async () => {
    await renderFieldSheet('Place');

    await typeText('New choice', 'fridge');
    await pressButton('Add choice');

    expect(
      screen.getByRole('alert', { name: 'This choice is already in the list' }),
    ).toBeOnTheScreen();
  });

  it('renames a choice in the items that have it', async () => {
    await insertItem(context, food, { Title: 'Tofu', Place: 'Fridge' });
    await renderFieldSheet('Place');

    await pressButton('Rename Fridge');
    await typeText('Choice name', 'Cooler');
    await pressDialogButton('Rename');
    await saveSheetAndCategory();

    expect(await searchTitles(context, 'cooler')).toEqual(['Tofu']);
  });
});

describe('a field with values', () => {
  beforeEach(() => insertItem(context, food, { Title: 'Tofu', Brand: 'Morning' }));

  it('offers a new field instead of a new type', async () => {
    await renderFieldSheet('Brand');

    await chooseFieldType('URL');
    await pressDialogButton('Add field');
    await typeText('Field name', 'Website');

    const { fields } = await saveSheetAndCategory();
    expect(fields.slice(2)).toMatchObject([
      { label: 'Brand', type: 'text' },
      { label: 'Notes' },
      { label: 'Website', type: 'url' },
    ]);
  });

  it('names its values, tabs and statistics before it is deleted', async () => {
    await insertDependents(context, food, 'Brand', 'Morning');
    await renderFieldSheet('Brand');

    await pressButton('Delete field');

    expect(
      screen.getByText(/^1 value will be deleted.*Brand tab.*Brand statistic/s),
    ).toBeOnTheScreen();
  });

  it('is deleted after the confirmation and a save', async () => {
    await renderFieldSheet('Brand');

    await pressButton('Delete field');
    await pressDialogButton('Delete');
    await pressButton('Save');

    const { fields } = await getCategory(context.database, food.id);
    expect(fields.map(field => field.label)).toEqual(['Title', 'Place', 'Notes']);
  });
});
