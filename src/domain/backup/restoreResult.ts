import { getRequired, indexById } from '../collections';
import { listPhotos } from '../fieldValue';
import type { ItemRecord } from '../item';
import type { Definitions } from './definitions';

export type RestoreMode = 'merge' | 'replace';

export const OUTCOMES = ['added', 'updated', 'kept'] as const;
export const COUNTED_KINDS = [
  'items',
  'entries',
  'photos',
  'categories',
  'fields',
  'tabs',
  'statistics',
] as const;

export type Outcome = (typeof OUTCOMES)[number];
export type CountedKind = (typeof COUNTED_KINDS)[number];

/** A kind without a key has a count of 0. */
export type RecordCounts = Partial<Record<CountedKind, number>>;

export interface RestoreResult {
  /** Kept entries, photos and fields are not counted. An updated photo had lost its file. */
  counts: Record<Outcome, RecordCounts>;
  /** The backup's categories whose name belongs to a different local category. */
  renamedCategories: { oldName: string; newName: string }[];
  /** The backup's items that stay in Trash, because trashing them was the later update. */
  trashedItemIds: string[];
  /** Whether any item on the device now has an alert ahead. */
  hasAlerts: boolean;
}

export function createRestoreResult(): RestoreResult {
  return {
    counts: { added: {}, updated: {}, kept: {} },
    renamedCategories: [],
    trashedItemIds: [],
    hasAlerts: false,
  };
}

/** Merge functions return the `local` object itself if it is kept. */
function getOutcome(local: object | undefined, merged: object): Outcome {
  if (local === undefined) {
    return 'added';
  }
  return merged === local ? 'kept' : 'updated';
}

export function addCount(counts: RecordCounts, kind: CountedKind, count = 1): void {
  if (count > 0) {
    counts[kind] = (counts[kind] ?? 0) + count;
  }
}

export function countItem(
  { counts, trashedItemIds }: RestoreResult,
  local: ItemRecord | undefined,
  merged: ItemRecord,
): void {
  const localPhotoCount = local ? listPhotos(local.values).length : 0;
  addCount(counts[getOutcome(local, merged)], 'items');
  addCount(counts.added, 'entries', merged.entries.length - (local?.entries.length ?? 0));
  addCount(counts.added, 'photos', listPhotos(merged.values).length - localPhotoCount);
  if (merged.deletedAt !== null) {
    trashedItemIds.push(merged.id);
  }
}

export function countDefinitions(
  { counts, renamedCategories }: RestoreResult,
  { local, incoming, merged }: Record<'local' | 'incoming' | 'merged', Definitions>,
): void {
  for (const kind of ['categories', 'tabs', 'statistics'] as const) {
    const localById = indexById<{ id: string }>(local[kind]);
    const mergedById = indexById<{ id: string }>(merged[kind]);
    for (const { id } of incoming[kind]) {
      addCount(counts[getOutcome(localById.get(id), getRequired(mergedById, id))], kind);
    }
  }

  const localCategories = indexById(local.categories);
  const mergedCategories = indexById(merged.categories);
  for (const { id, name: oldName } of incoming.categories) {
    const localCategory = localCategories.get(id);
    const { name: newName, fields } = getRequired(mergedCategories, id);
    if (localCategory) {
      addCount(counts.added, 'fields', fields.length - localCategory.fields.length);
    }
    if (newName !== oldName && newName !== localCategory?.name) {
      renamedCategories.push({ oldName, newName });
    }
  }
}
