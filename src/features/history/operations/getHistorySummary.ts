import { countChangesByField } from '../../../db/changeLogRepository';
import { countItemEntries } from '../../../db/entryRepository';
import { listEntryFieldIds } from '../../../db/entryValueRepository';
import type { ComparedEntry } from '../../../domain/history/entryDifferences';
import type { OperationContext } from '../../operationContext';
import { getEntryPage } from './getEntryPage';

/** The number of entries or changes that Item Detail lists. */
export const RECENT_ROW_COUNT = 5;

export interface HistorySummary {
  entryCount: number;
  /** Newest first. */
  recentEntries: ComparedEntry[];
  /** The fields for which at least one entry has a value. */
  entryFieldIds: string[];
  /** Keyed by field id. A field without changes has no key. */
  changeCounts: Record<string, number>;
}

export async function getHistorySummary(
  context: OperationContext,
  itemId: string,
): Promise<HistorySummary> {
  const { database } = context;
  const [entryCount, recentEntries, entryFieldIds, changeCounts] = await Promise.all([
    countItemEntries(database, itemId),
    getEntryPage(context, { itemId, cursor: null, limit: RECENT_ROW_COUNT }),
    listEntryFieldIds(database, itemId),
    countChangesByField(database, itemId),
  ]);
  return { entryCount, recentEntries, entryFieldIds, changeCounts };
}
