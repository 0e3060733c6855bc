import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { lightColors } from '../../theme/tokens';
import type { NotificationContent, NotificationPermission, Notifications } from '../notifications';
import { addPressListener, buildPressData } from './notificationPresses';

const CHANNEL_ID = 'alerts';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function resolvePermission(settings: NotificationSettings): Promise<NotificationPermission> {
  // Android users can block the channel while the app itself stays authorized.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return isChannelBlocked ? 'denied' : PERMISSIONS[settings.authorizationStatus];
}

/** Without Android's exact alarm permission, Notifee discards an exact alarm and still resolves. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Android parses the title and body as HTML, and iOS displays them verbatim. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotification({ id, itemId, title, body }: NotificationContent): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: buildPressData(itemId),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const notifications: Notifications = {
  getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
  requestPermission: async () => resolvePermission(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  async configureChannel(channelName) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  },
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  async schedule(notification) {
    await notifee.createTriggerNotification(buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.fireAt,
      alarmManager: { type: await selectAlarmType() },
    });
  },
  cancel: ids => notifee.cancelTriggerNotifications([...ids]),
  async display(notification) {
    await notifee.displayNotification(buildNotification(notification));
  },
  addPressListener,
};
