import { selectIds } from '../../src/db/database';
import { sql } from '../../src/db/sql';
import type { AlertTime } from '../../src/domain/alert';
import { getCategoryById } from '../../src/domain/category';
import { getItemTitle, type ItemRecord } from '../../src/domain/item';
import { getSettings } from '../../src/features/settings/operations/getSettings';
import type { TestContext } from '../createTestContext';
import { listActiveItems, listIds, type StoredState } from './step';

function listAlerts(state: StoredState, item: ItemRecord, { alertHour, alertMinute }: AlertTime) {
  const title = getItemTitle(getCategoryById(state.categories, item.categoryId), item);
  return Object.entries(item.values).flatMap(([fieldId, value]) => {
    if (value.type !== 'alertDate') return [];
    const [year, month, day] = value.day.split('-').map(Number);
    return value.offsetsDays.map(offsetDays => ({
      key: `${item.id} ${fieldId} ${value.day} ${offsetDays}`,
      itemId: item.id,
      title,
      fireAt: new Date(year, month - 1, day - offsetDays, alertHour, alertMinute).getTime(),
    }));
  });
}

/** A later alert time, or a flight west, can put the time of a fired alert in the future again. */
async function listFiredKeys({ database }: TestContext): Promise<string[]> {
  const rows = await database.execute<{ key: string }>(
    sql`SELECT concat_ws(' ', item.uuid, field.uuid, alert.alert_day, offset_days) AS key
      FROM alert JOIN item ON item.id = item_id JOIN field ON field.id = field_id
      WHERE state = 'fired'`,
  );
  return rows.map(row => row.key);
}

export async function assertNearestAlertsPending(context: TestContext, state: StoredState) {
  const { clock, notifications } = context.services;
  const settings = await getSettings(context);
  const firedKeys = await listFiredKeys(context);
  const futureAlerts = listActiveItems(state)
    .flatMap(item => listAlerts(state, item, settings))
    .filter(({ key, fireAt }) => fireAt > clock.now() && !firedKeys.includes(key))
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
