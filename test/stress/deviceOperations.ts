import { MILLISECONDS_PER_DAY } from '../../src/domain/calendarDay';
import { LANGUAGES } from '../../src/domain/settings';
import { cleanUpFiles } from '../../src/features/files/operations/cleanUpFiles';
import { getSettings } from '../../src/features/settings/operations/getSettings';
import { updateSettings } from '../../src/features/settings/operations/updateSettings';
import { purgeExpiredItems } from '../../src/features/trash/operations/purgeExpiredItems';
import { listStagingFiles } from '../backup/backupSteps';
import { setTimeZone } from '../timeZone';
import type { Step, StoredState } from './step';
import { listOrphanFiles } from './storageInvariants';

const TIME_ZONES = [
  'UTC',
  'Asia/Seoul',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
];

export async function changeSettings({ context, random }: Step) {
  await updateSettings(context, {
    language: random.pickElement(LANGUAGES),
    alertHour: random.getInteger(0, 23),
    alertMinute: random.getInteger(0, 59),
    trashRetentionDays: random.getInteger(7, 14),
  });
}

/** The system is sometimes late with the notifications that became due. */
export async function advanceClock({ context: { services }, random }: Step) {
  services.clock.advanceTime(random.getInteger(0, 10 * MILLISECONDS_PER_DAY));
  if (random.getBoolean(70)) services.notifications.deliverDue();
}

/** The journey takes a day, so the local date never goes back. */
export async function changeTimeZone({ context: { services }, random }: Step) {
  services.clock.advanceDays(1);
  services.notifications.deliverDue();
  setTimeZone(random.pickElement(TIME_ZONES));
}

export async function loseNotifications({ context }: Step) {
  context.services.notifications.losePending();
}

export async function purgeAtLaunch({ context, state }: Step) {
  await purgeExpiredItems(context);

  return async (newState: StoredState) => {
    const { trashRetentionDays } = await getSettings(context);
    const cutoff = context.services.clock.now() - trashRetentionDays * MILLISECONDS_PER_DAY;
    expect(newState.items).toEqual(
      state.items.filter(({ deletedAt }) => deletedAt === null || deletedAt >= cutoff),
    );
  };
}

export async function cleanUpAtLaunch({ context }: Step) {
  await cleanUpFiles(context);

  return async (newState: StoredState) => {
    // An injected fault leaves a file for the next launch.
    await cleanUpFiles(context);
    expect([...listOrphanFiles(context, newState), ...listStagingFiles(context)]).toEqual([]);
  };
}
