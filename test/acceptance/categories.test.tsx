import { screen } from '@testing-library/react-native';

import { listCategories } from '../../src/db/categoryRepository';
import { listCategoryItemIds } from '../../src/db/items/readItems';
import { insertCategory, insertItem } from '../builders';
import { createTestContext, type TestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { pressButton, pressDialogButton, typeText } from '../userActions';
import {
  chooseCategoryAction,
  moveRowUp,
  renderCategoriesTab,
  renderCategoryEditor,
} from './categoryActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listCategoryNames() {
  return (await listCategories(context.database)).map(category => category.name);
}

describe('the list', () => {
  it('counts only active items', async () => {
    const books = await insertCategory(context, 'Books');
    await insertItem(context, books, { Title: 'Kokoro' });
    await insertItem(
      context,
      books,
      { Title: 'Botchan' },
      { deletedAt: context.services.clock.now() },
    );

    await renderCategoriesTab(context);

    expect(screen.getByRole('button', { name: 'Books, 1 item' })).toBeOnTheScreen();
  });

  it('stores a new order', async () => {
    await insertCategory(context, 'Books');
    await insertCategory(context, 'Food');
    await renderCategoriesTab(context);

    await moveRowUp('Food');

    expect(await listCategoryNames()).toEqual(['Food', 'Books']);
  });
});

describe('the editor', () => {
  it('creates a category from a template', async () => {
    await renderCategoriesTab(context);

    await pressButton('New category');
    await pressButton('Medicine');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Medicine, 0 items' })).toBeOnTheScreen();
  });

  it('offers to add an item to a new category', async () => {
    await renderCategoriesTab(context);
    await pressButton('Books');
    await pressButton('Save');

    await pressButton('Add item');

    expect(screen.getByLabelText('Author')).toBeOnTheScreen();
  });

  it.each([
    ['', 'This is required'],
    [' FOOD', 'This name is already in use'],
  ])('blocks saving the name %j', async (name, expectedError) => {
    await insertCategory(context, 'Books');
    await insertCategory(context, 'Food');
    await renderCategoryEditor(context, 'Books');

    await typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  it('saves a color and an icon found by search', async () => {
    await insertCategory(context, 'Beans');
    await renderCategoryEditor(context, 'Beans');

    await pressButton('Brown');
    await pressButton('Change icon');
    await typeText('Search icons', '커피');
    await pressButton('Coffee, café');
    await pressButton('Save');

    expect(await listCategories(context.database)).toMatchObject([
      { icon: 'coffee', color: '#9D7A4F' },
    ]);
  });

  it('asks before discarding an edit', async () => {
    await insertCategory(context, 'Books');
    await renderCategoryEditor(context, 'Books');
    await typeText('Name', 'Novels');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the edit when the disk is full', async () => {
    await insertCategory(context, 'Books');
    await renderCategoryEditor(context, 'Books');
    await typeText('Name', 'Novels');
    await injectFault(context.services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });

    await pressButton('Save');
    await pressDialogButton('OK');

    expect(screen.getByDisplayValue('Novels')).toBeOnTheScreen();
    expect(await listCategoryNames()).toEqual(['Books']);
  });
});

describe('deleting a category', () => {
  it('returns from the editor to the list', async () => {
    await insertCategory(context, 'Novels');
    await renderCategoriesTab(context);
    await pressButton('Novels');
    await pressButton('Edit');

    await pressButton('Delete category');
    await pressDialogButton('Delete');

    expect(screen.getByText('No categories yet')).toBeOnTheScreen();
  });

  it('says that its trashed items go permanently', async () => {
    const books = await insertCategory(context, 'Books');
    await insertItem(
      context,
      books,
      { Title: 'Kokoro' },
      { deletedAt: context.services.clock.now() },
    );
    await renderCategoriesTab(context);

    await chooseCategoryAction('Books', 'Delete category');

    expect(screen.getByText('Its 1 item in Trash will be deleted permanently.')).toBeOnTheScreen();
  });

  it('offers to move its items first, trashed ones included', async () => {
    const books = await insertCategory(context, 'Books');
    const archive = await insertCategory(context, 'Archive');
    await insertItem(context, books, { Title: 'Kokoro' });
    await insertItem(
      context,
      books,
      { Title: 'Botchan' },
      { deletedAt: context.services.clock.now() },
    );
    await renderCategoryEditor(context, 'Books');

    await pressButton('Delete category');
    await pressDialogButton('Move items');
    await pressButton('Archive');
    await pressButton('Move');

    expect(await listCategoryItemIds(context.database, archive.id)).toHaveLength(2);
  });

  it('offers to view its active items instead', async () => {
    await insertItem(context, await insertCategory(context, 'Books'), { Title: 'Kokoro' });
    await renderCategoryEditor(context, 'Books');

    await pressButton('Delete category');
    await pressDialogButton('View items');

    expect(screen.getByText('Kokoro')).toBeOnTheScreen();
  });
});
