import { screen } from '@testing-library/react-native';

import * as pageOperations from '../../src/features/itemList/operations/getListPage';
import { buildField, insertCategory, insertItem } from '../builders';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import { openTab, pressButton, typeText } from '../userActions';
import { createListContext, listCardTitles } from './listActions';

async function renderSearch() {
  const context = await createListContext(
    ['Teapot', 'Kettle', '저지방우유'],
    [buildField('Tags', 'tags')],
  );
  await insertItem(context, context.category, { Title: 'Cup', Tags: ['green tea'] });
  await insertItem(context, await insertCategory(context, 'Books'), { Title: 'The Book of Tea' });
  await renderApp(context);
  await openTab(/^Search/);
}

/** Makes the next page wait until the returned function is called. */
function delayNextPage() {
  const { getListPage } = pageOperations;
  let releasePage;
  const release = new Promise(resolve => (releasePage = resolve));
  jest
    .spyOn(pageOperations, 'getListPage')
    .mockImplementationOnce((...args) => release.then(() => getListPage(...args)));
  return releasePage;
}

it('lists recently changed items before a query', async () => {
  await renderSearch();

  expect(screen.getByText('Recently changed')).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Cup', 'Teapot', 'Kettle', '저지방우유']);
});

it('highlights the match in a title', async () => {
  await renderSearch();

  await typeText('Search items', '우유');

  expect(listCardTitles()).toEqual(['저지방우유']);
  expect(screen.getByText('우유')).toHaveStyle({ color: '#5250CC' });
});

it('shows the matching field when the title does not match', async () => {
  await renderSearch();

  await typeText('Search items', 'tea');

  expect(screen.getByText('Tags: green tea')).toBeOnTheScreen();
});

it('offers to search all categories when one has no result', async () => {
  await renderSearch();
  await typeText('Search items', 'kettle');
  await pressButton('Books');

  await pressButton('Search all categories');

  expect(listCardTitles()).toEqual(['Kettle']);
});

it('keeps the previous results while the next ones load', async () => {
  await renderSearch();
  await typeText('Search items', 'kettle');
  delayNextPage();

  await typeText('Search items', 'tea');

  expect(screen.getByText('1 result')).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Kettle']);
});

it('never replaces a result with that of a slow earlier query', async () => {
  await renderSearch();
  const releasePage = delayNextPage();
  await typeText('Search items', 'tea');
  await typeText('Search items', 'kettle');

  await runAndFlush(releasePage);

  expect(listCardTitles()).toEqual(['Kettle']);
});

it('names the length limit', async () => {
  await renderSearch();

  await typeText('Search items', 'a'.repeat(101));

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
});

it('searches for the same pressed tag a second time', async () => {
  await renderSearch();
  await pressButton(/^Cup/);
  await pressButton('green tea');
  await pressButton('Clear search');
  await pressButton(/^Cup/);

  await pressButton('green tea');

  expect(screen.getByDisplayValue('green tea')).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Cup']);
});

it('saves a tab with the same results', async () => {
  await renderSearch();
  await typeText('Search items', 'kettle');
  await pressButton('Books');
  await typeText('Search items', 'tea');

  await pressButton('Save as tab');
  await pressButton('Save');

  expect(screen.getByRole('tab', { name: 'tea, 1' })).toBeSelected();
  expect(screen.getByText('The Book of Tea')).toBeOnTheScreen();
});
