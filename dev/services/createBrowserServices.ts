import type { Services } from '../../src/services';
import type { Sqlite } from '../../src/services/sqlite';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker/DateTimePicker';
import { clock, haptics, lifecycle, logger, settingsCache, splashScreen } from './device';
import { deviceLocale } from './deviceLocale';
import { Dialog } from './Dialog';
import { createDocumentPicker, createPdfRenderer, createShareSheet } from './documents';
import type { BlobFileSystem } from './fileSystem';
import { notifications } from './notifications';
import { createPhotoPicker, createPhotoResizer } from './photos';
import { createZip } from './zip';

export function createBrowserServices(sqlite: Sqlite, fileSystem: BlobFileSystem): Services {
  return {
    clock,
    crypto,
    deviceLocale,
    documentPicker: createDocumentPicker(fileSystem),
    fileSystem,
    haptics,
    lifecycle,
    logger,
    notifications,
    pdfRenderer: createPdfRenderer(fileSystem),
    photoPicker: createPhotoPicker(fileSystem),
    photoResizer: createPhotoResizer(fileSystem),
    settingsCache,
    shareSheet: createShareSheet(fileSystem),
    splashScreen,
    sqlite,
    zip: createZip(fileSystem),
    DateTimePicker,
    Dialog,
  };
}
