import type { Category } from '../../category';
import { getRequired, indexById } from '../../collections';
import { deriveFieldId } from '../../deriveFieldId';
import type { Field } from '../../field';
import { matchFields } from './matchFields';
import { clearStatisticsDate, fitFields, mergeCategories } from './mergeCategories';

export type Side = 'local' | 'incoming';

/** Maps the fields of one side's category to those of a merged category. */
export interface FieldMapper {
  getSourceField(sourceFieldId: string): Field;
  /** The id that a field has, or would have, in the merged category. */
  getTargetId(sourceFieldId: string): string;
  /** Adds the field to the merged category if it is missing there. */
  mapFieldId(sourceFieldId: string): string;
  /** Adds a copy of the field instead, for an item that holds other data under `getTargetId`. */
  mapToCopyId(sourceFieldId: string): string;
  /** True if a source field maps to `targetFieldId`. */
  hasSource(targetFieldId: string): boolean;
  /** True if the merged category already has every source field, under the same id. */
  isIdentity: boolean;
}

/** The categories of a running merge. They gain a field when a record first needs it. */
export interface CategoryMerge {
  /** A category is a new object after each change, and otherwise the local one. */
  listCategories(): Category[];
  getCategory(categoryId: string): Category;
  getFieldMapper(side: Side, sourceCategoryId: string, targetCategoryId: string): FieldMapper;
  /** Returns the field that takes the photos that do not fit in `fieldId`, adding it if needed. */
  getOverflowFieldId(categoryId: string, fieldId: string): string;
}

/** A copy holds values without changing what the category requires, shows or is dated by. */
function copyField(field: Field, id: string): Field {
  return { ...clearStatisticsDate(field), id, isRequired: false, isShownOnCard: false };
}

export function createCategoryMerge(sides: Record<Side, readonly Category[]>): CategoryMerge {
  const sources = { local: indexById(sides.local), incoming: indexById(sides.incoming) };
  const categoriesById = indexById(mergeCategories(sides.local, sides.incoming));
  const mappersByKey = new Map<string, FieldMapper>();
  const getCategory = (categoryId: string) => getRequired(categoriesById, categoryId);

  function ensureField(categoryId: string, sourceField: Field, fieldId: string): string {
    const category = getCategory(categoryId);
    if (!category.fields.some(({ id }) => id === fieldId)) {
      // The backup has the field unless it is a copy, and can have a copy from an earlier merge.
      const incomingField = sources.incoming
        .get(categoryId)
        ?.fields.find(({ id }) => id === fieldId);
      const field =
        incomingField?.type === sourceField.type ? incomingField : copyField(sourceField, fieldId);
      const fields = fitFields(category, [...category.fields, field]);
      categoriesById.set(categoryId, { ...category, fields });
    }
    return fieldId;
  }

  function createFieldMapper(source: Category, targetCategoryId: string): FieldMapper {
    const sourceFields = indexById(source.fields);
    const target = getCategory(targetCategoryId);
    const targetFields = indexById(target.fields);
    const targetIdsBySourceId = matchFields(source, target);
    const targetIds = new Set(targetIdsBySourceId.values());
    const getSourceField = (fieldId: string) => getRequired(sourceFields, fieldId);
    const getTargetId = (fieldId: string) => getRequired(targetIdsBySourceId, fieldId);
    return {
      getSourceField,
      getTargetId,
      mapFieldId: fieldId =>
        ensureField(targetCategoryId, getSourceField(fieldId), getTargetId(fieldId)),
      mapToCopyId(fieldId) {
        const field = getSourceField(fieldId);
        const copyId = deriveFieldId(field, target, [{ id: getTargetId(fieldId) }]);
        return ensureField(targetCategoryId, field, copyId);
      },
      hasSource: targetFieldId => targetIds.has(targetFieldId),
      isIdentity: [...targetIdsBySourceId].every(
        ([sourceId, targetId]) => sourceId === targetId && targetFields.has(targetId),
      ),
    };
  }

  return {
    listCategories: () => [...categoriesById.values()],
    getCategory,
    getFieldMapper(side, sourceCategoryId, targetCategoryId) {
      const key = `${side} ${sourceCategoryId} ${targetCategoryId}`;
      const mapper =
        mappersByKey.get(key) ??
        createFieldMapper(getRequired(sources[side], sourceCategoryId), targetCategoryId);
      mappersByKey.set(key, mapper);
      return mapper;
    },
    getOverflowFieldId(categoryId, fieldId) {
      const category = getCategory(categoryId);
      const field = getRequired(indexById(category.fields), fieldId);
      return ensureField(categoryId, field, deriveFieldId(field, category));
    },
  };
}
