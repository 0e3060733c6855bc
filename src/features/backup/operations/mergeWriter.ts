import { readDefinitions } from '../../../db/backup/exportRepository';
import { hasScheduledAlerts, writeRestoredItems } from '../../../db/backup/restoreRepository';
import { writeCategory } from '../../../db/categoryRepository';
import { renameStoredChoices } from '../../../db/choiceRepository';
import { writeCustomStatistic } from '../../../db/customStatisticRepository';
import type { Transaction } from '../../../db/database';
import { listItemRecords } from '../../../db/items/readItems';
import { refreshCategoryItems } from '../../../db/items/writeItems';
import { writeTab } from '../../../db/tabRepository';
import type { Definitions } from '../../../domain/backup/definitions';
import { createCategoryMerge } from '../../../domain/backup/merge/categoryMerge';
import { listMissingRenames, renameItemChoices } from '../../../domain/backup/merge/mergeChoices';
import { mapNewItem, mergeItem } from '../../../domain/backup/merge/mergeItem';
import { mergeViews } from '../../../domain/backup/merge/mergeViews';
import {
  countDefinitions,
  countItem,
  createRestoreResult,
  type RestoreResult,
} from '../../../domain/backup/restoreResult';
import { indexById } from '../../../domain/collections';
import type { ItemRecord } from '../../../domain/item';
import { affectsDerivedRows } from '../../categories/operations/affectsDerivedRows';

/** Merges a backup into the stored records. Replace all is a merge into an empty database. */
export interface MergeWriter {
  mergeItems(incomingItems: readonly ItemRecord[]): Promise<void>;
  /** Call it after the last batch of items. */
  finishMerge(): Promise<RestoreResult>;
}

export async function openMergeWriter(
  transaction: Transaction,
  incoming: Definitions,
  now: number,
): Promise<MergeWriter> {
  const local = await readDefinitions(transaction);
  const categories = createCategoryMerge({
    local: local.categories,
    incoming: incoming.categories,
  });
  const incomingRenames = listMissingRenames(incoming.categories, local.categories);
  const storedCategories = new Set(local.categories);
  const result = createRestoreResult();

  async function writeChangedCategories(): Promise<void> {
    for (const category of categories.listCategories()) {
      if (!storedCategories.has(category)) {
        await writeCategory(transaction, category);
        storedCategories.add(category);
      }
    }
  }

  async function mergeItems(incomingItems: readonly ItemRecord[]): Promise<void> {
    const itemIds = incomingItems.map(item => item.id);
    const localItems = indexById(await listItemRecords(transaction, itemIds));
    const changedItems = incomingItems.flatMap(item => {
      const incomingItem = incomingRenames.reduce(renameItemChoices, item);
      const localItem = localItems.get(incomingItem.id);
      const mergedItem = localItem
        ? mergeItem(localItem, incomingItem, categories, now)
        : mapNewItem(incomingItem, categories);
      countItem(result, localItem, mergedItem);
      return mergedItem === localItem ? [] : [mergedItem];
    });
    if (changedItems.length > 0) {
      await writeChangedCategories();
      await writeRestoredItems(transaction, changedItems, now);
    }
  }

  async function finishMerge(): Promise<RestoreResult> {
    const { tabs, statistics } = mergeViews(local, incoming, categories);
    await writeChangedCategories();
    for (const tab of tabs.filter(merged => !local.tabs.includes(merged))) {
      await writeTab(transaction, tab);
    }
    for (const statistic of statistics.filter(merged => !local.statistics.includes(merged))) {
      await writeCustomStatistic(transaction, statistic);
    }
    const merged = { categories: categories.listCategories(), tabs, statistics };
    countDefinitions(result, { local, incoming, merged });
    return { ...result, hasAlerts: await hasScheduledAlerts(transaction) };
  }

  await writeChangedCategories();
  // Only these first changes affect stored items: a field that is added later has no values yet.
  for (const localCategory of local.categories) {
    const category = categories.getCategory(localCategory.id);
    const missingRenames = listMissingRenames([localCategory], incoming.categories);
    const edit = { category, choiceRenames: {}, deletedFieldIds: [] };
    for (const fieldRenames of missingRenames) {
      await renameStoredChoices(transaction, fieldRenames);
    }
    if (missingRenames.length > 0 || (await affectsDerivedRows(transaction, localCategory, edit))) {
      await refreshCategoryItems(transaction, category.id, now);
    }
  }
  return { mergeItems, finishMerge };
}
