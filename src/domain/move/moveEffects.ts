import { type Category, isStatisticsDateField } from '../category';
import { canBeRequired, type Field } from '../field';
import { MAX_FIELD_COUNT } from '../limits';
import { type FieldOverride, NEW_FIELD } from './fieldOverrides';
import type { FieldMapping, MovePlan } from './planMove';

/**
 * A change of the day that dates items' own values, in statistics and against their entries. An
 * undefined field stands for the day on which an item was created.
 */
interface DateChange {
  sourceCategory: Category;
  oldField: Field | undefined;
  newField: Field | undefined;
}

export function countMovedItems({ sources }: MovePlan): number {
  return sources.reduce((count, source) => count + source.itemCount, 0);
}

export function countAddedFields({ storedTarget, targetCategory }: MovePlan): number {
  return targetCategory.fields.length - storedTarget.category.fields.length;
}

export function countExcessFields({ targetCategory }: MovePlan): number {
  return Math.max(targetCategory.fields.length - MAX_FIELD_COUNT, 0);
}

export function listDroppedFields({ sources }: MovePlan): FieldMapping[] {
  return sources.flatMap(source => source.fields).filter(mapping => mapping.targetFieldId === null);
}

function hasOwnValues(mapping: FieldMapping): boolean {
  return mapping.content.ownValueCount > 0;
}

export function listDateChanges({ sources, targetCategory }: MovePlan): DateChange[] {
  const dateField = targetCategory.fields.find(isStatisticsDateField);
  return sources.flatMap(({ category, fields }) => {
    const mappings = fields.filter(hasOwnValues);
    const oldMapping = mappings.find(({ field }) => isStatisticsDateField(field));
    const newMapping = mappings.find(({ targetFieldId }) => targetFieldId === dateField?.id);
    return oldMapping === newMapping
      ? []
      : [
          {
            sourceCategory: category,
            oldField: oldMapping?.field,
            newField: newMapping && dateField,
          },
        ];
  });
}

/** Returns the overrides that keep as many of the sources' statistics dates as the target allows. */
export function listDateKeepingOverrides(plan: MovePlan): FieldOverride[] {
  const storedDateField = plan.storedTarget.category.fields.find(isStatisticsDateField);
  const destination = storedDateField?.id ?? NEW_FIELD;
  const overrides = listDateChanges(plan).flatMap(({ sourceCategory, oldField }) =>
    oldField ? [{ sourceCategory, fieldId: oldField.id, destination }] : [],
  );
  if (storedDateField) {
    return overrides;
  }
  // Only one added field can become the statistics date.
  return plan.targetCategory.fields.some(isStatisticsDateField) ? [] : overrides.slice(0, 1);
}

/** Returns the target's required fields to which some source category brings no value. */
export function listUnfilledRequiredFields({ sources, targetCategory }: MovePlan): Field[] {
  const isFilled = (field: Field) =>
    sources.every(source =>
      source.fields.some(mapping => mapping.targetFieldId === field.id && hasOwnValues(mapping)),
    );
  return targetCategory.fields
    .slice(1)
    .filter(field => field.isRequired && canBeRequired(field.type) && !isFilled(field));
}
