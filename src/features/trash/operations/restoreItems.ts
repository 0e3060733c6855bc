import { markItemsActive } from '../../../db/trashRepository';
import type { OperationContext } from '../../operationContext';

export function restoreItems(
  { database, services }: OperationContext,
  itemIds: readonly string[],
): Promise<void> {
  return database.runTransaction(transaction =>
    markItemsActive(transaction, itemIds, services.clock.now()),
  );
}
