import { areValuesEqual, type FieldValues, replaceValue } from './fieldValue';

/** Applies to `storedValues` only the fields in which `editedValues` differs from `baseValues`. */
export function mergeValueEdits(
  storedValues: FieldValues,
  baseValues: FieldValues,
  editedValues: FieldValues,
): FieldValues {
  return Object.keys({ ...baseValues, ...editedValues })
    .filter(fieldId => !areValuesEqual(baseValues[fieldId], editedValues[fieldId]))
    .reduce(
      (values, fieldId) => replaceValue(values, fieldId, editedValues[fieldId] ?? null),
      storedValues,
    );
}
