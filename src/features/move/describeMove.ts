import type { TFunction } from 'i18next';

import { isStatisticsDateField } from '../../domain/category';
import type { Field } from '../../domain/field';
import { getChoices } from '../../domain/fieldEdit';
import { MAX_CHOICE_COUNT } from '../../domain/limits';
import type { FieldConflict } from '../../domain/move/fieldConflict';
import {
  countAddedFields,
  listDateChanges,
  listDroppedFields,
  listUnfilledRequiredFields,
} from '../../domain/move/moveEffects';
import type { SourceField } from '../../domain/move/moveInventory';
import type { MovePlan } from '../../domain/move/planMove';

/** Returns the counts of a field's data, as in "3 values, 1 logged change". */
export function describeContent(t: TFunction, { field, content }: SourceField): string {
  const count = content.ownValueCount + content.entryValueCount;
  return [
    count > 0 && t(field.type === 'photo' ? 'common.photoCount' : 'move.valueCount', { count }),
    content.changeCount > 0 && t('move.changeCount', { count: content.changeCount }),
  ]
    .filter(Boolean)
    .join(t('move.listSeparator'));
}

export function describeConflict(
  t: TFunction,
  conflict: FieldConflict,
  sourceField: Field,
  targetField: Field,
): string {
  const getUnit = (field: Field) =>
    (field.type === 'number' && field.options.unit) || t('move.noUnit');
  switch (conflict) {
    case 'choiceLimit':
      return t('errors.tooManyChoices', { max: MAX_CHOICE_COUNT });
    case 'unit':
      return t('move.conflicts.unit', { from: getUnit(sourceField), to: getUnit(targetField) });
    case 'totals': {
      const isInTotals = targetField.type === 'amount' && targetField.options.isInTotals;
      return t(isInTotals ? 'move.conflicts.entersTotals' : 'move.conflicts.leavesTotals');
    }
    case 'currentValue':
      return t('move.conflicts.currentValue');
  }
}

/** Returns what sets a candidate apart from other fields of its type, if anything. */
export function describeCandidate(t: TFunction, field: Field): string | undefined {
  if (field.type === 'number') return field.options.unit;
  return isStatisticsDateField(field) ? t('move.statisticsDate') : undefined;
}

/** Returns the ways in which the move widens a stored field of the target. */
export function listFieldChangeNotes(
  t: TFunction,
  storedField: Field,
  plannedField: Field,
): string[] {
  const getMaxPhotos = (field: Field) => (field.type === 'photo' ? field.options.maxPhotos : 0);
  const addedChoiceCount = getChoices(plannedField).length - getChoices(storedField).length;
  const maxPhotos = getMaxPhotos(plannedField);
  return [
    addedChoiceCount > 0 && t('move.notes.addedChoices', { count: addedChoiceCount }),
    maxPhotos > getMaxPhotos(storedField) && t('move.notes.photoLimit', { max: maxPhotos }),
    plannedField.isRepeatable && !storedField.isRepeatable && t('move.notes.repeatable'),
  ].filter(note => note !== false);
}

/** Returns one sentence for each effect on the target category as a whole. */
export function listTargetEffects(t: TFunction, plan: MovePlan): string[] {
  const { name, isRepeatable } = plan.targetCategory;
  const count = countAddedFields(plan);
  const requiredLabels = listUnfilledRequiredFields(plan).map(field => field.label);
  return [
    count > 0 && t('move.effects.addedFields', { count, name }),
    isRepeatable && !plan.storedTarget.category.isRepeatable && t('move.effects.entries'),
    requiredLabels.length > 0 &&
      t('move.effects.required', { labels: requiredLabels.join(t('move.listSeparator')) }),
  ].filter(sentence => sentence !== false);
}

/** Returns one sentence for all source categories, or null if no item's date changes. */
export function describeDateChanges(t: TFunction, plan: MovePlan): string | null {
  const changes = listDateChanges(plan);
  const [change] = changes;
  if (!change) return null;
  if (changes.length > 1) {
    const names = changes
      .map(({ sourceCategory }) => sourceCategory.name)
      .join(t('move.listSeparator'));
    return t('move.dateChange.summary', { names });
  }

  const describeDate = (field: Field | undefined) =>
    field ? t('move.dateChange.field', { label: field.label }) : t('move.dateChange.createdDay');
  return t('move.dateChange.message', {
    name: change.sourceCategory.name,
    from: describeDate(change.oldField),
    to: describeDate(change.newField),
  });
}

function describeDroppedFields(t: TFunction, plan: MovePlan): string | null {
  const descriptions = listDroppedFields(plan).map(mapping =>
    t('move.confirm.droppedField', {
      label: mapping.field.label,
      content: describeContent(t, mapping),
    }),
  );
  return descriptions.length > 0
    ? t('move.confirm.dropped', { fields: descriptions.join(t('move.listSeparator')) })
    : null;
}

/** Returns what the user must confirm before the move, or null if there is nothing. */
export function describeLosses(t: TFunction, plan: MovePlan): string | null {
  const paragraphs = [describeDroppedFields(t, plan), describeDateChanges(t, plan)];
  return paragraphs.filter(Boolean).join('\n\n') || null;
}
