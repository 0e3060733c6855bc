import { getCategory } from '../../src/db/categoryRepository';
import { getItem, listItemRecords } from '../../src/db/items/readItems';
import { saveItem } from '../../src/features/items/operations/saveItem';
import { buildValues, type ValuesByLabel } from '../builders';
import type { TestContext } from '../createTestContext';
import { cloneDevice, exportBytes, restoreBytes } from './backupSteps';
import { getValuesByLabel } from './recordBuilders';

const MINUTE = 60_000;

/** Returns a clone of `device`. Edits on the clone are later than its data, and those on `device` later still. */
export async function cloneEarlierDevice(device: TestContext): Promise<TestContext> {
  const clone = await cloneDevice(device);
  clone.services.clock.advanceTime(MINUTE);
  device.services.clock.advanceTime(2 * MINUTE);
  return clone;
}

export async function mergeDevice(source: TestContext, target: TestContext) {
  return restoreBytes(target, await exportBytes(source));
}

export async function editItem(device: TestContext, itemId: string, values: ValuesByLabel) {
  const item = await getItem(device.database, itemId);
  const category = await getCategory(device.database, item.categoryId);
  await saveItem(device, {
    itemId,
    categoryId: category.id,
    values: { ...item.values, ...buildValues(category, values) },
  });
}

/** Returns the item with its category. Its values, without the title, are keyed by field label. */
export async function readLabeledItem({ database }: TestContext, itemId: string) {
  const [item] = await listItemRecords(database, [itemId]);
  const category = await getCategory(database, item.categoryId);
  const { Title, ...values } = getValuesByLabel(category, item.values);
  const entries = item.entries.map(entry => getValuesByLabel(category, entry.values));
  return { ...item, category, values, entries };
}
