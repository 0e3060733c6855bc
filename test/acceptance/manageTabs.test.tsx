import { screen } from '@testing-library/react-native';

import { listTabs } from '../../src/db/tabRepository';
import { insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { insertTab } from '../tabBuilders';
import { chooseMenuOption, pressButton, typeText } from '../userActions';
import { moveRowUp } from './categoryActions';

async function renderManageTabs(tabNames: string[]) {
  const context = await createTestContext();
  await insertItem(context, await insertCategory(context, 'Food'), { Title: 'Green tea' });
  for (const name of tabNames) await insertTab(context, name);
  await renderApp(context);
  await pressButton('More');
  await chooseMenuOption('Manage tabs');
  return { listTabNames: async () => (await listTabs(context.database)).map(tab => tab.name) };
}

it('shows the item count of each tab', async () => {
  await renderManageTabs(['Tea', 'Coffee']);

  expect(screen.getByRole('button', { name: 'Tea, 1 item · All categories' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Coffee, 0 items · All categories' }),
  ).toBeOnTheScreen();
});

it('stores a new order', async () => {
  const { listTabNames } = await renderManageTabs(['Tea', 'Coffee']);

  await moveRowUp('Coffee');

  expect(await listTabNames()).toEqual(['Coffee', 'Tea']);
});

it('restores a deleted tab with Undo', async () => {
  const { listTabNames } = await renderManageTabs(['Tea', 'Coffee']);
  await pressButton('Delete Tea');
  expect(await listTabNames()).toEqual(['Coffee']);

  await pressButton('Undo');

  expect(await listTabNames()).toEqual(['Tea', 'Coffee']);
});

it('shows the new name of an edited tab', async () => {
  await renderManageTabs(['Tea']);

  await pressButton(/^Tea,/);
  await typeText('Name', 'Drinks');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Drinks, 1 item/ })).toBeOnTheScreen();
});

it('asks before an edit is discarded', async () => {
  await renderManageTabs(['Tea']);

  await pressButton(/^Tea,/);
  await pressButton('Match any');
  await pressButton('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('shows the empty state after the last tab is deleted in the Tab Builder', async () => {
  await renderManageTabs(['Tea']);

  await pressButton(/^Tea,/);
  await pressButton('Delete tab');

  expect(screen.getByText('No saved tabs yet')).toBeOnTheScreen();
});
