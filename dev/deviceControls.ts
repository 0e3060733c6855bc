import type { NotificationPermission } from '../src/services/notifications';
import { getDeviceState, updateDeviceState } from './deviceState';

/** The panel's actions. Playwright specs call them through `window.deviceControls`. */
export const deviceControls = {
  advanceClock(durationMs: number) {
    updateDeviceState({ clockOffsetMs: getDeviceState().clockOffsetMs + durationMs });
  },
  resetClock() {
    updateDeviceState({ clockOffsetMs: 0 });
  },
  setNotificationPermission(notificationPermission: NotificationPermission) {
    updateDeviceState({ notificationPermission });
  },
  setPhotoAccessDenied(isPhotoAccessDenied: boolean) {
    updateDeviceState({ isPhotoAccessDenied });
  },
  setDiskFull(isDiskFull: boolean) {
    updateDeviceState({ isDiskFull });
  },
  setDatabaseSlow(isDatabaseSlow: boolean) {
    updateDeviceState({ isDatabaseSlow });
  },
  setDatabaseUnreadable(isDatabaseUnreadable: boolean) {
    updateDeviceState({ isDatabaseUnreadable });
  },
  listPendingNotifications: () => getDeviceState().pendingNotifications,
};

declare global {
  interface Window {
    deviceControls: typeof deviceControls;
  }
}
