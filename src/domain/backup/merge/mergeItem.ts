import { listEntryChanges, listValueChanges } from '../../changeLog';
import { getRequired, indexById } from '../../collections';
import { areValuesEqual } from '../../fieldValue';
import { isEntryPropertyId } from '../../history/entryProperties';
import type { ItemRecord, RepeatEntry, ValueChange } from '../../item';
import type { CategoryMerge, FieldMapper, Side } from './categoryMerge';
import {
  mapValues,
  type MergeTarget,
  mergeValues,
  type NewerSide,
  orderSides,
} from './mergeValues';
import { followRelocatedFields } from './relocatedFields';
import { uniteById } from './uniteById';

function mapEntry(entry: RepeatEntry, mapper: FieldMapper): RepeatEntry {
  return { ...entry, values: mapValues(entry.values, mapper) };
}

function mapChange(change: ValueChange, mapper: FieldMapper): ValueChange {
  if (isEntryPropertyId(change.fieldId)) return change;
  return { ...change, fieldId: mapper.mapFieldId(change.fieldId) };
}

/** Fits an item that only the backup has to its merged category. */
export function mapNewItem(incoming: ItemRecord, categories: CategoryMerge): ItemRecord {
  const mapper = categories.getFieldMapper('incoming', incoming.categoryId, incoming.categoryId);
  if (mapper.isIdentity) {
    return incoming;
  }
  return {
    ...incoming,
    values: mapValues(incoming.values, mapper),
    entries: incoming.entries.map(entry => mapEntry(entry, mapper)),
    changes: incoming.changes.map(change => mapChange(change, mapper)),
  };
}

function getNewerSide(localTime: number, incomingTime: number, tiedSide: NewerSide): NewerSide {
  if (localTime === incomingTime) {
    return tiedSide;
  }
  return incomingTime > localTime ? 'incoming' : 'local';
}

function createMergeTarget(
  items: Record<Side, ItemRecord>,
  newerSide: NewerSide,
  categories: CategoryMerge,
): MergeTarget {
  const [firstSide, secondSide] = orderSides(newerSide);
  const { categoryId } = items[firstSide];
  const mappers = {
    local: categories.getFieldMapper('local', items.local.categoryId, categoryId),
    incoming: categories.getFieldMapper('incoming', items.incoming.categoryId, categoryId),
  };
  mappers[secondSide] = followRelocatedFields(
    { item: items[secondSide], mapper: mappers[secondSide] },
    { item: items[firstSide], mapper: mappers[firstSide] },
  );
  return { categories, categoryId, mappers };
}

function mergeEntries(
  local: ItemRecord,
  incoming: ItemRecord,
  tiedSide: NewerSide,
  target: MergeTarget,
): RepeatEntry[] {
  return uniteById(local.entries, incoming.entries, {
    mapLocal: entry => mapEntry(entry, target.mappers.local),
    mapIncoming: entry => mapEntry(entry, target.mappers.incoming),
    mergeBoth(localEntry, incomingEntry) {
      const newerSide = getNewerSide(localEntry.updatedAt, incomingEntry.updatedAt, tiedSide);
      const values = { local: localEntry.values, incoming: incomingEntry.values };
      const newerEntry = newerSide === 'incoming' ? incomingEntry : localEntry;
      return { ...newerEntry, values: mergeValues(values, newerSide, target) };
    },
  });
}

function uniteChanges(local: ItemRecord, incoming: ItemRecord, { mappers }: MergeTarget) {
  const mapLocal = (change: ValueChange) => mapChange(change, mappers.local);
  return uniteById(local.changes, incoming.changes, {
    mapLocal,
    mergeBoth: mapLocal,
    mapIncoming: change => mapChange(change, mappers.incoming),
  });
}

/** Compares the item's own values, and the content of each entry that it has locally. */
function listMergeChanges(
  local: ItemRecord,
  merged: ItemRecord,
  localMapper: FieldMapper,
  now: number,
): ValueChange[] {
  const localItem = { ...local, values: mapValues(local.values, localMapper) };
  const mergedEntries = indexById(merged.entries);
  return [
    ...listValueChanges(localItem, merged.values, now),
    ...local.entries.flatMap(entry =>
      listEntryChanges(mapEntry(entry, localMapper), getRequired(mergedEntries, entry.id), now),
    ),
  ];
}

/** Photos are united, never overwritten. The backup's own log can already record an overwrite. */
function isUnloggedOverwrite(change: ValueChange, incomingChanges: readonly ValueChange[]) {
  const { entry, fieldId, oldValue } = change;
  return (
    oldValue !== null &&
    oldValue.type !== 'photo' &&
    !incomingChanges.some(
      other =>
        other.entry?.id === entry?.id &&
        other.fieldId === fieldId &&
        areValuesEqual(other.oldValue, oldValue),
    )
  );
}

/** Merges two versions of one item. Returns `local` itself if the backup adds nothing to it. */
export function mergeItem(
  local: ItemRecord,
  incoming: ItemRecord,
  categories: CategoryMerge,
  now: number,
): ItemRecord {
  // A move can map a value to any field, so uniting the two sides' values could duplicate it.
  const isMoved = local.categoryId !== incoming.categoryId;
  const newerSide = getNewerSide(
    local.updatedAt,
    incoming.updatedAt,
    isMoved ? 'local' : 'neither',
  );
  const newerItem = newerSide === 'incoming' ? incoming : local;
  const target = createMergeTarget({ local, incoming }, newerSide, categories);
  // Trashing counts as an update, but does not change updatedAt.
  const isTrashed =
    local.deletedAt !== null && (newerItem === local || local.deletedAt >= incoming.updatedAt);

  const merged = {
    ...newerItem,
    deletedAt: isTrashed ? local.deletedAt : null,
    values: mergeValues({ local: local.values, incoming: incoming.values }, newerSide, target),
    entries: mergeEntries(local, incoming, isMoved ? newerSide : 'neither', target),
    changes: uniteChanges(local, incoming, target),
  };
  const incomingChanges = merged.changes.slice(local.changes.length);
  const mergeChanges = listMergeChanges(local, merged, target.mappers.local, now);
  const isKept =
    newerItem === local &&
    incomingChanges.length === 0 &&
    mergeChanges.length === 0 &&
    merged.entries.every((entry, index) => entry.updatedAt === local.entries[index]?.updatedAt);
  if (isKept) {
    return local;
  }
  const overwrites = mergeChanges.filter(change => isUnloggedOverwrite(change, incomingChanges));
  return { ...merged, changes: [...merged.changes, ...overwrites] };
}
