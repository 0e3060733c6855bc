import { insertChanges } from '../../../db/changeLogRepository';
import type { Transaction } from '../../../db/database';
import { writeItems } from '../../../db/items/writeItems';
import { listValueChanges } from '../../../domain/changeLog';
import type { FieldValues } from '../../../domain/fieldValue';
import type { Item, ValueChange } from '../../../domain/item';
import { getUpdateTime } from '../../../domain/updateTime';

export interface ItemEdit {
  /** The item as it is stored. */
  item: Item;
  /** All of its own values after the edit. */
  values: FieldValues;
}

/** Writes edits with their change-log rows. An edit that changes no value writes nothing. */
export async function applyItemEdits(
  transaction: Transaction,
  edits: readonly ItemEdit[],
  now: number,
): Promise<ValueChange[]> {
  const changes = edits.flatMap(({ item, values }) => listValueChanges(item, values, now));
  const changedItemIds = new Set(changes.map(change => change.itemId));
  const changedItems = edits
    .filter(({ item }) => changedItemIds.has(item.id))
    .map(({ item, values }) => ({ ...item, values, updatedAt: getUpdateTime(item, now) }));
  await writeItems(transaction, changedItems, now);
  await insertChanges(transaction, changes);
  return changes;
}
