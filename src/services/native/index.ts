import { Platform } from 'react-native';

import type { Services } from '..';
import { crypto } from './crypto';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { clock, deviceLocale, haptics, lifecycle, settingsCache, splashScreen } from './device';
import { Dialog } from './dialog/Dialog';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { logger } from './logger';
import { notifications } from './notifications';
import { pdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { photoResizer } from './photoResizer';
import { shareSheet } from './shareSheet';
import { createSqlite } from './sqlite';
import { zip } from './zip';

export function createNativeServices(): Services {
  return {
    clock,
    crypto,
    deviceLocale,
    documentPicker,
    fileSystem,
    haptics,
    lifecycle,
    logger,
    notifications,
    pdfRenderer,
    photoPicker,
    photoResizer,
    settingsCache,
    shareSheet,
    splashScreen,
    sqlite: createSqlite(),
    zip,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    Dialog,
  };
}
