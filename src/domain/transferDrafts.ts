import { type Category, getTitleField } from './category';
import type { NumberSeparators } from './decimal';
import type { Field, FieldType } from './field';
import type { FieldDraft } from './fieldDraft';
import { type FieldDrafts, isDraftEqualToValue } from './fieldDrafts';
import { getNameKey } from './text';

/** Values of these types keep their meaning under another label. */
const LABEL_INDEPENDENT_TYPES: FieldType[] = ['photo', 'tags'];

interface DraftTransfer {
  /** Keyed by the field ids of the target category. */
  drafts: FieldDrafts;
  /** The source fields whose input no target field can hold. */
  unmatchedFields: Field[];
}

function canHoldDraft(target: Field, source: Field, draft: FieldDraft): boolean {
  switch (target.type) {
    case 'dropdown':
      return draft.type === 'dropdown' && target.options.choices.includes(draft.text);
    case 'photo':
      return draft.type === 'photo' && draft.photos.length <= target.options.maxPhotos;
    case 'number':
      return source.type === 'number' && source.options.unit === target.options.unit;
    default:
      return target.type === source.type;
  }
}

/** Assigns the non-empty drafts of an unsaved item to the fields of another category. */
export function transferDrafts(
  sourceDrafts: FieldDrafts,
  sourceCategory: Category,
  targetCategory: Category,
  separators: NumberSeparators,
): DraftTransfer {
  // In order of precedence.
  const matchRules: ((source: Field, target: Field) => boolean)[] = [
    (source, target) =>
      source === getTitleField(sourceCategory) && target === getTitleField(targetCategory),
    (source, target) => getNameKey(source.label) === getNameKey(target.label),
    source => LABEL_INDEPENDENT_TYPES.includes(source.type),
  ];

  const unmatchedDrafts = new Map<Field, FieldDraft>();
  for (const source of sourceCategory.fields) {
    const draft = sourceDrafts[source.id];
    if (draft && !isDraftEqualToValue(draft, undefined, separators)) {
      unmatchedDrafts.set(source, draft);
    }
  }

  const drafts: FieldDrafts = {};
  for (const isMatch of matchRules) {
    for (const [source, draft] of unmatchedDrafts) {
      const target = targetCategory.fields.find(
        field => !drafts[field.id] && isMatch(source, field) && canHoldDraft(field, source, draft),
      );
      if (target) {
        drafts[target.id] = draft;
        unmatchedDrafts.delete(source);
      }
    }
  }
  return { drafts, unmatchedFields: [...unmatchedDrafts.keys()] };
}
