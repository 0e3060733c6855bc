import { writeSortOrder } from '../../../db/sortOrder';
import { listTabs, writeTab } from '../../../db/tabRepository';
import type { OperationContext } from '../../operationContext';
import type { DeletedTab } from './deleteTab';

export function restoreTab(
  { database }: OperationContext,
  { tab, index }: DeletedTab,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const tabIds = (await listTabs(transaction)).map(({ id }) => id);
    tabIds.splice(index, 0, tab.id);
    await writeTab(transaction, tab);
    await writeSortOrder(transaction, 'saved_tab', tabIds);
  });
}
