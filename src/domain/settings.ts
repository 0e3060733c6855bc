import { z } from 'zod';

import { isCurrencyCode } from './currencies';
import { currencySchema } from './field';
import { DEFAULT_SORT, itemSortSchema } from './itemQuery';
import { MAX_TRASH_RETENTION_DAYS, MIN_TRASH_RETENTION_DAYS } from './limits';

export const LANGUAGES = ['en', 'ko', 'ja'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  defaultCurrency: currencySchema,
  alertHour: z.int().min(0).max(23),
  alertMinute: z.int().min(0).max(59),
  trashRetentionDays: z.int().min(MIN_TRASH_RETENTION_DAYS).max(MAX_TRASH_RETENTION_DAYS),
  diagnosticsOptIn: z.boolean(),
  /** The order of Home's All tab. */
  homeSort: itemSortSchema,
  lastFullExportAt: z.int().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(regionCurrency: string | null): Settings {
  return {
    language: 'system',
    appearance: 'system',
    defaultCurrency: regionCurrency && isCurrencyCode(regionCurrency) ? regionCurrency : 'USD',
    alertHour: 9,
    alertMinute: 0,
    trashRetentionDays: 30,
    diagnosticsOptIn: false,
    homeSort: DEFAULT_SORT,
    lastFullExportAt: null,
  };
}
