import type { Clock } from '../../src/services/device';
import type {
  NotificationContent,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the next prompt. Null if the system no longer prompts. */
  promptAnswer: 'granted' | 'denied' | null;
  permissionRequestCount: number;
  settingsOpenCount: number;
  channelName: string | null;
  /** In `fireAt` order. */
  pending: ScheduledNotification[];
  displayed: NotificationContent[];
  /** Delivers the pending notifications whose `fireAt` has been reached. */
  deliverDue(): void;
  /** Empties `pending`. With `keepIds`, `listPendingIds` still lists them, as on Android. */
  losePending(options?: { keepIds: boolean }): void;
  /** Presses a notification. Without a listener, the press waits for one, as at a cold start. */
  pressNotification(itemId: string): void;
}

const IOS_MAX_PENDING_COUNT = 64;

export function createFakeNotifications(
  clock: Clock,
  initialPermission: NotificationPermission = 'granted',
): FakeNotifications {
  const pressListeners = new Set<(itemId: string) => void>();
  const unreportedItemIds: string[] = [];
  const lostIds = new Set<string>();

  function assertChannelConfigured(): void {
    if (fake.channelName === null) throw new Error('configureChannel has not been called');
  }

  function removePending(ids: readonly string[]): void {
    fake.pending = fake.pending.filter(({ id }) => !ids.includes(id));
    ids.forEach(id => lostIds.delete(id));
  }

  /** Without permission, the system drops the notification and reports no error. */
  function showNotification({ id, itemId, title, body }: NotificationContent): void {
    if (fake.permission === 'granted') fake.displayed.push({ id, itemId, title, body });
  }

  const fake: FakeNotifications = {
    permission: initialPermission,
    promptAnswer: initialPermission === 'undetermined' ? 'granted' : null,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    channelName: null,
    pending: [],
    displayed: [],

    getPermission: async () => fake.permission,

    async requestPermission() {
      fake.permissionRequestCount += 1;
      fake.permission = fake.promptAnswer ?? fake.permission;
      fake.promptAnswer = null;
      return fake.permission;
    },

    async openSettings() {
      fake.settingsOpenCount += 1;
    },

    async configureChannel(channelName) {
      fake.channelName = channelName;
    },

    listPendingIds: async () => [...fake.pending.map(({ id }) => id), ...lostIds],

    async schedule(notification) {
      assertChannelConfigured();
      if (notification.fireAt <= clock.now()) {
        throw new Error(`fireAt ${notification.fireAt} must be later than ${clock.now()}`);
      }
      removePending([notification.id]);
      fake.pending = [...fake.pending, { ...notification }]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, IOS_MAX_PENDING_COUNT);
    },

    cancel: async ids => removePending(ids),

    async display(notification) {
      assertChannelConfigured();
      showNotification(notification);
    },

    addPressListener(listener) {
      pressListeners.add(listener);
      // The phone reads the launching press asynchronously.
      void Promise.resolve().then(() =>
        unreportedItemIds.splice(0).forEach(fake.pressNotification),
      );
      return () => {
        pressListeners.delete(listener);
      };
    },

    deliverDue() {
      const dueNotifications = fake.pending.filter(({ fireAt }) => fireAt <= clock.now());
      removePending(dueNotifications.map(({ id }) => id));
      dueNotifications.forEach(showNotification);
    },

    losePending(options) {
      if (options?.keepIds) fake.pending.forEach(({ id }) => lostIds.add(id));
      fake.pending = [];
    },

    pressNotification(itemId) {
      if (pressListeners.size === 0) unreportedItemIds.push(itemId);
      pressListeners.forEach(listener => listener(itemId));
    },
  };
  return fake;
}
