import type { Field } from '../field';
import { getChoices } from '../fieldEdit';
import { MAX_CHOICE_COUNT } from '../limits';
import type { SourceField } from './moveInventory';
import { listMissingChoices, type MoveTarget } from './moveTarget';

/** A reason why data would not keep its meaning, or not fit, in a field of the same type. */
export type FieldConflict = 'choiceLimit' | 'unit' | 'totals' | 'currentValue';

/** Returns the conflicts that follow from the two fields' options alone. */
export function listMeaningConflicts(field: Field, targetField: Field): FieldConflict[] {
  const conflicts: FieldConflict[] = [];
  // Units are compared exactly, since their case can matter, as in mW and MW.
  if (
    field.type === 'number' &&
    targetField.type === 'number' &&
    field.options.unit !== targetField.options.unit
  ) {
    conflicts.push('unit');
  }
  if (
    field.type === 'amount' &&
    targetField.type === 'amount' &&
    field.options.isInTotals !== targetField.options.isInTotals
  ) {
    conflicts.push('totals');
  }
  return conflicts;
}

export function listFieldConflicts(
  source: SourceField,
  targetField: Field,
  target: MoveTarget,
): FieldConflict[] {
  const conflicts: FieldConflict[] = [];
  if (
    getChoices(targetField).length + listMissingChoices(source, targetField).length >
    MAX_CHOICE_COUNT
  ) {
    conflicts.push('choiceLimit');
  }
  conflicts.push(...listMeaningConflicts(source.field, targetField));
  if (activatesEntryValues(source, targetField, target)) {
    conflicts.push('currentValue');
  }
  return conflicts;
}

/**
 * A field that is no longer repeatable keeps its entry values, and ignores them. In a repeatable
 * field they would become current values again, whichever side they are on.
 */
function activatesEntryValues(
  { field, content }: SourceField,
  targetField: Field,
  target: MoveTarget,
): boolean {
  const isTargetRepeatable = target.category.isRepeatable && targetField.isRepeatable;
  if (content.entryValueCount === 0 || field.isRepeatable === isTargetRepeatable) {
    return false;
  }
  return isTargetRepeatable || target.fieldIdsWithEntryValues.includes(targetField.id);
}
