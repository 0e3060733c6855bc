import { z } from 'zod';

import { settingsSchema } from '../../settings';
import { encodeSort, sortRecordSchema } from './sortRecord';

const settingsRecordSchema = z
  .object({
    language: z.enum(['system', 'en', 'ko', 'ja']),
    appearance: z.enum(['system', 'light', 'dark']),
    defaultCurrency: z.string(),
    alertHour: z.int(),
    alertMinute: z.int(),
    trashRetentionDays: z.int(),
    diagnosticsOptIn: z.boolean(),
    homeSort: sortRecordSchema,
  })
  .pipe(settingsSchema.omit({ lastFullExportAt: true }));

export const headerRecordSchema = z.object({
  filtered: z.boolean(),
  settings: settingsRecordSchema.nullable(),
});

export type BackupHeader = z.output<typeof headerRecordSchema>;

export function encodeHeader(header: BackupHeader): z.input<typeof headerRecordSchema> {
  const { filtered, settings } = header;
  return {
    filtered,
    settings: settings && {
      language: settings.language,
      appearance: settings.appearance,
      defaultCurrency: settings.defaultCurrency,
      alertHour: settings.alertHour,
      alertMinute: settings.alertMinute,
      trashRetentionDays: settings.trashRetentionDays,
      diagnosticsOptIn: settings.diagnosticsOptIn,
      homeSort: encodeSort(settings.homeSort),
    },
  };
}
