import { createHash } from 'node:crypto';

import {
  exportBytes,
  insertItemsWithPhotos,
  listStagingFiles,
  readSchema,
  readStoredData,
  restoreBytes,
} from '../../../../test/backup/backupSteps';
import { addFields, LATER, storeCategory, storeTab } from '../../../../test/backup/recordBuilders';
import { buildCategory, buildField, buildItemRecord } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { openDatabase } from '../../../db/openDatabase';
import { createId } from '../../../domain/id';
import { cleanUpFiles } from '../../files/operations/cleanUpFiles';

const PASSWORD = 'secret';

const buildPhoto = () => ({ id: createId(), width: 400, height: 300, createdAt: 0 });
const tools = buildCategory('Tools', [buildField('Photos', 'photo'), buildField('Notes', 'text')]);
const sharedItem = buildItemRecord(tools, { Title: 'Drill', Photos: [buildPhoto()] });
const localItem = buildItemRecord(tools, { Title: 'Saw', Photos: [buildPhoto()] });

async function createDevice(category = tools, items = [sharedItem, localItem]) {
  const context = await createTestContext();
  // Hundreds of restores would spend most of their time in PBKDF2.
  context.services.crypto.deriveKey = async password =>
    createHash('sha256').update(password).digest();
  await storeCategory(context, category);
  await insertItemsWithPhotos(context, items);
  return context;
}

let bytes;
let oldData;
beforeAll(async () => {
  const values = { Title: 'Level', Photos: [buildPhoto()], Notes: 'x'.repeat(20_000) };
  const source = await createDevice(addFields(tools, buildField('Brand', 'text')), [
    { ...sharedItem, updatedAt: LATER },
    buildItemRecord(tools, values, { entries: [{ day: '2027-01-01', values: { Notes: 'Lent' } }] }),
  ]);
  await storeTab(source, {
    name: 'Tools',
    conditions: [{ operator: 'inCategory', categoryId: tools.id }],
  });
  bytes = await exportBytes(source, { password: PASSWORD });
  oldData = await readStoredData(await createDevice());
});

describe.each(['merge', 'replace'])('a restore with mode %s', mode => {
  const restore = (device, task = {}) =>
    restoreBytes(device, bytes, { mode, password: PASSWORD, task });

  it('leaves the old data or the complete new data, whichever step fails', async () => {
    const restoredDevice = await createDevice();
    await restore(restoredDevice);
    const newData = await readStoredData(restoredDevice);
    const schema = await readSchema(restoredDevice);

    await failEachStep({
      arrange: createDevice,
      act: restore,
      async assert(device, { isRejected }) {
        // If removing a replaced photo fails after the commit, the next launch removes it.
        if (!isRejected) await cleanUpFiles(device);
        expect(await readStoredData(device)).toEqual(isRejected ? oldData : newData);
        expect(await readSchema(device)).toEqual(schema);
      },
    });
  });

  it.each([
    ['checking records', 1],
    ['staging photos', 2],
    ['writing items', 3],
  ])('changes nothing if it is cancelled while %s', async (_, cancelledReportNumber) => {
    const device = await createDevice();
    const controller = new AbortController();
    let reportCount = 0;
    const onProgress = () => ++reportCount === cancelledReportNumber && controller.abort();

    await expect(restore(device, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(await readStoredData(device)).toEqual(oldData);
  });

  it('changes nothing if the database runs out of space', async () => {
    const device = await createDevice();
    await device.services.sqlite.fillDisk();

    await expect(restore(device)).rejects.toMatchObject({ code: 'storageFull' });

    expect(await readStoredData(device)).toEqual(oldData);
  });

  it('leaves the old data and no decrypted file at the launch after a crash', async () => {
    const device = await createDevice();
    const connection = await device.services.sqlite.open();
    const { execute } = connection;
    await new Promise(handleCrash => {
      // A COMMIT that never settles stops the restore without running any of its cleanup.
      connection.execute = (text, parameters) =>
        text === 'COMMIT' ? new Promise(() => handleCrash(null)) : execute(text, parameters);
      void restore(device);
    });
    await execute('ROLLBACK', []);

    const relaunchedDevice = { ...device, database: await openDatabase(device.services.sqlite) };
    await cleanUpFiles(relaunchedDevice);

    expect(await readStoredData(relaunchedDevice)).toEqual(oldData);
    expect(listStagingFiles(relaunchedDevice)).toEqual([]);
  });
});
