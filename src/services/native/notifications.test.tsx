import { AlarmType, AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

import { notifications } from './notifications';

// Only the native module is replaced, so Notifee's own validators check every request.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotificationsWithIds: jest.fn(),
    createChannel: jest.fn(async () => null),
    createTriggerNotification: jest.fn(async () => null),
    displayNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
    })),
    getTriggerNotificationIds: async () => ['alert-1'],
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(),
    requestPermission: async () => ({ authorizationStatus: 0 }),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const NOW = 1_800_000_000_000;
const ALERT = {
  id: 'alert-1',
  itemId: 'item-1',
  title: '<b>M&M</b>',
  body: 'Expires today',
  fireAt: 1_800_000_060_000,
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps authorizationStatus %i to %s', async (authorizationStatus, expectedPermission) => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

it('returns the result of the permission prompt', async () => {
  expect(await notifications.requestPermission()).toBe('denied');
});

it('schedules a notification for fireAt', async () => {
  await notifications.schedule(ALERT);

  expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'alert-1', body: 'Expires today', data: { itemId: 'item-1' } },
    { timestamp: 1_800_000_060_000 },
  ]);
});

it('rejects a fireAt in the past', async () => {
  await expect(notifications.schedule({ ...ALERT, fireAt: NOW - 1 })).rejects.toThrow('future');
});

it('lists the pending ids', async () => {
  expect(await notifications.listPendingIds()).toEqual(['alert-1']);
});

it('displays markup in a title as text', async () => {
  await notifications.display(ALERT);

  const [{ title }] = nativeModule.displayNotification.mock.lastCall;
  expect(title).toBe(Platform.select({ ios: '<b>M&M</b>', android: '&lt;b>M&amp;M&lt;/b>' }));
});

if (Platform.OS === 'ios') {
  it('plays the default sound', async () => {
    await notifications.display(ALERT);

    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      { ios: { sound: 'default' } },
    ]);
  });

  it('cancels only pending notifications', async () => {
    await notifications.cancel(['alert-1']);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['alert-1']);
  });

  it("opens the app's settings", async () => {
    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, uses %s', async (setting, expectedType) => {
    nativeModule.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[setting] },
    });

    await notifications.schedule(ALERT);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
  });

  it('reports a blocked channel as denied', async () => {
    nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('creates a channel with the default sound', async () => {
    await notifications.configureChannel('알림');

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      { id: 'alerts', name: '알림', sound: 'default' },
    ]);
  });

  it('launches the app on press', async () => {
    await notifications.display(ALERT);

    const [{ android }] = nativeModule.displayNotification.mock.lastCall;
    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it('cancels only pending notifications', async () => {
    const triggerNotificationType = 2;

    await notifications.cancel(['alert-1']);

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['alert-1'],
      triggerNotificationType,
      null,
    );
  });

  it("opens the app's notification settings", async () => {
    await notifications.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
}
