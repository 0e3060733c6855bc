import { createTestContext } from '../../../../test/createTestContext';
import { decodeJpeg } from '../../../../test/fakes/jpeg';
import { failEachStep } from '../../../../test/faultInjection';
import { getPhotoPath, getThumbnailPath } from '../../../domain/photo';
import { importPhotos } from './importPhotos';

it.each([
  {
    name: 'scales a large photo down',
    picked: { width: 4000, height: 3000 },
    expectedSize: { width: 2560, height: 1920 },
    expectedThumbnailSize: { width: 480, height: 360 },
  },
  {
    name: 'stores a photo with EXIF orientation 6 upright',
    picked: { width: 400, height: 300, orientation: 6 },
    expectedSize: { width: 300, height: 400 },
    expectedThumbnailSize: { width: 300, height: 400 },
  },
])('$name', async ({ picked, expectedSize, expectedThumbnailSize }) => {
  const context = await createTestContext();
  const { dataDirectory, readFile } = context.services.fileSystem;
  context.services.photoPicker.queuePhotos([picked]);

  const { photos } = await importPhotos(context, 'library', 10);

  expect(photos).toMatchObject([expectedSize]);
  expect(decodeJpeg(readFile(getPhotoPath(dataDirectory, photos[0].id)))).toMatchObject(
    expectedSize,
  );
  expect(decodeJpeg(readFile(getThumbnailPath(dataDirectory, photos[0].id)))).toMatchObject(
    expectedThumbnailSize,
  );
});

it('removes every temporary file', async () => {
  const context = await createTestContext();
  const { fileSystem, photoPicker } = context.services;
  photoPicker.queuePhotos([{}, Uint8Array.of(0), {}]);

  await importPhotos(context, 'library', 10);

  expect(fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

it('skips and counts a file that is not an image', async () => {
  const context = await createTestContext();
  context.services.photoPicker.queuePhotos([Uint8Array.of(0), { width: 640 }]);

  expect(await importPhotos(context, 'library', 10)).toMatchObject({
    photos: [{ width: 640 }],
    unreadableCount: 1,
  });
});

it('returns no photo if the user cancels', async () => {
  const context = await createTestContext();

  expect(await importPhotos(context, 'camera', 10)).toEqual({ photos: [], unreadableCount: 0 });
});

it('reports a full disk before the camera opens', async () => {
  const context = await createTestContext();
  context.services.fileSystem.setFreeSpace(0);

  await expect(importPhotos(context, 'camera', 10)).rejects.toMatchObject({ code: 'storageFull' });

  expect(context.services.photoPicker.requests).toEqual([]);
});

it('reports a resize that fails on a full disk as a full disk', async () => {
  const context = await createTestContext();
  const { fileSystem, photoPicker, photoResizer } = context.services;
  photoPicker.queuePhotos([{}]);
  jest.spyOn(photoResizer, 'resizePhoto').mockImplementationOnce(async () => {
    fileSystem.setFreeSpace(0);
    throw new Error('Write failed');
  });

  await expect(importPhotos(context, 'library', 10)).rejects.toMatchObject({ code: 'storageFull' });
});

it('leaves no file if any step fails', () =>
  failEachStep({
    pattern: /^(?!remove |writeBytes )/,
    arrange: async () => {
      const context = await createTestContext();
      context.services.photoPicker.queuePhotos([{}, {}]);
      return context;
    },
    act: context => importPhotos(context, 'library', 10),
    assert: ({ services }) => expect(services.fileSystem.listFiles()).toEqual([]),
  }));
