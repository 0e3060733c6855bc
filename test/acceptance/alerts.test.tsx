import { screen } from '@testing-library/react-native';

import { buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { runAndFlush } from '../timers';
import {
  chooseMenuOption,
  confirmDate,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  typeText,
} from '../userActions';
import { chooseItemAction, renderItemDetail, renderNewItemEditor } from './itemActions';

const buildExpiryField = overrides =>
  buildField('Expiry', 'alertDate', { options: { alertOffsetsDays: [3] }, ...overrides });

const listFireTimes = ({ notifications }) =>
  notifications.pending.map(({ fireAt }) => new Date(fireAt).toISOString());

async function saveItemExpiringInTenDays() {
  await typeText('Title', 'Milk');
  await pickDate(/^Expiry/, '2027-01-19');
  await pressButton('Save');
}

async function renderUpcoming(
  daysByTitle,
  { fieldOverrides, otherFields = [], ...contextOptions } = {},
) {
  const context = await createTestContext(contextOptions);
  const category = await insertCategory(context, 'Food', [
    buildExpiryField(fieldOverrides),
    ...otherFields,
  ]);
  for (const [title, day] of Object.entries(daysByTitle)) {
    await insertItem(context, category, { Title: title, Expiry: day });
  }
  await renderApp(context);
  await pressButton('Upcoming alerts');
  return context;
}

describe('notifications', () => {
  it('schedules one alert 7 days ahead at 09:00 for a date 10 days ahead with a 3-day offset', async () => {
    const { services } = await renderNewItemEditor([buildExpiryField()]);

    await saveItemExpiringInTenDays();

    expect(listFireTimes(services)).toEqual(['2027-01-16T09:00:00.000Z']);
  });

  it('cancels the alert of a deleted item', async () => {
    const { services } = await renderItemDetail([buildExpiryField()], { Expiry: '2027-01-19' });
    expect(listFireTimes(services)).toHaveLength(1);

    await chooseItemAction('Delete');

    expect(listFireTimes(services)).toEqual([]);
  });

  it('reschedules the alert of a restored item, which is back in its tab', async () => {
    const { services } = await renderItemDetail([buildExpiryField()], { Expiry: '2027-01-19' });
    await chooseItemAction('Delete');

    await openTab(/^Trash/);
    await pressButton('Restore Kettle');
    await openTab(/^All/);

    expect(listFireTimes(services)).toEqual(['2027-01-16T09:00:00.000Z']);
    expect(screen.getByRole('button', { name: /^Kettle/ })).toBeOnTheScreen();
  });

  it('moves alerts to the time chosen in Settings', async () => {
    const { services } = await renderNewItemEditor([buildExpiryField()]);
    await saveItemExpiringInTenDays();

    await openTab('Settings');
    await pickTime(/^Alert time/, '07:30');

    expect(listFireTimes(services)).toEqual(['2027-01-16T07:30:00.000Z']);
  });

  it('keeps a save whose alert cannot be scheduled', async () => {
    const { services } = await renderNewItemEditor([buildExpiryField()]);
    jest
      .spyOn(services.notifications, 'listPendingIds')
      .mockRejectedValue(new Error('Unavailable'));

    await saveItemExpiringInTenDays();

    expect(screen.getByRole('button', { name: /^Milk/ })).toBeOnTheScreen();
  });

  it('repairs a scheduling failure on the next foreground', async () => {
    const { services } = await renderNewItemEditor([buildExpiryField()]);
    jest.spyOn(services.notifications, 'schedule').mockRejectedValueOnce(new Error('Unavailable'));
    await saveItemExpiringInTenDays();
    expect(listFireTimes(services)).toEqual([]);

    await runAndFlush(() => services.lifecycle.enterForeground());

    expect(listFireTimes(services)).toEqual(['2027-01-16T09:00:00.000Z']);
  });

  it('opens the item whose notification launched the app', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Food');
    const item = await insertItem(context, category, { Title: 'Milk' });
    context.services.notifications.pressNotification(item.id);

    await renderApp(context);

    expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
  });
});

describe('a notification press while a sheet is open', () => {
  async function pressNotificationOverSheet() {
    const context = await createTestContext();
    const item = await insertItem(context, await insertCategory(context, 'Food'), {
      Title: 'Milk',
    });
    await renderApp(context);
    await openTab('Settings');
    await pressButton(/^Language/);
    await runAndFlush(() => context.services.notifications.pressNotification(item.id));
  }

  it('opens nothing behind the sheet', async () => {
    await pressNotificationOverSheet();

    expect(screen.queryByRole('heading', { name: 'Milk' })).not.toBeOnTheScreen();
  });

  it('opens the item once the sheet is closed', async () => {
    await pressNotificationOverSheet();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
  });
});

describe('Upcoming', () => {
  it('groups dates as overdue, today, next 7 days and later', async () => {
    await renderUpcoming({
      Tofu: '2027-01-08',
      Milk: '2027-01-09',
      Eggs: '2027-01-10',
      Cheese: '2027-01-16',
      Miso: '2027-01-17',
    });

    for (const name of ['Overdue · 1', 'Today · 1', 'Next 7 days · 2', 'Later · 1']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('shows older overdue dates on request', async () => {
    await renderUpcoming(
      Object.fromEntries([1, 2, 3, 4, 5, 6].map(day => [`Jar ${day}`, `2027-01-0${day}`])),
    );
    expect(screen.queryByText('Jar 1')).not.toBeOnTheScreen();

    await pressButton('Show more');

    expect(screen.getByText('Jar 1')).toBeOnTheScreen();
  });

  it('changes a date on the spot, and keeps its offsets', async () => {
    const { services } = await renderUpcoming({ Milk: '2027-01-08' });

    await pressButton('Actions for Milk');
    await chooseMenuOption('Change date');
    await confirmDate('2027-02-04');

    expect(listFireTimes(services)).toEqual(['2027-02-01T09:00:00.000Z']);
  });

  it('clears a date on the spot', async () => {
    await renderUpcoming({ Milk: '2027-01-08' });

    await pressButton('Actions for Milk');
    await chooseMenuOption('Clear date');

    expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
  });

  it('undoes clearing a date', async () => {
    await renderUpcoming({ Milk: '2027-01-08' });
    await pressButton('Actions for Milk');
    await chooseMenuOption('Clear date');

    await pressButton('Undo');

    expect(screen.getByText('Milk')).toBeOnTheScreen();
  });

  it('does not offer to clear a required date', async () => {
    await renderUpcoming({ Milk: '2027-01-08' }, { fieldOverrides: { isRequired: true } });

    await pressButton('Actions for Milk');

    expect(screen.queryByText('Clear date')).not.toBeOnTheScreen();
  });

  it('shows the new date after restocking through an entry', async () => {
    const price = buildField('Price', 'amount', { isRepeatable: true });
    await renderUpcoming({ Milk: '2027-01-08' }, { otherFields: [price] });

    await pressButton('Actions for Milk');
    await chooseMenuOption('Add repeat entry');
    await typeText('Price', '2.49');
    await pickDate(/^Expiry/, '2027-01-14');
    await pressButton('Save');

    expect(screen.getByLabelText('Milk, Expiry, Jan 14, In 5 days')).toBeOnTheScreen();
  });

  it('offers no entry in a category that is not repeatable', async () => {
    await renderUpcoming({ Milk: '2027-01-08' });

    await pressButton('Actions for Milk');

    expect(screen.queryByText('Add repeat entry')).not.toBeOnTheScreen();
  });

  it('moves an item to Trash on the spot', async () => {
    await renderUpcoming({ Milk: '2027-01-08' });

    await pressButton('Actions for Milk');
    await chooseMenuOption('Delete item');

    expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
    expect(screen.getByText('1 item moved to Trash')).toBeOnTheScreen();
  });

  it('asks for a permission that was never requested', async () => {
    await renderUpcoming({ Milk: '2027-01-19' }, { notificationPermission: 'undetermined' });

    await pressButton('Allow notifications');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
