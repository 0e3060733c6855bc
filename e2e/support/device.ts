import type { Page } from '@playwright/test';
import { milliseconds } from 'date-fns/milliseconds';

import type {} from '../../dev/deviceControls';
import type { NotificationPermission } from '../../src/services/notifications';
import { waitForApp } from './openApp';

export type Device = ReturnType<typeof createDevice>;

/** Gives a spec the controls of the preview's panel. */
export function createDevice(page: Page, allowConsoleMessage: (pattern: RegExp) => void) {
  return {
    advanceClock: (duration: { days?: number; hours?: number; minutes?: number }) =>
      page.evaluate(value => window.deviceControls.advanceClock(value), milliseconds(duration)),

    setNotificationPermission: (permission: NotificationPermission) =>
      page.evaluate(value => window.deviceControls.setNotificationPermission(value), permission),

    setPhotoAccessDenied: (isDenied: boolean) =>
      page.evaluate(value => window.deviceControls.setPhotoAccessDenied(value), isDenied),

    listPendingNotifications: () =>
      page.evaluate(() => window.deviceControls.listPendingNotifications()),

    async setDiskFull(isFull: boolean) {
      allowConsoleMessage(/disk is full|ENOSPC|storageFull/);
      await page.evaluate(value => window.deviceControls.setDiskFull(value), isFull);
    },

    setDatabaseSlow: (isSlow: boolean) =>
      page.evaluate(value => window.deviceControls.setDatabaseSlow(value), isSlow),

    async setDatabaseUnreadable(isUnreadable: boolean) {
      allowConsoleMessage(/disk I\/O error|^Startup failed/);
      await page.evaluate(
        value => window.deviceControls.setDatabaseUnreadable(value),
        isUnreadable,
      );
    },

    async relaunchApp() {
      await page.reload();
      await waitForApp(page);
    },

    /** Relaunches without the app's files, which IndexedDB holds. The database is kept. */
    async deleteFiles() {
      await page.evaluate(() => void indexedDB.deleteDatabase('keyval-store'));
      await this.relaunchApp();
    },
  };
}
