import { buildField, insertCategory, insertItem, writePhoto } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { injectFault } from '../../../../test/faultInjection';
import { cleanUpFiles } from './cleanUpFiles';
import { createStagingDirectory, moveToExports } from './temporaryFiles';

async function createContextWithPhoto(itemOverrides) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Gear', [buildField('Photos', 'photo')]);
  const photo = await writePhoto(context);
  await insertItem(context, category, { Title: 'Tent', Photos: [photo] }, itemOverrides);
  return { context, fileSystem: context.services.fileSystem };
}

it('removes photo files that have no row', async () => {
  const { context, fileSystem } = await createContextWithPhoto();
  const expectedFiles = fileSystem.listFiles();
  await writePhoto(context);

  await cleanUpFiles(context);

  expect(fileSystem.listFiles()).toEqual(expectedFiles);
});

it('keeps the photos of a trashed item', async () => {
  const { context, fileSystem } = await createContextWithPhoto({ deletedAt: 1 });

  await cleanUpFiles(context);

  expect(fileSystem.listFiles()).toHaveLength(2);
});

it('deletes nothing after the sandbox moves', async () => {
  const { context, fileSystem } = await createContextWithPhoto();
  fileSystem.moveDataDirectory('/new-sandbox/data');

  await cleanUpFiles(context);

  expect(fileSystem.listFiles('/new-sandbox/data')).toHaveLength(2);
});

it('deletes nothing if the photo rows cannot be read', async () => {
  const { context, fileSystem } = await createContextWithPhoto();
  await injectFault(context.services, { pattern: /FROM photo/ });

  await expect(cleanUpFiles(context)).rejects.toThrow();

  expect(fileSystem.listFiles()).toHaveLength(2);
});

it('removes the staging files that a crash left', async () => {
  const context = await createTestContext();
  context.services.fileSystem.addFile(`${await createStagingDirectory(context)}/data.json`, '{}');

  await cleanUpFiles(context);

  expect(context.services.fileSystem.listFiles()).toEqual([]);
});

it.each([
  ['keeps', 0, true],
  ['removes', 2, false],
])('%s an export that is %d days old', async (_, dayCount, expectedExistence) => {
  const context = await createTestContext();
  const { clock, fileSystem } = context.services;
  fileSystem.addFile('/sandbox/cache/report', 'content');
  const path = await moveToExports(context, '/sandbox/cache/report', 'Report', 'pdf');
  clock.advanceDays(dayCount);

  await cleanUpFiles(context);

  expect(await fileSystem.exists(path)).toBe(expectedExistence);
});
