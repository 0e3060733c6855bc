import type { FieldType } from '../../field';
import { type FieldValues, listValueParts, replaceValue } from '../../fieldValue';
import { isEntryPropertyId } from '../../history/entryProperties';
import type { ItemRecord } from '../../item';
import type { FieldMapper } from './categoryMerge';

/** One side's version of an item, and the mapper from its category to the merged one. */
interface ItemVersion {
  item: ItemRecord;
  mapper: FieldMapper;
}

interface UsedField {
  id: string;
  type: FieldType;
  targetId: string;
  /** Identifies its change-log rows and initial values, which two versions share by inheritance. */
  originKeys: Set<string>;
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

/** Undoes the change log. The result is keyed by the id of the item or of an entry. */
function getInitialValues(item: ItemRecord): Map<string, FieldValues> {
  const valuesByOwner = new Map([item, ...item.entries].map(({ id, values }) => [id, values]));
  for (const { entry, fieldId, oldValue } of [...item.changes].reverse()) {
    const ownerId = entry?.id ?? item.id;
    valuesByOwner.set(ownerId, replaceValue(valuesByOwner.get(ownerId) ?? {}, fieldId, oldValue));
  }
  return valuesByOwner;
}

function listUsedFields({ item, mapper }: ItemVersion): UsedField[] {
  const initialValues = [...getInitialValues(item)];
  return listUsedFieldIds(item).map(id => {
    const changeIds = item.changes.filter(({ fieldId }) => fieldId === id).map(change => change.id);
    const valueKeys = initialValues.flatMap(([ownerId, { [id]: value }]) =>
      value ? [JSON.stringify([ownerId, listValueParts(value)])] : [],
    );
    const { type } = mapper.getSourceField(id);
    const originKeys = new Set([...changeIds, ...valueKeys]);
    return { id, type, targetId: mapper.getTargetId(id), originKeys };
  });
}

function hasSameOrigin(first: UsedField, second: UsedField): boolean {
  return (
    first.type === second.type && [...first.originKeys].some(key => second.originKeys.has(key))
  );
}

/** Leaves out each field whose data `otherFields` has under the same `targetId`. */
function listUnpairedFields(fields: UsedField[], otherFields: UsedField[]): UsedField[] {
  return fields.filter(
    field =>
      !otherFields.some(other => other.targetId === field.targetId && hasSameOrigin(field, other)),
  );
}

/** True for most items of a merge, which then need no comparison of their data. */
function isSameVersion(first: ItemRecord, second: ItemRecord): boolean {
  const joinFieldIds = (item: ItemRecord) => listUsedFieldIds(item).sort().join();
  return first.updatedAt === second.updatedAt && joinFieldIds(first) === joinFieldIds(second);
}

/** Maps the id of an older field to that of the newer field that holds its data instead. */
function findRelocations(older: ItemVersion, newer: ItemVersion): Map<string, string> {
  const relocations = new Map<string, string>();
  if (isSameVersion(older.item, newer.item)) return relocations;

  const olderFields = listUsedFields(older);
  const newerFields = listUsedFields(newer);
  const candidates = new Set(listUnpairedFields(newerFields, olderFields));
  for (const field of listUnpairedFields(olderFields, newerFields)) {
    const match = [...candidates].find(candidate => hasSameOrigin(field, candidate));
    if (match) {
      relocations.set(field.id, match.id);
      candidates.delete(match);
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
      if (newerId) return newer.mapper.mapFieldId(newerId);
      return targetIds.includes(older.mapper.getTargetId(fieldId))
        ? older.mapper.mapToCopyId(fieldId)
        : older.mapper.mapFieldId(fieldId);
    },
    hasSource: targetId => targetIds.includes(targetId) || older.mapper.hasSource(targetId),
  };
}
