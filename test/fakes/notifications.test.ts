import { createFakeClock } from './device';
import { createFakeNotifications } from './notifications';

const CONTENT = { id: 'alert-1', itemId: 'item-1', title: 'Milk', body: 'Expires today' };

async function scheduleNotification() {
  const clock = createFakeClock(1_000);
  const notifications = createFakeNotifications(clock);
  await notifications.configureChannel('Alerts');
  await notifications.schedule({ ...CONTENT, fireAt: 2_000 });
  return { clock, notifications };
}

describe('createFakeNotifications', () => {
  it('replaces a pending notification that has the same id', async () => {
    const { notifications } = await scheduleNotification();

    await notifications.schedule({ ...CONTENT, fireAt: 3_000 });

    expect(notifications.pending).toEqual([{ ...CONTENT, fireAt: 3_000 }]);
  });

  it('rejects a fireAt in the past', async () => {
    const { notifications } = await scheduleNotification();

    await expect(notifications.schedule({ ...CONTENT, fireAt: 999 })).rejects.toThrow('fireAt 999');
  });

  it('moves a due notification from pending to displayed', async () => {
    const { clock, notifications } = await scheduleNotification();
    clock.setTime(2_000);

    notifications.deliverDue();

    expect(notifications).toMatchObject({ pending: [], displayed: [CONTENT] });
  });

  it('lists a lost notification when keepIds is set', async () => {
    const { notifications } = await scheduleNotification();

    notifications.losePending({ keepIds: true });

    expect(notifications.pending).toEqual([]);
    expect(await notifications.listPendingIds()).toEqual(['alert-1']);
  });

  it('reports a press that precedes the listener', async () => {
    const { notifications } = await scheduleNotification();

    notifications.pressNotification('item-1');

    expect(await new Promise(notifications.addPressListener)).toBe('item-1');
  });
});
