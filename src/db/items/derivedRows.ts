import type { Category } from '../../domain/category';
import { getRequired, indexById } from '../../domain/collections';
import type { ItemDetail } from '../../domain/item';
import { getTagKey } from '../../domain/tags';
import { normalizeSearchText } from '../../domain/text';
import { getMatchKey, getSortKey, listSearchableTexts } from '../../domain/valueKeys';
import type { Transaction } from '../database';
import { insertRows, insertSparseRows } from '../insertRows';
import { computeSignature } from '../lists/textSignature';
import type { GetRowId } from '../rowIds';
import { encodeValue, listColumnValues, VALUE_COLUMNS } from '../valueColumns';
import { deleteChildRows } from './deleteChildRows';

/** Replaces the rows that lists, search and tabs read with ones built from current values. */
export async function writeDerivedRows(
  transaction: Transaction,
  items: readonly ItemDetail[],
  categories: readonly Category[],
  getRowId: GetRowId,
): Promise<void> {
  const itemRowIds = items.map(item => getRowId(item.id));
  // A trigger on the item table has already deleted the current_value rows.
  await deleteChildRows(transaction, ['item_search', 'item_tag'], itemRowIds);
  await insertCurrentValueRows(transaction, items, categories, getRowId);
  await insertSearchRows(transaction, items, getRowId);
  await insertTagRows(transaction, items, getRowId);
}

function insertCurrentValueRows(
  transaction: Transaction,
  items: readonly ItemDetail[],
  categories: readonly Category[],
  getRowId: GetRowId,
): Promise<void> {
  const fieldsById = indexById(categories.flatMap(category => category.fields));
  return insertSparseRows(transaction, {
    table: 'current_value',
    columns: ['item_id', 'field_id', 'sort_key', 'match_key', ...VALUE_COLUMNS],
    rows: items.flatMap(item =>
      listColumnValues(item.currentValues).map(([fieldId, value]) => [
        getRowId(item.id),
        getRowId(fieldId),
        getSortKey(getRequired(fieldsById, fieldId), value),
        getMatchKey(value),
        ...encodeValue(value),
      ]),
    ),
  });
}

function insertSearchRows(
  transaction: Transaction,
  items: readonly ItemDetail[],
  getRowId: GetRowId,
): Promise<void> {
  return insertRows(transaction, {
    table: 'item_search',
    columns: ['item_id', 'character_bits', 'pair_bits', 'search_text', 'phone_digits'],
    rows: items.map(item => {
      const values = Object.values(item.currentValues);
      const phoneValues = values.filter(value => value.type === 'phone');
      // A search term has no whitespace, so it cannot match across the line break between values.
      const searchText = normalizeSearchText(values.flatMap(listSearchableTexts).join('\n'));
      const phoneDigits = phoneValues.map(getMatchKey).join('\n');
      const { characterBits, pairBits } = computeSignature(searchText);
      return [getRowId(item.id), characterBits, pairBits, searchText, phoneDigits];
    }),
  });
}

async function insertTagRows(
  transaction: Transaction,
  items: readonly ItemDetail[],
  getRowId: GetRowId,
): Promise<void> {
  const itemTags = items.flatMap(item =>
    Object.entries(item.currentValues).flatMap(([fieldId, value]) =>
      value.type === 'tags' ? value.tags.map(name => ({ itemId: item.id, fieldId, name })) : [],
    ),
  );
  const names = [...new Set(itemTags.map(tag => tag.name))];
  await insertRows(
    transaction,
    {
      table: 'tag',
      columns: ['tag_key', 'name', 'search_text'],
      rows: names.map(name => [getTagKey(name), name, normalizeSearchText(name)]),
    },
    'ON CONFLICT DO NOTHING',
  );
  await insertRows(transaction, {
    table: 'item_tag',
    columns: ['item_id', 'field_id', 'tag_key'],
    rows: itemTags.map(tag => [getRowId(tag.itemId), getRowId(tag.fieldId), getTagKey(tag.name)]),
  });
}
