import { Buffer } from 'node:buffer';

import { unzipSync } from 'fflate';

import { exportBytes, listStagingFiles, writeJpegPhoto } from '../../../../test/backup/backupSteps';
import { readJsonEntry } from '../../../../test/backup/editArchive';
import { storeStatistic, storeTab } from '../../../../test/backup/recordBuilders';
import { buildField, insertCategory, insertItem, writePhoto } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { getPhotoPath } from '../../../domain/photo';
import { exportBackup } from './exportBackup';

const ALL = { kind: 'all' } as const;

async function createDevice() {
  const context = await createTestContext();
  const books = await insertCategory(context, 'Books', [buildField('Photos', 'photo')]);
  const food = await insertCategory(context, 'Food');
  const photo = await writeJpegPhoto(context);
  await insertItem(context, books, { Title: 'Kokoro', Photos: [photo] });
  await insertItem(context, books, { Title: 'Dune' });
  await insertItem(context, food, { Title: 'Tofu' });
  return { ...context, books, food, photo };
}

function listRecordNames(bytes, kind) {
  const records = readJsonEntry(bytes, 'data.json');
  return records.filter(record => record.kind === kind).map(record => record.name);
}

const readCounts = bytes => readJsonEntry(bytes, 'manifest.json').counts;

describe('a full export', () => {
  it('zips the manifest, the data and the photos', async () => {
    const device = await createDevice();

    const entryNames = Object.keys(unzipSync(await exportBytes(device)));

    expect(entryNames.sort()).toEqual([
      'data.json',
      'manifest.json',
      `photos/${device.photo.id}.jpg`,
    ]);
  });

  it('leaves out items in Trash and their photos', async () => {
    const device = await createDevice();
    const values = { Title: 'Old', Photos: [await writeJpegPhoto(device)] };
    await insertItem(device, device.books, values, { deletedAt: 1 });

    expect(readCounts(await exportBytes(device))).toEqual({ categories: 2, items: 3, photos: 1 });
  });

  it('leaves out and counts a photo whose file is missing', async () => {
    const device = await createDevice();
    await device.services.fileSystem.remove(getPhotoPath('/sandbox/data', device.photo.id));

    expect(await exportBackup(device, { scope: ALL })).toMatchObject({
      counts: { items: 3, photos: 0 },
      missingPhotoCount: 1,
    });
  });

  it('does not include a write that starts during the export', async () => {
    const device = await createDevice();
    let insertion;
    const onProgress = () => (insertion ??= insertItem(device, device.food, { Title: 'Milk' }));

    const bytes = await exportBytes(device, { task: { onProgress } });

    await insertion;
    expect(readCounts(bytes).items).toBe(3);
  });
});

describe('an export with a password', () => {
  it('derives its key with 210,000 iterations and a 16-byte salt', async () => {
    const bytes = await exportBytes(await createDevice(), { password: 'secret' });

    const { iterationCount, salt } = readJsonEntry(bytes, 'manifest.json').encryption;
    expect([iterationCount, Buffer.from(salt, 'base64').length]).toEqual([210_000, 16]);
  });

  it('holds no plaintext of records or photos', async () => {
    const bytes = await exportBytes(await createDevice(), { password: 'secret' });

    const content = Buffer.concat(Object.values(unzipSync(bytes))).toString('latin1');
    expect(content).not.toMatch(/Kokoro|Books|Exif/);
  });
});

describe('a filtered export', () => {
  const getBooksScope = device => ({ kind: 'categories', categoryIds: [device.books.id] });

  it('holds the matching items of a tab, and only their categories', async () => {
    const device = await createDevice();
    const conditions = [{ operator: 'anyTextContains', categoryId: null, value: 'dune' }];
    const tab = await storeTab(device, { name: 'Dune', conditions });

    const bytes = await exportBytes(device, { scope: { kind: 'tab', tab } });

    expect(readCounts(bytes)).toEqual({ categories: 1, items: 1, photos: 0 });
  });

  it.each(['savedTab', 'customStat'])(
    'carries only the %s records of its categories',
    async kind => {
      const device = await createDevice();
      for (const { id: categoryId, name, fields } of [device.books, device.food]) {
        await storeTab(device, { name, conditions: [{ operator: 'inCategory', categoryId }] });
        await storeStatistic(device, { name, categoryId, fieldId: fields[0].id });
      }

      const bytes = await exportBytes(device, { scope: getBooksScope(device) });

      expect(listRecordNames(bytes, kind)).toEqual(['Books']);
    },
  );

  it('is marked as filtered and carries no settings', async () => {
    const device = await createDevice();

    const bytes = await exportBytes(device, { scope: getBooksScope(device) });

    expect(readJsonEntry(bytes, 'data.json')[0]).toEqual({
      kind: 'header',
      filtered: true,
      settings: null,
    });
  });
});

describe('a failed export', () => {
  it('leaves no file after Cancel', async () => {
    const device = await createDevice();
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportBytes(device, { task })).rejects.toMatchObject({ code: 'cancelled' });

    expect(device.services.fileSystem.listFiles('/sandbox/cache')).toEqual([]);
  });

  it('stops the zip library on Cancel', async () => {
    const device = await createDevice();
    const controller = new AbortController();
    const cancelZip = jest.spyOn(device.services.zip, 'cancel');
    jest.spyOn(device.services.zip, 'createArchive').mockImplementation(async () => {
      controller.abort();
      throw new Error('Zip operation was cancelled');
    });

    const exporting = exportBytes(device, { task: { signal: controller.signal } });

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    expect(cancelZip).toHaveBeenCalledTimes(1);
  });

  it('reports a disk that fills up halfway', async () => {
    const device = await createDevice();
    const task = { onProgress: () => device.services.fileSystem.setFreeSpace(0) };

    await expect(exportBytes(device, { task })).rejects.toMatchObject({ code: 'storageFull' });

    expect(listStagingFiles(device)).toEqual([]);
  });

  it('names an item whose record would exceed 16 MiB', async () => {
    const device = await createDevice();
    const entries = Array(340).fill({ day: '2027-01-01', values: {}, note: 'x'.repeat(50_000) });
    await insertItem(device, device.food, { Title: 'Diary' }, { entries });

    await expect(exportBytes(device)).rejects.toMatchObject({
      code: 'backupItemTooLarge',
      params: { title: 'Diary', max: 16 },
    });
  });

  it('names an item that restore would refuse', async () => {
    const device = await createDevice();
    const shops = await insertCategory(device, 'Shops', [buildField('Email', 'email')]);
    await insertItem(device, shops, { Title: 'Roaster', Email: 'abc' });

    await expect(exportBytes(device)).rejects.toMatchObject({
      code: 'backupItemInvalid',
      params: { title: 'Roaster' },
    });
  });

  it('refuses a photo over 32 MiB', async () => {
    const device = await createDevice();
    const photo = await writePhoto(device, new Uint8Array(32 * 1024 * 1024 + 1));
    await insertItem(device, device.books, { Title: 'Atlas', Photos: [photo] });

    await expect(exportBytes(device)).rejects.toMatchObject({ code: 'backupPhotoTooLarge' });
  });
});
