import type { Field } from '../field';
import { getNameKey } from '../text';
import { listFieldConflicts } from './fieldConflict';
import { type FieldOverrides, listCandidateFields } from './fieldOverrides';
import type { SourceField } from './moveInventory';
import type { MoveTarget } from './moveTarget';

/** An earlier move can have added "Weight" as "Weight (2)". */
function getUnnumberedKey(label: string): string {
  return getNameKey(label).replace(/ \(\d+\)$/, '');
}

/**
 * Returns a distinct target field, by source field id, for those fields of one category that have
 * a match. Only an override can select a field with a conflict.
 */
export function matchTargetFields(
  sourceFields: readonly SourceField[],
  target: MoveTarget,
  overrides: FieldOverrides,
): Map<string, Field> {
  const createLabelRule =
    (getKey: (label: string) => string) => (source: SourceField, field: Field) =>
      overrides[source.field.id] === undefined &&
      getKey(source.field.label) === getKey(field.label) &&
      listFieldConflicts(source, field, target).length === 0;
  // In order of precedence.
  const matchRules = [
    (source: SourceField, field: Field) => overrides[source.field.id] === field.id,
    createLabelRule(getNameKey),
    createLabelRule(getUnnumberedKey),
  ];

  const matches = new Map<string, Field>();
  for (const isMatch of matchRules) {
    for (const source of sourceFields.filter(({ field }) => !matches.has(field.id))) {
      const usedFields = [...matches.values()];
      const match = listCandidateFields(source.field, target.category).find(
        field => !usedFields.includes(field) && isMatch(source, field),
      );
      if (match) matches.set(source.field.id, match);
    }
  }
  return matches;
}
