import { getTagKey } from '../../domain/tags';
import { normalizeSearchText } from '../../domain/text';
import type { SqlValue } from '../../services/sqlite';
import type { Transaction } from '../database';
import { insertRows } from '../insertRows';
import { computeSignature } from '../lists/textSignature';
import { deleteChildRows } from './deleteChildRows';
import type { BatchItem, ItemBatch } from './itemBatch';

/** Replaces the rows that search and tags read with ones built from current values. */
export async function writeDerivedRows(
  transaction: Transaction,
  { items, storedRowIds }: ItemBatch,
): Promise<void> {
  await deleteChildRows(transaction, ['item_search', 'item_tag'], storedRowIds);
  await insertSearchRows(transaction, items);
  await insertTagRows(transaction, items);
}

function buildSearchRow({ itemRowId, filledFields }: BatchItem): SqlValue[] {
  const texts: string[] = [];
  const phoneDigits: string[] = [];
  for (const { currentValue, matchText } of filledFields) {
    if (matchText === null) continue;
    if (currentValue.type === 'phone') {
      texts.push(normalizeSearchText(currentValue.text));
      phoneDigits.push(matchText);
    } else {
      texts.push(matchText);
    }
  }
  // A search term has no whitespace, so it cannot match across the line break between values.
  const searchText = texts.join('\n');
  const { characterBits, pairBits } = computeSignature(searchText);
  return [itemRowId, characterBits, pairBits, searchText, phoneDigits.join('\n')];
}

function insertSearchRows(transaction: Transaction, items: readonly BatchItem[]): Promise<void> {
  return insertRows(transaction, {
    table: 'item_search',
    columns: ['item_id', 'character_bits', 'pair_bits', 'search_text', 'phone_digits'],
    rows: items.map(buildSearchRow),
  });
}

async function insertTagRows(transaction: Transaction, items: readonly BatchItem[]): Promise<void> {
  const names = new Set<string>();
  const itemTagRows: SqlValue[][] = [];
  for (const { itemRowId, tags } of items) {
    for (const { fieldRowId, name, tagKey } of tags) {
      names.add(name);
      itemTagRows.push([itemRowId, fieldRowId, tagKey]);
    }
  }

  await insertRows(
    transaction,
    {
      table: 'tag',
      columns: ['tag_key', 'name', 'search_text'],
      rows: [...names].map(name => [getTagKey(name), name, normalizeSearchText(name)]),
    },
    'ON CONFLICT DO NOTHING',
  );
  await insertRows(transaction, {
    table: 'item_tag',
    columns: ['item_id', 'field_id', 'tag_key'],
    rows: itemTagRows,
  });
}
