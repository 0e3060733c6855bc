import { screen } from '@testing-library/react-native';

import * as readItems from '../../src/db/items/readItems';
import * as itemListRepository from '../../src/db/lists/itemListRepository';
import { buildField, insertCategory, insertItem } from '../builders';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import { openTab, pressButton, pressDialogButton, typeText } from '../userActions';
import { buildNumberedTitles, createListContext, listCardTitles, scrollToRow } from './listActions';

function spyOnPageReads() {
  return jest.spyOn(itemListRepository, 'getItemPage').mockClear();
}

async function renameOpenItem(title) {
  await pressButton('Edit');
  await typeText('Title', title);
  await pressButton('Save');
}

it('shows a new item first', async () => {
  await renderApp(await createListContext(['Kettle']));

  await pressButton('Add item');
  await typeText('Title', 'Teapot');
  await pressButton('Save');

  expect(listCardTitles()).toEqual(['Teapot', 'Kettle']);
});

it('loads the next page before the end of the first', async () => {
  await renderApp(await createListContext(buildNumberedTitles(60)));

  await scrollToRow(44);

  expect(listCardTitles()).toContain('Item 51');
});

it('stays on a screen that was opened while an item was being read', async () => {
  await renderApp(await createListContext(['Kettle']));
  let rejectRead;
  jest
    .spyOn(readItems, 'listItemDetails')
    .mockReturnValueOnce(new Promise((_, reject) => (rejectRead = reject)));
  await pressButton('Kettle');
  await pressButton('Add item');

  await runAndFlush(() => rejectRead(new Error('disk I/O error')));

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('reads no page for a save while it is hidden', async () => {
  await renderApp(await createListContext(['Kettle']));
  await pressButton('Kettle');
  const getItemPage = spyOnPageReads();

  await renameOpenItem('Teapot');

  expect(getItemPage).not.toHaveBeenCalled();
});

it('reloads to its scroll position with one read after a save', async () => {
  await renderApp(await createListContext(buildNumberedTitles(80)));
  await scrollToRow(44);
  await scrollToRow(60);
  await pressButton('Item 62');
  await renameOpenItem('Teapot');
  const getItemPage = spyOnPageReads();

  await pressButton('Back');

  expect(listCardTitles().join()).toContain('Item 61,Item 63');
  expect(getItemPage).toHaveBeenCalledTimes(1);
});

it('recovers from a failed first page with Retry', async () => {
  spyOnPageReads().mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(await createListContext(['Kettle']));

  await pressButton('Retry');

  expect(listCardTitles()).toEqual(['Kettle']);
});

it('reloads the failed counts of the tabs with Retry', async () => {
  spyOnPageReads().mockRejectedValueOnce(new Error('disk I/O error'));
  jest.spyOn(itemListRepository, 'countItems').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(await createListContext(['Kettle']));

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'All, 1' })).toBeOnTheScreen();
});

it('recovers from a failed next page with Retry', async () => {
  await renderApp(await createListContext(buildNumberedTitles(60)));
  spyOnPageReads().mockRejectedValueOnce(new Error('disk I/O error'));
  await scrollToRow(44);

  await pressButton('Retry');

  expect(listCardTitles()).toContain('Item 51');
});

describe('a category’s list', () => {
  async function renderCategoryItems(context) {
    await renderApp(context);
    await openTab(/^Categories/);
    await pressButton('Things');
  }

  it('sorts only its own items by one of its fields', async () => {
    const context = await createListContext(['No size'], [buildField('Size', 'number')]);
    for (const size of [10, 2, 9.5]) {
      await insertItem(context, context.category, { Title: `Size ${size}`, Size: size });
    }
    await insertItem(context, await insertCategory(context, 'Books'), { Title: 'Kokoro' });
    await renderCategoryItems(context);

    await pressButton('Sort: Recently updated');
    await pressButton('Size');

    expect(listCardTitles()).toEqual(['Size 2', 'Size 9.5', 'Size 10', 'No size']);
    expect(screen.queryByText('Kokoro')).toBeNull();
  });

  it('adds an item to that category', async () => {
    const context = await createListContext([]);
    await insertCategory(context, 'Books');
    await renderCategoryItems(context);

    await pressButton('Add item');
    await typeText('Title', 'Teapot');
    await pressButton('Save');

    expect(listCardTitles()).toEqual(['Teapot']);
  });

  it('closes when its category is deleted', async () => {
    const context = await createListContext([]);
    await insertCategory(context, 'Tools');
    await renderCategoryItems(context);

    await pressButton('Edit');
    await pressButton('Delete category');
    await pressDialogButton('Delete');

    expect(screen.getByText('Tools')).toBeOnTheScreen();
  });
});
