import type { Transaction } from '../../../db/database';
import { writeItems } from '../../../db/items/writeItems';
import type { Item } from '../../../domain/item';
import { getUpdateTime } from '../../../domain/updateTime';

/** Sets `updatedAt` and derives the current values again, after a write to the item's entries. */
export function markItemUpdated(transaction: Transaction, item: Item, now: number): Promise<void> {
  return writeItems(transaction, [{ ...item, updatedAt: getUpdateTime(item, now) }], now);
}
