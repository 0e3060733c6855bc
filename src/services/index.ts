import type { ComponentType } from 'react';

import type { DateTimePickerProps, DialogProps } from './components';
import type { Crypto } from './crypto';
import type {
  Clock,
  DeviceLocale,
  Haptics,
  Lifecycle,
  Logger,
  SettingsCache,
  SplashScreen,
} from './device';
import type { DocumentPicker, PdfRenderer, ShareSheet } from './documents';
import type { FileSystem } from './fileSystem';
import type { Notifications } from './notifications';
import type { PhotoPicker, PhotoResizer } from './photos';
import type { Sqlite } from './sqlite';
import type { Zip } from './zip';

/** Everything that the device provides. An entry point passes one implementation to `App`. */
export interface Services {
  clock: Clock;
  crypto: Crypto;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  lifecycle: Lifecycle;
  logger: Logger;
  notifications: Notifications;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  settingsCache: SettingsCache;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  sqlite: Sqlite;
  zip: Zip;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Dialog: ComponentType<DialogProps>;
}
