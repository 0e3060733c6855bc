import type { TFunction } from 'i18next';

import {
  COUNTED_KINDS,
  type CountedKind,
  type RecordCounts,
} from '../../domain/backup/restoreResult';

const COUNT_KEYS = {
  items: 'backup.counts.items',
  entries: 'backup.counts.entries',
  photos: 'common.photoCount',
  categories: 'common.categoryCount',
  fields: 'backup.counts.fields',
  tabs: 'backup.counts.tabs',
  statistics: 'backup.counts.statistics',
} as const satisfies Record<CountedKind, string>;

/** Returns text such as "12 items, 1 category", or an empty string if every count is 0. */
export function formatRecordCounts(t: TFunction, counts: RecordCounts): string {
  return COUNTED_KINDS.flatMap(kind => {
    const count = counts[kind] ?? 0;
    // No-break spaces keep each number on the line of its noun.
    return count > 0 ? [t(COUNT_KEYS[kind], { count }).replaceAll(' ', '\u00a0')] : [];
  }).join(t('backup.counts.separator'));
}
