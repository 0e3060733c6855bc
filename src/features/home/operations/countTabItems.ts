import { countItems } from '../../../db/lists/itemListRepository';
import type { ItemFilter } from '../../../domain/itemQuery';
import type { OperationContext } from '../../operationContext';

/** Returns each tab's item count by its id. One count runs at a time, so other reads can interleave. */
export async function countTabItems(
  { database }: OperationContext,
  filtersByTabId: Record<string, ItemFilter>,
): Promise<Record<string, number>> {
  const itemCounts: Record<string, number> = {};
  for (const [tabId, filter] of Object.entries(filtersByTabId)) {
    itemCounts[tabId] = await countItems(database, filter);
  }
  return itemCounts;
}
