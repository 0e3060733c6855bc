import { screen } from '@testing-library/react-native';

import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { longPressButton, openTab, pressButton, pressDialogButton } from '../userActions';
import { createListContext, listCardTitles } from './listActions';

const DELETED_AT = Date.parse('2027-01-07T12:00:00Z');

async function renderTrash() {
  const app = await renderApp(
    await createListContext(['Kettle', 'Teapot'], [], { deletedAt: DELETED_AT }),
  );
  await openTab(/^Trash/);
  return app;
}

it('restores an item from its card', async () => {
  await renderTrash();

  await pressButton('Restore Kettle');
  await openTab(/^All/);

  expect(listCardTitles()).toEqual(['Kettle']);
});

it('opens a restored item with View', async () => {
  await renderTrash();
  await pressButton('Restore Kettle');

  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
});

it('opens All with View after restoring several items', async () => {
  await renderTrash();
  await longPressButton('Kettle');
  await pressButton('All');
  await pressButton('Restore');

  await pressButton('View');

  expect(listCardTitles()).toEqual(['Kettle', 'Teapot']);
});

it('deletes only the selected items permanently', async () => {
  await renderTrash();
  await longPressButton('Kettle');

  await pressButton('Delete permanently');
  await pressDialogButton('Delete');

  expect(listCardTitles()).toEqual(['Teapot']);
});

describe('Empty Trash', () => {
  it('names the count in its confirmation', async () => {
    await renderTrash();

    await pressButton('Empty Trash');

    expect(screen.getByText(/^2 items will be deleted permanently/)).toBeOnTheScreen();
  });

  it('deletes every item once confirmed', async () => {
    await renderTrash();

    await pressButton('Empty Trash');
    await pressDialogButton('Delete');

    expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
  });

  it('keeps the items when cancelled', async () => {
    await renderTrash();

    await pressButton('Empty Trash');
    await pressDialogButton('Cancel');

    expect(listCardTitles()).toEqual(['Teapot', 'Kettle']);
  });

  it('reports a full disk', async () => {
    const { services } = await renderTrash();
    await injectFault(services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });

    await pressButton('Empty Trash');
    await pressDialogButton('Delete');

    expect(screen.getByText(/isn’t enough storage, so nothing was changed/)).toBeOnTheScreen();
  });
});
