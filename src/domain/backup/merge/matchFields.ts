import { type Category, getTitleField } from '../../category';
import { deriveFieldId, hasOtherType } from '../../deriveFieldId';
import { listMeaningConflicts } from '../../move/fieldConflict';
import { getNameKey } from '../../text';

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
      candidate =>
        !usedIds.has(candidate.id) &&
        candidate.type === field.type &&
        getNameKey(candidate.label) === getNameKey(field.label) &&
        listMeaningConflicts(field, candidate).length === 0,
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
