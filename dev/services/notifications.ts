import type { NotificationContent, Notifications } from '../../src/services/notifications';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { clock } from './device';

const pressListeners = new Set<(itemId: string) => void>();
/** Presses that happened before the app subscribed. */
const unreportedItemIds: string[] = [];

function omitIds<Entry extends NotificationContent>(entries: Entry[], ids: readonly string[]) {
  return entries.filter(({ id }) => !ids.includes(id));
}

export function deliverDueNotifications(): void {
  const { pendingNotifications, displayedNotifications, notificationPermission } = getDeviceState();
  const dueNotifications = pendingNotifications.filter(({ fireAt }) => fireAt <= clock.now());
  if (dueNotifications.length === 0) {
    return;
  }
  const dueIds = dueNotifications.map(({ id }) => id);
  updateDeviceState({
    pendingNotifications: omitIds(pendingNotifications, dueIds),
    displayedNotifications:
      notificationPermission === 'granted'
        ? [...omitIds(displayedNotifications, dueIds), ...dueNotifications]
        : displayedNotifications,
  });
}

export function dismissNotifications(ids: readonly string[]): void {
  updateDeviceState({
    displayedNotifications: omitIds(getDeviceState().displayedNotifications, ids),
  });
}

export function pressNotification({ id, itemId }: NotificationContent): void {
  dismissNotifications([id]);
  if (pressListeners.size === 0) {
    unreportedItemIds.push(itemId);
  }
  pressListeners.forEach(listener => listener(itemId));
}

export const notifications: Notifications = {
  getPermission: async () => getDeviceState().notificationPermission,

  async requestPermission() {
    if (getDeviceState().notificationPermission === 'undetermined') {
      updateDeviceState({ notificationPermission: 'granted' });
    }
    return getDeviceState().notificationPermission;
  },
  async openSettings() {
    if (window.confirm('System settings: allow notifications from Keepist?')) {
      updateDeviceState({ notificationPermission: 'granted' });
    }
  },
  // Channels exist only on Android.
  configureChannel: async () => undefined,

  async listPendingIds() {
    deliverDueNotifications();
    return getDeviceState().pendingNotifications.map(({ id }) => id);
  },
  async schedule(notification) {
    if (notification.fireAt <= clock.now()) {
      throw new Error(`fireAt ${notification.fireAt} is in the past`);
    }
    const otherNotifications = omitIds(getDeviceState().pendingNotifications, [notification.id]);
    updateDeviceState({
      pendingNotifications: [...otherNotifications, notification].sort(
        (first, second) => first.fireAt - second.fireAt,
      ),
    });
  },
  async cancel(ids) {
    updateDeviceState({
      pendingNotifications: omitIds(getDeviceState().pendingNotifications, ids),
    });
  },
  async display(notification) {
    const { displayedNotifications, notificationPermission } = getDeviceState();
    if (notificationPermission === 'granted') {
      const otherNotifications = omitIds(displayedNotifications, [notification.id]);
      updateDeviceState({ displayedNotifications: [...otherNotifications, notification] });
    }
  },
  addPressListener(listener) {
    pressListeners.add(listener);
    unreportedItemIds.splice(0).forEach(itemId => listener(itemId));
    return () => pressListeners.delete(listener);
  },
};
