import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildField, insertCategory, insertItem } from '../builders';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import {
  chooseMenuOption,
  longPressButton,
  openTab,
  pressButton,
  pressDialogButton,
  toggleSwitch,
  typeText,
} from '../userActions';
import { buildNumberedTitles, createListContext, listCardTitles } from './listActions';

async function renderWithKettleSelected(fields = []) {
  const app = await renderApp(await createListContext(['Kettle', 'Teapot', 'Cup'], fields));
  await longPressButton('Kettle');
  return app;
}

it('starts with the long-pressed item', async () => {
  const { services } = await renderWithKettleSelected();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Kettle, Things');
  expect(services.haptics.impactCount).toBe(1);
});

it('starts from the menu with its actions disabled', async () => {
  await renderApp(await createListContext(['Kettle']));

  await pressButton('More');
  await chooseMenuOption('Select');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('selects all items beyond the loaded page', async () => {
  await renderApp(await createListContext(buildNumberedTitles(120)));
  await longPressButton('Item 0');

  await pressButton('All');

  expect(screen.getByText('120 selected')).toBeOnTheScreen();
});

it('selects only the results of a search with All', async () => {
  await renderApp(await createListContext(['Teapot', 'Teacup', 'Kettle']));
  await openTab(/^Search/);
  await typeText('Search items', 'tea');
  await longPressButton(/^Teapot/);

  await pressButton('All');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('clears a full selection with None', async () => {
  await renderWithKettleSelected();
  await pressButton('All');

  await pressButton('None');

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

it('ends with Done', async () => {
  await renderWithKettleSelected();

  await pressButton('Done');

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

if (Platform.OS === 'android') {
  it('ends with the back button', async () => {
    await renderWithKettleSelected();

    await runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });
}

describe('Delete', () => {
  it('moves the selected items to Trash', async () => {
    await renderWithKettleSelected();
    await pressButton('Cup');

    await pressButton('Delete');

    expect(listCardTitles()).toEqual(['Teapot']);
    expect(screen.getByRole('tab', { name: 'Trash, 2' })).toBeOnTheScreen();
  });

  it('returns them to their positions with Undo', async () => {
    await renderWithKettleSelected();
    await pressButton('Cup');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(listCardTitles()).toEqual(['Kettle', 'Teapot', 'Cup']);
  });
});

it('keeps the selection when Move is cancelled', async () => {
  await renderWithKettleSelected();
  await pressButton('Move');

  await pressButton('Cancel');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

describe('Add tag', () => {
  it('tags the selected items with the text left in the input', async () => {
    await renderWithKettleSelected([buildField('Tags', 'tags', { isShownOnCard: true })]);
    await pressButton('Cup');
    await pressButton('Add tag');

    await typeText('Tags', 'gift');
    await pressButton('Add');

    expect(screen.getAllByRole('button', { name: /Things, gift$/ })).toHaveLength(2);
  });

  it('skips items without a tags field when adding one is declined', async () => {
    const context = await createListContext(['Kettle'], [buildField('Tags', 'tags')]);
    await insertItem(context, await insertCategory(context, 'Books'), { Title: 'Kokoro' });
    await renderApp(context);
    await longPressButton('Kettle');
    await pressButton('All');
    await pressButton('Add tag');
    await typeText('Tags', 'gift');

    await toggleSwitch('Add a tags field, Books');
    await pressButton('Add');

    expect(screen.getByText('1 item tagged')).toBeOnTheScreen();
  });

  it('refuses a tag over the length limit', async () => {
    await renderWithKettleSelected();
    await pressButton('Add tag');

    await typeText('Tags', 'a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer in each tag')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  it('keeps the typed tag after a failure', async () => {
    const { services } = await renderWithKettleSelected();
    await pressButton('Add tag');
    await typeText('Tags', 'gift');
    await injectFault(services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });

    await pressButton('Add');
    await pressDialogButton('OK');

    expect(screen.getByDisplayValue('gift')).toBeOnTheScreen();
  });
});
