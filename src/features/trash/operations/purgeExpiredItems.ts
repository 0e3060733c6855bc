import { listItemIdsDeletedBefore } from '../../../db/trashRepository';
import { computePurgeCutoff } from '../../../domain/trash';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { deleteItemsPermanently } from './deleteItemsPermanently';

export function listExpiredItemIds(
  { database, services }: OperationContext,
  retentionDays: number,
): Promise<string[]> {
  return listItemIdsDeletedBefore(
    database,
    computePurgeCutoff(services.clock.now(), retentionDays),
  );
}

export async function purgeExpiredItems(context: OperationContext): Promise<void> {
  const { trashRetentionDays } = await getSettings(context);
  const itemIds = await listExpiredItemIds(context, trashRetentionDays);
  if (itemIds.length > 0) {
    await deleteItemsPermanently(context, itemIds);
  }
}
