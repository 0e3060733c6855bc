import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { listItems } from '../../src/db/items/readItems';
import { createId } from '../../src/domain/id';
import { buildAlertDate, buildField } from '../builders';
import { renderApp } from '../renderApp';
import { flushUpdates, runAndFlush } from '../timers';
import { openTab, pressButton, pressDialogButton } from '../userActions';
import { chooseItemAction, renderItemDetail } from './itemActions';

it.each([
  ['2027-01-09T00:00:00Z', 'Things · Updated today'],
  ['2027-01-08T23:59:00Z', 'Things · Updated yesterday'],
  ['2026-12-24T12:00:00Z', 'Things · Updated Dec 24, 2026'],
])('describes an update at %s as "%s"', async (time, expectedText) => {
  await renderItemDetail([], {}, { createdAt: Date.parse(time) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [40, ''],
  [200, 'Kettle'],
])('at scroll offset %i, titles the header "%s"', async (y, expectedTitle) => {
  await renderItemDetail([], {});
  const heading = screen.getByRole('heading', { name: 'Kettle' });
  fireEvent(heading, 'layout', { nativeEvent: { layout: { y: 8, height: 76 } } });

  fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y } } });
  await flushUpdates();

  const header = screen.root.findAllByType('RNSScreenStackHeaderConfig').at(-1);
  expect(header).toHaveProp('title', expectedTitle);
});

it('shows the latest entry’s value beside the initial value', async () => {
  await renderItemDetail(
    [buildField('Price', 'amount', { isRepeatable: true })],
    { Price: 16 },
    { entries: [{ day: '2027-01-09', values: { Price: 21 } }] },
  );

  expect(screen.getByText('Price · Latest entry')).toBeOnTheScreen();
  expect(screen.getByText('Initially $16.00')).toBeOnTheScreen();
});

it('shows an alert date with its due badge and reminders', async () => {
  await renderItemDetail([buildField('Expiry', 'alertDate')], {
    Expiry: buildAlertDate('2027-01-11', [0, 1, 3]),
  });

  expect(screen.getByText('In 2 days')).toBeOnTheScreen();
  expect(screen.getByText('On the day · 1, 3 days before · 9:00 AM')).toBeOnTheScreen();
});

describe('links', () => {
  it.each([
    ['phone', '+1 (555) 010-0100', 'tel:+15550100100'],
    ['email', 'help@example.com', 'mailto:help@example.com'],
    ['url', 'https://example.com/manual', 'https://example.com/manual'],
  ] as const)('opens a %s value', async (type, text, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    await renderItemDetail([buildField('Support', type)], { Support: text });

    await pressButton(/^Support/);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('says when no app can open a link', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await renderItemDetail([buildField('Support', 'phone')], { Support: '5550100' });

    await pressButton(/^Support/);

    expect(screen.getByText('No app on this phone can open this link.')).toBeOnTheScreen();
  });

  it('searches for a pressed tag', async () => {
    await renderItemDetail([buildField('Tags', 'tags')], { Tags: ['kitchen'] });

    await pressButton('Search for kitchen');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('kitchen');
  });
});

describe('deleting', () => {
  async function renderTrashedItem() {
    const app = await renderItemDetail([], {});
    await chooseItemAction('Delete');
    await openTab(/^Trash/);
    await pressButton(/^Kettle/);
    return app;
  }

  it('returns to the list, where Undo brings the item back', async () => {
    await renderItemDetail([], {});
    await chooseItemAction('Delete');
    expect(screen.queryByText('Kettle')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^Kettle/ })).toBeOnTheScreen();
  });

  it('opens a trashed item read-only', async () => {
    await renderTrashedItem();

    expect(screen.getByText('It will be deleted permanently in 30 days.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('makes a restored item editable', async () => {
    await renderTrashedItem();

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('deletes a trashed item permanently after a confirmation', async () => {
    const { database, item } = await renderTrashedItem();

    await pressButton('Delete permanently');
    await pressDialogButton('Delete');

    expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
    expect(await listItems(database, [item.id])).toEqual([]);
  });
});

it('says that the item of a notification no longer exists', async () => {
  const { services } = await renderApp();

  await runAndFlush(() => services.notifications.pressNotification(createId()));

  expect(screen.getByText('Item not found')).toBeOnTheScreen();
});
