import type { SavedTab } from '../domain/savedTab';
import type { Executor, Transaction } from './database';
import { upsertRows } from './insertRows';
import { getNextSortOrder } from './sortOrder';
import { sql } from './sql';

type TabRow = Omit<SavedTab, 'conditions' | 'sort'> & { conditions: string; sort: string };

/** Returns the tabs in the user's order. */
export async function listTabs(executor: Executor): Promise<SavedTab[]> {
  const rows = await executor.execute<TabRow>(
    sql`SELECT uuid AS id, name, match_mode AS matchMode, conditions, sort, updated_at AS updatedAt
      FROM saved_tab ORDER BY sort_order, saved_tab.id`,
  );
  return rows.map(row => ({
    ...row,
    conditions: JSON.parse(row.conditions),
    sort: JSON.parse(row.sort),
  }));
}

/** Inserts a tab last, or updates it in place. */
export async function writeTab(transaction: Transaction, tab: SavedTab): Promise<void> {
  const sortOrder = await getNextSortOrder(transaction, 'saved_tab');
  const conditions = JSON.stringify(tab.conditions);
  const sort = JSON.stringify(tab.sort);
  await upsertRows(
    transaction,
    {
      table: 'saved_tab',
      columns: ['uuid', 'name', 'match_mode', 'conditions', 'sort', 'sort_order', 'updated_at'],
      rows: [[tab.id, tab.name, tab.matchMode, conditions, sort, sortOrder, tab.updatedAt]],
    },
    ['sort_order'],
  );
}

export async function deleteTabRow(executor: Executor, tabId: string): Promise<void> {
  await executor.execute(sql`DELETE FROM saved_tab WHERE uuid = ${tabId}`);
}
