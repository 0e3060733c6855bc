import uuid from 'react-native-uuid';

import { type Category, getTitleField } from '../../category';
import type { Field } from '../../field';
import { getNameKey } from '../../text';

function hasOtherType(target: Category, fieldId: string, field: Field): boolean {
  return target.fields.some(({ id, type }) => id === fieldId && type !== field.type);
}

/**
 * Returns the id for a copy of `field` in `target`. It is a hash, so a later merge finds the same
 * copy. The ids of `reservedFields` are skipped, and so is a copy that was retyped since.
 */
export function deriveFieldId(
  field: Field,
  target: Category,
  reservedFields: readonly Field[] = [],
): string {
  for (let attempt = 0; ; attempt++) {
    const fieldId = String(uuid.v5(`${field.id} ${field.type} ${attempt}`, target.id));
    if (!reservedFields.some(({ id }) => id === fieldId) && !hasOtherType(target, fieldId, field)) {
      return fieldId;
    }
  }
}

function matchFieldsById(source: Category, target: Category): Map<string, string> {
  return new Map(
    source.fields.map(field => [
      field.id,
      hasOtherType(target, field.id, field)
        ? deriveFieldId(field, target, source.fields)
        : field.id,
    ]),
  );
}

function matchFieldsByLabel(source: Category, target: Category): Map<string, string> {
  const targetIds = new Map(source.fields.map(field => [field.id, deriveFieldId(field, target)]));
  targetIds.set(getTitleField(source).id, getTitleField(target).id);

  const unmatchedFields = source.fields.filter(
    field => !target.fields.some(({ id }) => id === targetIds.get(field.id)),
  );
  for (const field of unmatchedFields) {
    const usedIds = new Set(targetIds.values());
    const match = target.fields.find(
      ({ id, type, label }) =>
        !usedIds.has(id) && type === field.type && getNameKey(label) === getNameKey(field.label),
    );
    if (match) {
      targetIds.set(field.id, match.id);
    }
  }
  return targetIds;
}

/**
 * Maps each field id of `source` to a distinct id for `target`, which may not have that field yet.
 * Two versions of one category match by id; different categories by label and type, as in a move.
 */
export function matchFields(source: Category, target: Category): Map<string, string> {
  return source.id === target.id
    ? matchFieldsById(source, target)
    : matchFieldsByLabel(source, target);
}
