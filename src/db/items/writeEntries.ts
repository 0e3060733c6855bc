import type { RepeatEntry } from '../../domain/item';
import type { SqlValue } from '../../services/sqlite';
import type { Transaction } from '../database';
import { insertRows, insertSparseRows } from '../insertRows';
import { allocateRowIds, getNextRowId } from '../rowIds';
import { buildListSql, sql } from '../sql';
import {
  encodeItemCopy,
  encodeValue,
  ITEM_COPY_COLUMNS,
  listColumnValues,
  VALUE_COLUMNS,
} from '../valueColumns';
import { type HistoryOwners, loadHistoryOwners } from './historyOwners';

interface NumberedEntry {
  entryRowId: number;
  entry: RepeatEntry;
}

/** Inserts or replaces entries. Follow it with `writeItems`, which updates current values. */
export async function writeEntries(
  transaction: Transaction,
  entries: readonly RepeatEntry[],
): Promise<void> {
  const entryIds = entries.map(entry => entry.id);
  // A replaced entry keeps its row id, which breaks ties in the order of entries.
  const { getRowId, storedRowIds } = await allocateRowIds(transaction, 'repeat_entry', entryIds);
  await transaction.execute(
    sql`DELETE FROM repeat_entry WHERE id IN ${buildListSql(storedRowIds)}`,
  );
  const numberedEntries = entries.map(entry => ({ entryRowId: getRowId(entry.id), entry }));
  await insertEntryRows(
    transaction,
    numberedEntries,
    await loadHistoryOwners(transaction, entries),
  );
}

/** Inserts entries that are not stored yet. */
export async function insertEntries(
  transaction: Transaction,
  entries: readonly RepeatEntry[],
  owners: HistoryOwners,
): Promise<void> {
  const firstRowId = await getNextRowId(transaction, 'repeat_entry');
  const numberedEntries = entries.map((entry, index) => ({
    entryRowId: firstRowId + index,
    entry,
  }));
  await insertEntryRows(transaction, numberedEntries, owners);
}

async function insertEntryRows(
  transaction: Transaction,
  entries: readonly NumberedEntry[],
  { getItem, getFieldRowId }: HistoryOwners,
): Promise<void> {
  const entryRows: SqlValue[][] = [];
  const valueRows: SqlValue[][] = [];
  for (const { entryRowId, entry } of entries) {
    const { id, day, note, createdAt, updatedAt } = entry;
    const item = getItem(entry.itemId);
    entryRows.push([entryRowId, id, item.itemRowId, day, note, createdAt, updatedAt]);
    for (const [fieldId, value] of listColumnValues(entry.values)) {
      valueRows.push([
        entryRowId,
        getFieldRowId(fieldId),
        item.itemRowId,
        day,
        createdAt,
        ...encodeValue(value),
        ...encodeItemCopy(value, item),
      ]);
    }
  }

  await insertRows(transaction, {
    table: 'repeat_entry',
    columns: ['id', 'uuid', 'item_id', 'day', 'note', 'created_at', 'updated_at'],
    rows: entryRows,
  });
  await insertSparseRows(transaction, {
    table: 'repeat_entry_value',
    columns: [
      'entry_id',
      'field_id',
      'item_id',
      'day',
      'created_at',
      ...VALUE_COLUMNS,
      ...ITEM_COPY_COLUMNS,
    ],
    rows: valueRows,
  });
}
