import type { Category } from '../category';
import type { Field } from '../field';

export const NEW_FIELD = 'new';
export const DROP_FIELD = 'drop';

/** The id of a stored field of the target category, `NEW_FIELD` or `DROP_FIELD`. */
export type FieldDestination = string;

/** The destinations that the user chose, keyed by source field id. */
export type FieldOverrides = Record<string, FieldDestination>;

export interface FieldOverride {
  sourceCategory: Category;
  fieldId: string;
  destination: FieldDestination;
}

/** Returns the fields of `targetCategory` that `field` can be mapped to. */
export function listCandidateFields(field: Field, targetCategory: Category): Field[] {
  return targetCategory.fields.slice(1).filter(({ type }) => type === field.type);
}

/** An item has one value per field, so a field of the same category gives up `destination`. */
export function setFieldOverride(
  overrides: FieldOverrides,
  { sourceCategory, fieldId, destination }: FieldOverride,
): FieldOverrides {
  const isExclusive = destination !== NEW_FIELD && destination !== DROP_FIELD;
  const newOverrides = { ...overrides };
  for (const { id } of sourceCategory.fields) {
    if (isExclusive && overrides[id] === destination) delete newOverrides[id];
  }
  return { ...newOverrides, [fieldId]: destination };
}
