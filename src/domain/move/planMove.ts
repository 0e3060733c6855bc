import { type Category, getCategoryById } from '../category';
import type { Field } from '../field';
import { type FieldConflict, listFieldConflicts } from './fieldConflict';
import { DROP_FIELD, type FieldOverrides } from './fieldOverrides';
import { matchTargetFields } from './matchTargetFields';
import {
  listMoveSources,
  type MoveInventory,
  type MoveSource,
  type SourceField,
} from './moveInventory';
import { copyField, enableEntries, extendTarget, type MoveTarget } from './moveTarget';

export interface MoveRequest {
  targetCategoryId: string;
  overrides: FieldOverrides;
}

export interface FieldMapping extends SourceField {
  /** Null if the field's data is dropped. */
  targetFieldId: string | null;
  conflicts: FieldConflict[];
}

export interface SourcePlan extends MoveSource {
  fields: FieldMapping[];
}

export interface MovePlan {
  storedTarget: MoveTarget;
  /** The target category after the move. */
  targetCategory: Category;
  sources: SourcePlan[];
}

/** Decides where each field's data goes. A field without a match is added to the target. */
export function planMove(
  inventory: MoveInventory,
  categories: readonly Category[],
  { targetCategoryId, overrides }: MoveRequest,
): MovePlan {
  const storedCategory = getCategoryById(categories, targetCategoryId);
  const storedTarget = {
    category: storedCategory,
    fieldIdsWithEntryValues: inventory.fieldIdsWithEntryValues,
  };
  const sources = listMoveSources(inventory, categories, targetCategoryId);
  const needsEntries = sources.some(
    ({ category, entryCount }) => category.isRepeatable && entryCount > 0,
  );

  let target: MoveTarget = needsEntries
    ? { ...storedTarget, category: enableEntries(storedCategory) }
    : storedTarget;
  const sourcePlans: SourcePlan[] = [];
  for (const source of sources) {
    const matches = matchTargetFields(source.fields, target, overrides);
    const mappings: FieldMapping[] = [];
    for (const sourceField of source.fields) {
      const { field } = sourceField;
      if (overrides[field.id] === DROP_FIELD) {
        mappings.push({ ...sourceField, targetFieldId: null, conflicts: [] });
      } else {
        const targetField = matches.get(field.id) ?? copyField(field, target.category);
        const conflicts = listFieldConflicts(sourceField, targetField, target);
        mappings.push({ ...sourceField, targetFieldId: targetField.id, conflicts });
        target = extendTarget(target, sourceField, targetField);
      }
    }
    sourcePlans.push({ ...source, fields: mappings });
  }
  return { storedTarget, targetCategory: target.category, sources: sourcePlans };
}

/** `storedField` is undefined if the move adds the field; both are if the data is dropped. */
export function getTargetFields(
  { storedTarget, targetCategory }: MovePlan,
  { targetFieldId }: FieldMapping,
): { storedField?: Field; plannedField?: Field } {
  return {
    storedField: storedTarget.category.fields.find(({ id }) => id === targetFieldId),
    plannedField: targetCategory.fields.find(({ id }) => id === targetFieldId),
  };
}
