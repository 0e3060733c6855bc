import {
  buildAlertDate,
  buildField,
  buildItemRecord,
  buildValues,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { setTimeZone } from '../../../../test/timeZone';
import { sql } from '../../../db/sql';
import { addDays } from '../../../domain/calendarDay';
import { saveItem } from '../../items/operations/saveItem';
import { updateSettings } from '../../settings/operations/updateSettings';
import { reconcileAlerts } from './reconcileAlerts';

/** Stores an item "Milk" with one alert date, and reconciles. It is 2027-01-09T12:00Z. */
async function createContextWithAlert(day, offsetsDays) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [buildField('Expiry', 'alertDate')]);
  const values = { Title: 'Milk', Expiry: buildAlertDate(day, offsetsDays) };
  const item = await insertItem(context, category, values);
  const editItem = changes =>
    saveItem(context, {
      itemId: item.id,
      categoryId: category.id,
      values: buildValues(category, { ...values, ...changes }),
    });
  const cache = await reconcileAlerts(context);
  return { context, ...context.services, editItem, cache };
}

/** Stores items "1" to "200", whose alert dates are that many days ahead, latest first. */
async function createContextWith200Alerts() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Food', [buildField('Expiry', 'alertDate')]);
  const records = listTitles(1, 200).map(title =>
    buildItemRecord(category, { Title: title, Expiry: addDays('2027-01-09', Number(title)) }),
  );
  await insertItemRecords(context, records.reverse());
  return { context, category, ...context.services, cache: await reconcileAlerts(context) };
}

const listTitles = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
const listFireTimes = ({ pending }) => pending.map(({ fireAt }) => new Date(fireAt).toISOString());
const listStates = ({ database }) => database.execute(sql`SELECT state FROM alert`);

describe('scheduling', () => {
  it('schedules one notification for each offset', async () => {
    const { notifications } = await createContextWithAlert('2027-01-19', [0, 3]);

    expect(listFireTimes(notifications)).toEqual([
      '2027-01-16T09:00:00.000Z',
      '2027-01-19T09:00:00.000Z',
    ]);
  });

  it('skips fire times that have passed, today’s included', async () => {
    const { notifications } = await createContextWithAlert('2027-01-10', [0, 1, 7]);

    expect(listFireTimes(notifications)).toEqual(['2027-01-10T09:00:00.000Z']);
  });

  it.each([
    ['en', 'Expiry · In 3 days (Jan 19)'],
    ['ko', 'Expiry · 3일 후 (1월 19일)'],
    ['ja', 'Expiry：3日後（1月19日）'],
  ])('names the item, the field and the days left in %s', async (language, expectedBody) => {
    const { context, notifications, cache } = await createContextWithAlert('2027-01-19', [3]);

    await updateSettings(context, { language });
    await reconcileAlerts(context, cache);

    expect(notifications.pending).toMatchObject([{ title: 'Milk', body: expectedBody }]);
  });

  it('replaces the notification when the date is edited', async () => {
    const { context, notifications, editItem, cache } = await createContextWithAlert(
      '2027-01-19',
      [0],
    );

    await editItem({ Expiry: '2027-02-01' });
    await reconcileAlerts(context, cache);

    expect(listFireTimes(notifications)).toEqual(['2027-02-01T09:00:00.000Z']);
  });

  it('moves pending notifications to a new alert time', async () => {
    const { context, notifications, cache } = await createContextWithAlert('2027-01-10', [0, 1]);

    await updateSettings(context, { alertHour: 18, alertMinute: 30 });
    await reconcileAlerts(context, cache);

    expect(listFireTimes(notifications)).toEqual([
      '2027-01-09T18:30:00.000Z',
      '2027-01-10T18:30:00.000Z',
    ]);
  });

  it('does not schedule an unchanged notification again', async () => {
    const { context, notifications, cache } = await createContextWithAlert('2027-01-19', [3]);
    const schedule = jest.spyOn(notifications, 'schedule');

    await reconcileAlerts(context, cache);

    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('with 200 future alerts', () => {
  it('keeps exactly the nearest 60 pending', async () => {
    const { notifications } = await createContextWith200Alerts();

    expect(notifications.pending.map(({ title }) => title)).toEqual(listTitles(1, 60));
  });

  it('tops up to 60 as time passes', async () => {
    const { context, clock, notifications, cache } = await createContextWith200Alerts();

    clock.advanceDays(25);
    notifications.deliverDue();
    await reconcileAlerts(context, cache);

    expect(notifications.pending.map(({ title }) => title)).toEqual(listTitles(26, 85));
  });

  it('gives up the furthest for a nearer one', async () => {
    const { context, category, notifications, cache } = await createContextWith200Alerts();

    await insertItem(context, category, { Title: '1', Expiry: '2027-01-10' });
    await reconcileAlerts(context, cache);

    expect(notifications.pending.map(({ title }) => title)).toEqual(['1', ...listTitles(1, 59)]);
  });
});

describe('time zones', () => {
  it('fires at 09:00 in Berlin on the day before DST starts', async () => {
    setTimeZone('Europe/Berlin');

    const { notifications } = await createContextWithAlert('2027-03-30', [3]);

    expect(listFireTimes(notifications)).toEqual(['2027-03-27T08:00:00.000Z']);
  });

  it('fires once, at 09:00 in Seoul, after the app opens there', async () => {
    setTimeZone('Europe/Berlin');
    const { context, notifications, cache } = await createContextWithAlert('2027-03-30', [3]);

    setTimeZone('Asia/Seoul');
    await reconcileAlerts(context, cache);

    expect(listFireTimes(notifications)).toEqual(['2027-03-27T00:00:00.000Z']);
  });

  it('does not fire a delivered alert again after a flight west', async () => {
    const { context, clock, notifications, cache } = await createContextWithAlert(
      '2027-01-10',
      [0],
    );
    clock.setTime('2027-01-10T10:00:00Z');
    notifications.deliverDue();

    setTimeZone('America/Los_Angeles');
    await reconcileAlerts(context, cache);

    expect(notifications.pending).toEqual([]);
    expect(notifications.displayed).toHaveLength(1);
  });
});

describe('recovery', () => {
  it.each([{ keepIds: false }, { keepIds: true }])(
    'schedules each lost notification once over two launches, with %j',
    async options => {
      const { context, notifications } = await createContextWithAlert('2027-01-19', [0, 3]);
      const expectedNotifications = notifications.pending;

      notifications.losePending(options);
      await reconcileAlerts(context);
      await reconcileAlerts(context);

      expect(notifications.pending).toEqual(expectedNotifications);
    },
  );

  it('displays an undelivered 09:00 alert once at 09:05, and marks it fired', async () => {
    const { context, clock, notifications } = await createContextWithAlert('2027-01-10', [0]);

    clock.setTime('2027-01-10T09:05:00Z');
    await reconcileAlerts(context);
    await reconcileAlerts(context);
    notifications.deliverDue();

    expect(notifications.displayed).toMatchObject([{ body: 'Expiry · Today (Jan 10)' }]);
    expect(await listStates(context)).toEqual([{ state: 'fired' }]);
  });

  it('counts the days left of a late alert from the day on which it is displayed', async () => {
    const { context, clock, notifications } = await createContextWithAlert('2027-01-19', [7]);

    clock.setTime('2027-01-17T12:00:00Z');
    await reconcileAlerts(context);

    expect(notifications.displayed).toMatchObject([{ body: 'Expiry · In 2 days (Jan 19)' }]);
  });

  it('retries a late alert whose display failed', async () => {
    const { context, clock, notifications } = await createContextWithAlert('2027-01-10', [0]);
    clock.setTime('2027-01-10T09:05:00Z');
    jest.spyOn(notifications, 'display').mockRejectedValueOnce(new Error('Display failed'));

    await reconcileAlerts(context, await reconcileAlerts(context));

    expect(notifications.displayed).toHaveLength(1);
  });

  it('retries an update whose scheduling failed', async () => {
    const { context, notifications, editItem, cache } = await createContextWithAlert(
      '2027-01-19',
      [0],
    );
    await editItem({ Title: 'Oat milk' });
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Schedule failed'));

    await reconcileAlerts(context, await reconcileAlerts(context, cache));

    expect(notifications.pending).toMatchObject([{ title: 'Oat milk' }]);
  });

  it('cancels an alert whose day passed without it being scheduled', async () => {
    const { context, clock } = await createContextWithAlert('2027-01-09', [0]);

    clock.advanceDays(1);
    await reconcileAlerts(context);

    expect(await listStates(context)).toEqual([{ state: 'cancelled' }]);
  });
});
