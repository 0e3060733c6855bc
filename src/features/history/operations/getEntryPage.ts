import { type EntryCursor, listEntriesAfter } from '../../../db/entryRepository';
import { listPrecedingValues } from '../../../db/entryValueRepository';
import { type ComparedEntry, compareEntries } from '../../../domain/history/entryDifferences';
import type { OperationContext } from '../../operationContext';

interface EntryPageQuery {
  itemId: string;
  /** The last entry of the previous page, or null for the first page. */
  cursor: EntryCursor | null;
  limit: number;
}

/** Returns entries with their differences, newest first. */
export async function getEntryPage(
  { database }: OperationContext,
  { itemId, cursor, limit }: EntryPageQuery,
): Promise<ComparedEntry[]> {
  const chronologicalEntries = (await listEntriesAfter(database, itemId, cursor, limit)).reverse();
  const precedingValues = await listPrecedingValues(database, chronologicalEntries);
  return compareEntries(chronologicalEntries, precedingValues).reverse();
}
