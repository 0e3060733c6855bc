import type { CalendarDay } from '../../domain/calendarDay';
import { type Category, getCategoryById } from '../../domain/category';
import { groupBy } from '../../domain/collections';
import { computeCurrentValues, type DatedValues } from '../../domain/currentValues';
import type { Field } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import { getOwnValuesDay, type Item } from '../../domain/item';
import { getTagKey } from '../../domain/tags';
import { getMatchKey } from '../../domain/valueKeys';
import type { Transaction } from '../database';
import { allocateRowIds, type GetRowId, loadDefinitionRowIds } from '../rowIds';
import { createHistoryOwners, type HistoryOwners, type OwnerItem } from './historyOwners';
import { listItemCategories } from './readItems';

/** A field that is not empty. `ownValue` is `currentValue` itself unless an entry supplies that. */
export interface FilledField {
  field: Field;
  fieldRowId: number;
  ownValue: FieldValue | undefined;
  currentValue: FieldValue;
  /** The match key of `currentValue`, if that is text or tags. */
  matchText: string | null;
}

interface CurrentTag {
  fieldRowId: number;
  name: string;
  tagKey: string;
}

export interface BatchItem extends OwnerItem {
  item: Item;
  category: Category;
  categoryRowId: number;
  valuesDay: CalendarDay;
  filledFields: FilledField[];
  tags: CurrentTag[];
}

/** The items of one write, with what several tables need worked out once. */
export interface ItemBatch {
  items: BatchItem[];
  owners: HistoryOwners;
  /** The row ids of the items that are already stored. New items have no rows to replace. */
  storedRowIds: number[];
}

/** A value is decoded by its field's type, so a mismatch would corrupt it. */
function assertValuesMatchFields(category: Category, item: Item): void {
  for (const fieldId of Object.keys(item.values)) {
    const type = item.values[fieldId]?.type;
    if (!category.fields.some(field => field.id === fieldId && field.type === type)) {
      throw new Error(`Category ${category.id} has no ${type} field ${fieldId}`);
    }
  }
}

function listFilledFields(
  category: Category,
  item: Item,
  entries: readonly DatedValues[],
  getFieldRowId: GetRowId,
): FilledField[] {
  const { currentValues } = computeCurrentValues(category, item, entries);
  const filledFields: FilledField[] = [];
  for (const field of category.fields) {
    const currentValue = currentValues[field.id];
    if (currentValue) {
      const fieldRowId = getFieldRowId(field.id);
      const hasText = 'text' in currentValue || currentValue.type === 'tags';
      const matchText = hasText ? String(getMatchKey(currentValue)) : null;
      filledFields.push({
        field,
        fieldRowId,
        ownValue: item.values[field.id],
        currentValue,
        matchText,
      });
    }
  }
  return filledFields;
}

function listCurrentTags(filledFields: readonly FilledField[]): CurrentTag[] {
  const tags: CurrentTag[] = [];
  for (const { fieldRowId, currentValue } of filledFields) {
    if (currentValue.type === 'tags') {
      tags.push(...currentValue.tags.map(name => ({ fieldRowId, name, tagKey: getTagKey(name) })));
    }
  }
  return tags;
}

/** `entries` must include those that supply the items' current values. */
export async function prepareItemBatch(
  transaction: Transaction,
  items: readonly Item[],
  entries: readonly DatedValues[],
): Promise<ItemBatch> {
  const categories = await listItemCategories(transaction, items);
  const categoryIds = categories.map(category => category.id);
  const itemIds = items.map(item => item.id);
  const getDefinitionRowId = await loadDefinitionRowIds(transaction, categoryIds);
  const { getRowId, storedRowIds } = await allocateRowIds(transaction, 'item', itemIds);
  const entriesByItemId = groupBy(entries, entry => entry.itemId);

  function prepareItem(item: Item): BatchItem {
    const category = getCategoryById(categories, item.categoryId);
    assertValuesMatchFields(category, item);
    const itemEntries = entriesByItemId.get(item.id) ?? [];
    const filledFields = listFilledFields(category, item, itemEntries, getDefinitionRowId);
    const tags = listCurrentTags(filledFields);
    return {
      id: item.id,
      item,
      itemRowId: getRowId(item.id),
      category,
      categoryRowId: getDefinitionRowId(category.id),
      valuesDay: getOwnValuesDay(category, item),
      filledFields,
      tags,
      tagKeysJson: JSON.stringify([...new Set(tags.map(tag => tag.tagKey))].sort()),
      deletedAt: item.deletedAt,
    };
  }

  const batchItems = items.map(prepareItem);
  const owners = createHistoryOwners(batchItems, getDefinitionRowId);
  return { items: batchItems, owners, storedRowIds };
}
