import { type FieldValues, listValueParts, replaceValue } from '../../fieldValue';
import { isEntryPropertyId } from '../../history/entryProperties';
import type { ItemRecord } from '../../item';
import type { FieldMapper } from './categoryMerge';

/** One side's version of an item, and the mapper from its category to the merged one. */
interface ItemVersion {
  item: ItemRecord;
  mapper: FieldMapper;
}

/** Returns the fields that hold a value, an entry's value or a change-log row of the item. */
function listUsedFieldIds({ values, entries, changes }: ItemRecord): string[] {
  const fieldIds = new Set([
    ...Object.keys(values),
    ...entries.flatMap(entry => Object.keys(entry.values)),
    ...changes.map(change => change.fieldId),
  ]);
  return [...fieldIds].filter(fieldId => !isEntryPropertyId(fieldId));
}

/** Returns the fields that `version` uses, and whose counterpart `otherVersion` does not use. */
function listUnpairedFieldIds(version: ItemVersion, otherVersion: ItemVersion): string[] {
  const otherIds = listUsedFieldIds(otherVersion.item).map(otherVersion.mapper.getTargetId);
  return listUsedFieldIds(version.item).filter(
    fieldId => !otherIds.includes(version.mapper.getTargetId(fieldId)),
  );
}

/** Undoes the change log. The result is keyed by the id of the item or of an entry. */
function getInitialValues(item: ItemRecord): Map<string, FieldValues> {
  const valuesByOwner = new Map([item, ...item.entries].map(({ id, values }) => [id, values]));
  for (const { entry, fieldId, oldValue } of [...item.changes].reverse()) {
    const ownerId = entry?.id ?? item.id;
    valuesByOwner.set(ownerId, replaceValue(valuesByOwner.get(ownerId) ?? {}, fieldId, oldValue));
  }
  return valuesByOwner;
}

/** Returns keys of a field's data that two versions share only if they inherited that data. */
function listOriginKeys({ item, mapper }: ItemVersion, fieldId: string): string[] {
  const changes = item.changes.filter(change => change.fieldId === fieldId);
  const valueKeys = [...getInitialValues(item)].flatMap(([ownerId, values]) => {
    const value = values[fieldId];
    return value ? [JSON.stringify([ownerId, listValueParts(value)])] : [];
  });
  const { type } = mapper.getSourceField(fieldId);
  return [...changes.map(change => change.id), ...valueKeys].map(key => `${type} ${key}`);
}

/** Returns the newer version's field id for each older field whose data it holds under that id. */
function findRelocations(older: ItemVersion, newer: ItemVersion): Map<string, string> {
  const relocations = new Map<string, string>();
  const candidateIds = new Set(listUnpairedFieldIds(newer, older));
  if (candidateIds.size === 0) return relocations;

  for (const olderId of listUnpairedFieldIds(older, newer)) {
    const originKeys = new Set(listOriginKeys(older, olderId));
    const newerId = [...candidateIds].find(candidateId =>
      listOriginKeys(newer, candidateId).some(key => originKeys.has(key)),
    );
    if (newerId !== undefined) {
      relocations.set(olderId, newerId);
      candidateIds.delete(newerId);
    }
  }
  return relocations;
}

/**
 * A move or an earlier merge can have put an item's data in any field of the same type. Returns a
 * mapper for the older version that follows it there, so that the merged item holds it once.
 */
export function followRelocatedFields(older: ItemVersion, newer: ItemVersion): FieldMapper {
  const relocations = findRelocations(older, newer);
  const targetIds = [...relocations.values()].map(newer.mapper.getTargetId);
  return {
    ...older.mapper,
    mapFieldId(fieldId) {
      const newerId = relocations.get(fieldId);
      return newerId ? newer.mapper.mapFieldId(newerId) : older.mapper.mapFieldId(fieldId);
    },
    hasSource: targetId => targetIds.includes(targetId) || older.mapper.hasSource(targetId),
  };
}
