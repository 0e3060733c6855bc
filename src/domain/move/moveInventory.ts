import { type Category, getRepeatableFields } from '../category';
import type { Field } from '../field';

/** What the selected items hold in one field. */
export interface FieldContent {
  /** Each photo is one value. A switch or checkbox that is off equals an absent value. */
  ownValueCount: number;
  entryValueCount: number;
  changeCount: number;
  /** The most photos that one item has. */
  maxPhotoCount: number;
  /** The dropdown choices that occur in values, entries and the change log. */
  choices: string[];
}

/** What the selection holds in one category. */
export interface CategoryContent {
  /** Includes `trashedItemCount`. */
  itemCount: number;
  trashedItemCount: number;
  entryCount: number;
}

/** The stored data that a move is planned from. */
export interface MoveInventory {
  /** Keyed by category id. A category without selected items has no key. */
  categoryContents: Record<string, CategoryContent>;
  /** Keyed by field id. A field in which the selected items hold nothing has no key. */
  fieldContents: Record<string, FieldContent>;
  /** Covers every item, selected or not. */
  fieldIdsWithEntryValues: string[];
}

export interface SourceField {
  /** `isRepeatable` is the effective flag, which is off while the category is not repeatable. */
  field: Field;
  content: FieldContent;
}

export interface MoveSource extends CategoryContent {
  category: Category;
  /** The fields that hold data, except for the title field, which always maps to the target's. */
  fields: SourceField[];
}

/** Returns the categories that items leave. Items that are already in the target stay as they are. */
export function listMoveSources(
  { categoryContents, fieldContents }: MoveInventory,
  categories: readonly Category[],
  targetCategoryId: string,
): MoveSource[] {
  return categories.flatMap(category => {
    const content = categoryContents[category.id];
    return content && category.id !== targetCategoryId
      ? [{ ...content, category, fields: listSourceFields(category, fieldContents) }]
      : [];
  });
}

function listSourceFields(
  category: Category,
  fieldContents: MoveInventory['fieldContents'],
): SourceField[] {
  const repeatableFields = getRepeatableFields(category);
  return category.fields.slice(1).flatMap(field => {
    const content = fieldContents[field.id];
    const isRepeatable = repeatableFields.includes(field);
    return content ? [{ field: { ...field, isRepeatable }, content }] : [];
  });
}
