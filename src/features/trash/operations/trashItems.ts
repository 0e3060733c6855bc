import { markItemsTrashed } from '../../../db/trashRepository';
import type { OperationContext } from '../../operationContext';

export function trashItems(
  { database, services }: OperationContext,
  itemIds: readonly string[],
): Promise<void> {
  return database.runTransaction(transaction =>
    markItemsTrashed(transaction, itemIds, services.clock.now()),
  );
}
