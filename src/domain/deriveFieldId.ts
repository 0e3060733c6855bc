import uuid from 'react-native-uuid';

import type { Category } from './category';
import type { Field } from './field';

export function hasOtherType(target: Category, fieldId: string, field: Field): boolean {
  return target.fields.some(({ id, type }) => id === fieldId && type !== field.type);
}

/**
 * Returns the id for a copy of `field` in `target`. It is a hash, so a move or merge on any device
 * makes the same copy. The ids of `reservedFields` are skipped, and so is a retyped copy.
 */
export function deriveFieldId(
  field: Field,
  target: Category,
  reservedFields: readonly Pick<Field, 'id'>[] = [],
): string {
  for (let attempt = 0; ; attempt++) {
    const fieldId = String(uuid.v5(`${field.id} ${field.type} ${attempt}`, target.id));
    if (!reservedFields.some(({ id }) => id === fieldId) && !hasOtherType(target, fieldId, field)) {
      return fieldId;
    }
  }
}
