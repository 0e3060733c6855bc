import { createZip } from '../../dev/services/zip';
import type { Services } from '../../src/services';
import type { LocaleInfo } from '../../src/services/device';
import type { NotificationPermission } from '../../src/services/notifications';
import { createNodeCrypto } from './crypto';
import {
  createFakeClock,
  createFakeDeviceLocale,
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLogger,
  createFakeSettingsCache,
  createFakeSplashScreen,
  type Instant,
} from './device';
import { createFakeDocumentPicker, createFakePdfRenderer, createFakeShareSheet } from './documents';
import { createFakeFileSystem } from './fileSystem';
import { createFakeNotifications } from './notifications';
import { createFakePhotoPicker, createFakePhotoResizer } from './photos';
import { createFakeSqlite } from './sqlite';

export interface TestServicesOptions {
  now?: Instant;
  locale?: Partial<LocaleInfo>;
  notificationPermission?: NotificationPermission;
  /** The initial database file, from `sqlite.exportBytes`. */
  databaseBytes?: Uint8Array;
}

export type TestServices = ReturnType<typeof createTestServices>;

// The fake components import React Native, which logic tests and the benchmark cannot load.
function MissingComponent(): never {
  throw new Error('Render with renderApp or renderComponent, which add Dialog and DateTimePicker');
}

export function createTestServices(options: TestServicesOptions = {}) {
  const clock = createFakeClock(options.now);
  const fileSystem = createFakeFileSystem(clock);

  return {
    clock,
    crypto: createNodeCrypto(),
    deviceLocale: createFakeDeviceLocale(options.locale),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications(clock, options.notificationPermission),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    photoPicker: createFakePhotoPicker(fileSystem),
    photoResizer: createFakePhotoResizer(fileSystem),
    settingsCache: createFakeSettingsCache(),
    shareSheet: createFakeShareSheet(fileSystem),
    splashScreen: createFakeSplashScreen(),
    sqlite: createFakeSqlite(options.databaseBytes),
    zip: createZip(fileSystem),
    DateTimePicker: MissingComponent,
    Dialog: MissingComponent,
  } satisfies Services;
}
