import { selectIds } from '../../src/db/database';
import { sql } from '../../src/db/sql';
import type { AlertTime } from '../../src/domain/alert';
import { getCategoryById } from '../../src/domain/category';
import { getItemTitle, type ItemRecord } from '../../src/domain/item';
import { getSettings } from '../../src/features/settings/operations/getSettings';
import type { TestContext } from '../createTestContext';
import { listActiveItems, listIds, type StoredState } from './step';

function listFireTimes(item: ItemRecord, { alertHour, alertMinute }: AlertTime): number[] {
  return Object.values(item.values)
    .filter(value => value.type === 'alertDate')
    .flatMap(value => {
      const [year, month, day] = value.day.split('-').map(Number);
      return value.offsetsDays.map(offsetDays =>
        new Date(year, month - 1, day - offsetDays, alertHour, alertMinute).getTime(),
      );
    });
}

export async function assertNearestAlertsPending(context: TestContext, state: StoredState) {
  const { clock, notifications } = context.services;
  const settings = await getSettings(context);
  const futureAlerts = listActiveItems(state)
    .flatMap(item => {
      const title = getItemTitle(getCategoryById(state.categories, item.categoryId), item);
      return listFireTimes(item, settings).map(fireAt => ({ itemId: item.id, title, fireAt }));
    })
    .filter(({ fireAt }) => fireAt > clock.now())
    .sort((first, second) => first.fireAt - second.fireAt);

  // Any of the alerts that tie with the 60th can be pending, so only their times are compared.
  expect(notifications.pending.map(({ fireAt }) => fireAt)).toEqual(
    futureAlerts.slice(0, 60).map(({ fireAt }) => fireAt),
  );
  const serializeAlert = ({ itemId, title, fireAt }) => `${itemId} ${title} ${fireAt}`;
  const futureKeys = new Set(futureAlerts.map(serializeAlert));
  expect(notifications.pending.filter(alert => !futureKeys.has(serializeAlert(alert)))).toEqual([]);
}

export async function assertAlertsDisplayedOnce({ database, services }: TestContext) {
  const displayedIds = listIds(services.notifications.displayed);
  const firedIds = await selectIds(database, sql`SELECT uuid FROM alert WHERE state = 'fired'`);

  expect(displayedIds).toEqual([...new Set(displayedIds)]);
  expect(firedIds.filter(id => !displayedIds.includes(id))).toEqual([]);
}
