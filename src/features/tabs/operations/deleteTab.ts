import { deleteTabRow, listTabs } from '../../../db/tabRepository';
import { AppError } from '../../../domain/errors';
import type { SavedTab } from '../../../domain/savedTab';
import type { OperationContext } from '../../operationContext';

export interface DeletedTab {
  tab: SavedTab;
  /** The tab's former index among the saved tabs. */
  index: number;
}

/** Returns the argument for `restoreTab`. */
export function deleteTab({ database }: OperationContext, tabId: string): Promise<DeletedTab> {
  return database.runTransaction(async transaction => {
    const tabs = await listTabs(transaction);
    const tab = tabs.find(({ id }) => id === tabId);
    if (!tab) {
      throw new AppError('tabNotFound');
    }
    await deleteTabRow(transaction, tabId);
    return { tab, index: tabs.indexOf(tab) };
  });
}
