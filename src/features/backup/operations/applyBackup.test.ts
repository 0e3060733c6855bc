import {
  cloneDevice,
  exportBytes,
  readSchema,
  readStoredData,
  restoreBytes,
  writeJpegPhoto,
} from '../../../../test/backup/backupSteps';
import {
  changeField,
  LATER,
  LATEST,
  storeCategory,
  storeStatistic,
  storeTab,
} from '../../../../test/backup/recordBuilders';
import {
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getItemPage } from '../../../db/lists/itemListRepository';
import { createId } from '../../../domain/id';
import { DEFAULT_SORT } from '../../../domain/itemQuery';
import { getSettings } from '../../settings/operations/getSettings';
import { updateSettings } from '../../settings/operations/updateSettings';
import { trashItems } from '../../trash/operations/trashItems';

/** Two devices that hold the same category and item. */
async function createDevices() {
  const local = await createTestContext();
  const coffee = await insertCategory(local, 'Coffee', [
    buildField('Size', 'text'),
    buildField('Price', 'amount', { isRepeatable: true }),
    buildField('Photos', 'photo'),
  ]);
  const entries = [{ day: '2027-01-09', values: { Price: 6 } }];
  const item = await insertItem(local, coffee, { Title: 'Guji', Price: 5 }, { entries });
  const other = await cloneDevice(local);
  const restoreOther = async (mode, request = {}) =>
    restoreBytes(local, await exportBytes(other, request), { mode });
  return { local, other, coffee, item, restoreOther };
}

describe('Merge', () => {
  it('reports what was added, updated and kept', async () => {
    const { other, local, coffee, item, restoreOther } = await createDevices();
    await insertItemRecords(local, [await insertItem(other, coffee, { Title: 'Decaf' })]);
    await insertItem(other, coffee, { Title: 'Kenya', Photos: [await writeJpegPhoto(other)] });
    await insertItemRecords(other, [{ ...item, updatedAt: LATER }]);

    expect((await restoreOther('merge')).counts).toEqual({
      added: { items: 1, photos: 1 },
      updated: { items: 1 },
      kept: { items: 1, categories: 1 },
    });
  });

  it('reports a category that arrives under a numbered name', async () => {
    const { local, other, restoreOther } = await createDevices();
    await insertCategory(local, 'Books');
    await insertCategory(other, 'Books');

    expect((await restoreOther('merge')).renamedCategories).toEqual([
      { oldName: 'Books', newName: 'Books (2)' },
    ]);
  });

  it('reports the items of the backup that are in Trash', async () => {
    const { local, item, restoreOther } = await createDevices();
    await trashItems(local, [item.id]);

    expect((await restoreOther('merge')).trashedItemIds).toEqual([item.id]);
  });

  it('keeps the local settings', async () => {
    const { local, other, restoreOther } = await createDevices();
    await updateSettings(other, { language: 'ja' });

    await restoreOther('merge');

    expect((await getSettings(local)).language).toBe('system');
  });

  it.each([
    [LATER, LATEST, 'Incoming'],
    [LATEST, LATER, 'Local'],
  ])('keeps the newer of two versions of a tab (%d, %d)', async (localTime, otherTime, name) => {
    const { local, other, coffee, restoreOther } = await createDevices();
    const tab = { id: createId(), conditions: [{ operator: 'inCategory', categoryId: coffee.id }] };
    await storeTab(local, { ...tab, name: 'Local', updatedAt: localTime });
    await storeTab(other, { ...tab, name: 'Incoming', updatedAt: otherTime });

    await restoreOther('merge');

    expect((await readStoredData(local)).tabs).toMatchObject([{ name }]);
  });

  it('points incoming tabs and statistics at the copy of a retyped field', async () => {
    const { local, other, coffee, restoreOther } = await createDevices();
    const size = { categoryId: coffee.id, fieldId: getField(coffee, 'Size').id };
    await storeCategory(local, changeField(coffee, 'Size', { type: 'tags' }));
    const conditions = [{ ...size, fieldType: 'text', operator: 'contains', value: 'L' }];
    await storeTab(other, { name: 'Large', conditions });
    await storeStatistic(other, { name: 'Sizes', ...size });

    await restoreOther('merge');

    const storedData = await readStoredData(local);
    const fieldId = getField(storedData.categories[0], 'Size (2)').id;
    expect(storedData).toMatchObject({
      tabs: [{ conditions: [{ fieldId }] }],
      statistics: [{ fieldId }],
    });
  });

  it('derives the current values of kept items again when their category changes', async () => {
    const { local, other, coffee, restoreOther } = await createDevices();
    await storeCategory(
      other,
      changeField(coffee, 'Price', { isRepeatable: false, isShownOnCard: true }),
    );

    await restoreOther('merge');

    const { items } = await getItemPage(
      local.database,
      { filter: { kind: 'all' }, sort: DEFAULT_SORT },
      null,
      1,
    );
    expect(items[0].values).toEqual(buildValues(coffee, { Price: 5 }));
  });

  it('refuses an entry whose id belongs to another local item', async () => {
    const { other, coffee, item, restoreOther } = await createDevices();
    const otherItem = await insertItem(other, coffee, { Title: 'Kenya' });
    await insertItemRecords(other, [
      { ...item, entries: [] },
      { ...otherItem, entries: [{ ...item.entries[0], itemId: otherItem.id }] },
    ]);

    await expect(restoreOther('merge')).rejects.toMatchObject({ code: 'backupInvalidRecords' });
  });
});

describe('Replace all', () => {
  it('removes every local record and photo, Trash included', async () => {
    const { local, other, coffee, restoreOther } = await createDevices();
    const values = { Title: 'Old', Photos: [await writeJpegPhoto(local)] };
    await insertItem(local, coffee, values, { deletedAt: LATER });
    const books = await insertCategory(local, 'Books');
    await storeTab(local, {
      name: 'Books',
      conditions: [{ operator: 'inCategory', categoryId: books.id }],
    });
    await storeStatistic(local, {
      name: 'Books',
      categoryId: books.id,
      fieldId: books.fields[0].id,
    });

    await restoreOther('replace');

    expect(await readStoredData(local)).toEqual(await readStoredData(other));
  });

  it('leaves every index in place', async () => {
    const { local, restoreOther } = await createDevices();
    const expectedSchema = await readSchema(local);

    await restoreOther('replace');

    expect(await readSchema(local)).toEqual(expectedSchema);
  });

  it('restores the settings, and dates the last full export by the file', async () => {
    const { local, other, restoreOther } = await createDevices();
    await updateSettings(other, { language: 'ja' });
    other.services.clock.setTime('2026-12-01T00:00:00Z');

    await restoreOther('replace');

    expect(await getSettings(local)).toMatchObject({
      language: 'ja',
      lastFullExportAt: Date.parse('2026-12-01T00:00:00Z'),
    });
  });

  it('keeps the local settings for a filtered backup', async () => {
    const { local, other, coffee, restoreOther } = await createDevices();
    await updateSettings(other, { language: 'ja' });

    await restoreOther('replace', { scope: { kind: 'categories', categoryIds: [coffee.id] } });

    expect((await getSettings(local)).language).toBe('system');
  });
});
