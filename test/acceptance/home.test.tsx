import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '../../src/domain/id';
import { buildField, insertItem } from '../builders';
import { renderApp } from '../renderApp';
import { buildCondition, insertTab } from '../tabBuilders';
import { runAndFlush } from '../timers';
import { chooseMenuOption, openTab, pressButton } from '../userActions';
import { createListContext, listCardTitles } from './listActions';

async function createContextWithExpiryTab(conditionOverrides = {}) {
  const context = await createListContext([], [buildField('Expiry', 'alertDate')]);
  const { category } = context;
  await insertItem(context, category, { Title: 'Yogurt', Expiry: '2027-01-11' });
  await insertItem(context, category, { Title: 'Tofu', Expiry: '2027-01-14' });
  await insertItem(context, category, { Title: 'Miso', Expiry: '2027-01-29' });
  await insertTab(context, 'Expiring', {
    conditions: [
      { ...buildCondition(category, 'Expiry', 'withinNextDays', 7), ...conditionOverrides },
    ],
    sort: { by: 'alertDate', direction: 'asc' },
  });
  return context;
}

describe('without items', () => {
  it('leads a fresh install to the Category Editor', async () => {
    await renderApp();

    await pressButton('Create category');

    expect(screen.getByRole('button', { name: 'Add field' })).toBeOnTheScreen();
  });

  it('leads to the Item Editor once a category exists', async () => {
    await renderApp(await createListContext([]));

    await pressButton('Add an item');

    expect(screen.getByPlaceholderText('Name this item')).toBeOnTheScreen();
  });
});

it('keeps the sort of All after a relaunch', async () => {
  const { relaunch } = await renderApp(await createListContext(['Box 10', 'Crate', 'Box 2']));
  await pressButton('Sort: Recently updated');
  await pressButton('Title');

  await relaunch();

  expect(listCardTitles()).toEqual(['Box 2', 'Box 10', 'Crate']);
});

describe('a saved tab', () => {
  it('is listed between All and Trash with its count', async () => {
    await renderApp(await createContextWithExpiryTab());

    const tabs = screen.getAllByRole('tab', { name: /^(All|Expiring|Trash)/ });

    expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([
      'All, 3',
      'Expiring, 2',
      'Trash',
    ]);
  });

  it('follows the date when the app returns to the foreground', async () => {
    const { services } = await renderApp(await createContextWithExpiryTab());
    await openTab(/^Expiring/);
    services.clock.advanceDays(14);

    await runAndFlush(() => services.lifecycle.enterForeground());

    expect(listCardTitles()).toEqual(['Miso']);
  });

  it('keeps a changed sort after a relaunch', async () => {
    const { relaunch } = await renderApp(await createContextWithExpiryTab());
    await openTab(/^Expiring/);
    await pressButton('Sort: Alert date · Earliest first');
    await pressButton('Latest first');

    await relaunch();
    await openTab(/^Expiring/);

    expect(listCardTitles()).toEqual(['Tofu', 'Yogurt']);
  });

  it('says when nothing matches', async () => {
    await renderApp(await createContextWithExpiryTab({ value: 0 }));

    await openTab(/^Expiring/);

    expect(screen.getByText('Nothing here right now')).toBeOnTheScreen();
  });

  it('says when it has lost its field', async () => {
    await renderApp(await createContextWithExpiryTab({ fieldId: createId() }));

    await openTab(/^Expiring/);

    expect(screen.getByText('This tab needs an update')).toBeOnTheScreen();
  });

  it('is deleted from its long-press menu, which selects All', async () => {
    await renderApp(await createContextWithExpiryTab());
    await openTab(/^Expiring/);

    await runAndFlush(() => fireEvent(screen.getByRole('tab', { name: /^Expiring/ }), 'longPress'));
    await chooseMenuOption('Delete tab');

    expect(screen.queryByRole('tab', { name: /^Expiring/ })).toBeNull();
    expect(screen.getByRole('tab', { name: 'All, 3' })).toBeSelected();
  });
});
