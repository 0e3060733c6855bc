import { getTitleField } from '../category';
import type { Field } from '../field';
import { getChoices } from '../fieldEdit';
import type { FieldValue, FieldValues } from '../fieldValue';
import { isEntryPropertyId } from '../history/entryProperties';
import type { ItemRecord, ValueChange } from '../item';
import { getNameKey } from '../text';
import { getUpdateTime } from '../updateTime';
import { type FieldMapping, getTargetFields, type MovePlan } from './planMove';

interface ValueMapper {
  targetFieldId: string;
  mapValue: (value: FieldValue) => FieldValue;
}

/** Keyed by source field id. The data of a field without a key is dropped. */
type ValueMappers = Map<string, ValueMapper>;

/** Returns a function that expresses an item of a source category in the target's fields. */
export function createRecordMapper(
  plan: MovePlan,
  now: number,
): (record: ItemRecord) => ItemRecord {
  const mappers = createValueMappers(plan);
  return record => ({
    ...record,
    categoryId: plan.targetCategory.id,
    values: mapValues(record.values, mappers),
    entries: record.entries.map(entry => ({ ...entry, values: mapValues(entry.values, mappers) })),
    changes: record.changes.flatMap(change => mapChange(change, mappers) ?? []),
    updatedAt: getUpdateTime(record, now),
  });
}

function createValueMappers(plan: MovePlan): ValueMappers {
  const mappers: ValueMappers = new Map();
  const titleFieldId = getTitleField(plan.targetCategory).id;
  for (const { category, fields } of plan.sources) {
    mappers.set(getTitleField(category).id, {
      targetFieldId: titleFieldId,
      mapValue: value => value,
    });
    for (const mapping of fields) {
      const { plannedField } = getTargetFields(plan, mapping);
      if (plannedField) mappers.set(mapping.field.id, createValueMapper(mapping, plannedField));
    }
  }
  return mappers;
}

/** A choice takes the target's spelling, since a dropdown cannot list both "New" and "new". */
function createValueMapper({ content }: FieldMapping, targetField: Field): ValueMapper {
  const choicesByKey = new Map(getChoices(targetField).map(choice => [getNameKey(choice), choice]));
  const spellings = new Map(
    content.choices.map(choice => [choice, choicesByKey.get(getNameKey(choice))]),
  );
  return {
    targetFieldId: targetField.id,
    mapValue: value =>
      value.type === 'dropdown'
        ? { ...value, text: spellings.get(value.text) ?? value.text }
        : value,
  };
}

function mapValues(values: FieldValues, mappers: ValueMappers): FieldValues {
  const mappedValues: FieldValues = {};
  for (const [fieldId, value] of Object.entries(values)) {
    const mapper = mappers.get(fieldId);
    if (mapper) mappedValues[mapper.targetFieldId] = mapper.mapValue(value);
  }
  return mappedValues;
}

function mapChange(change: ValueChange, mappers: ValueMappers): ValueChange | undefined {
  if (isEntryPropertyId(change.fieldId)) return change;
  const mapper = mappers.get(change.fieldId);
  return (
    mapper && {
      ...change,
      fieldId: mapper.targetFieldId,
      oldValue: change.oldValue && mapper.mapValue(change.oldValue),
      newValue: change.newValue && mapper.mapValue(change.newValue),
    }
  );
}
