import { Buffer } from 'node:buffer';

import {
  exportBytes,
  readStoredData,
  restoreBytes,
  writeJpegPhoto,
} from '../../../../test/backup/backupSteps';
import { editEntries } from '../../../../test/backup/editArchive';
import { buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listPhotos } from '../../../domain/fieldValue';

/** Each photo is in its own item. The first one is the one that tests damage. */
async function createSource({ photoCount = 2, password = '' } = {}) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Art', [buildField('Photos', 'photo')]);
  const photos = [];
  for (let index = 0; index < photoCount; index++) {
    photos.push(await writeJpegPhoto(context, `pixels-${index}`));
    await insertItem(context, category, { Title: `Print ${index}`, Photos: [photos[index]] });
  }
  const entryNames = photos.map(({ id }) => `photos/${id}.jpg`);
  return { ...context, photos, entryNames, bytes: await exportBytes(context, { password }) };
}

function breakChecksum({ bytes }) {
  const alteredBytes = Buffer.from(bytes);
  alteredBytes.write('P', alteredBytes.indexOf('pixels-0'));
  return alteredBytes;
}

const removeEntry = ({ bytes, entryNames: [name] }) =>
  editEntries(bytes, entries => delete entries[name]);

describe('a damaged photo', () => {
  it.each([
    ['is missing', '', removeEntry],
    ['fails its checksum', '', breakChecksum],
    [
      'is not a JPEG file',
      '',
      ({ bytes, entryNames: [name] }) => editEntries(bytes, entries => entries[name].fill(0)),
    ],
    [
      'holds the ciphertext of another photo',
      'secret',
      ({ bytes, entryNames: [name, otherName] }) =>
        editEntries(bytes, entries => (entries[name] = entries[otherName])),
    ],
  ])('is left out if it %s', async (_, password, damagePhoto) => {
    const source = await createSource({ password });
    const target = await createTestContext();

    const result = await restoreBytes(target, damagePhoto(source), {
      password,
      skipsDamagedPhotos: true,
    });

    const { items } = await readStoredData(target);
    expect(result.damagedPhotoIds).toEqual([source.photos[0].id]);
    expect(items.map(item => listPhotos(item.values))).toEqual([[], [source.photos[1]]]);
  });

  it('is found among photos that are extracted as one directory', async () => {
    const source = await createSource({ photoCount: 60 });

    const result = await restoreBytes(await createTestContext(), breakChecksum(source), {
      skipsDamagedPhotos: true,
    });

    expect(result).toMatchObject({
      damagedPhotoIds: [source.photos[0].id],
      counts: { added: { photos: 59 } },
    });
  });

  it('is kept by Replace all if the device has its file', async () => {
    const source = await createSource();
    const storedData = await readStoredData(source);

    await restoreBytes(source, removeEntry(source), { mode: 'replace' });

    expect(await readStoredData(source)).toEqual(storedData);
  });

  it('is not confused with a full disk', async () => {
    const source = await createSource();
    const target = await createTestContext();
    jest.spyOn(target.services.photoResizer, 'resizePhoto').mockImplementation(async () => {
      target.services.fileSystem.setFreeSpace(0);
      throw new Error('Failed to write the image');
    });

    await expect(restoreBytes(target, source.bytes)).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe.each(['merge', 'replace'])('a stored photo, with mode %s', mode => {
  it.each([
    ['missing file', (fileSystem, { id }) => fileSystem.remove(`/sandbox/data/photos/${id}.jpg`)],
    [
      'truncated file',
      (fileSystem, { id }) => fileSystem.addFile(`/sandbox/data/photos/${id}.jpg`, 'x'),
    ],
    [
      'missing thumbnail',
      (fileSystem, { id }) => fileSystem.remove(`/sandbox/data/thumbnails/${id}.jpg`),
    ],
  ])('gets its %s back', async (_, damageFile) => {
    const source = await createSource();
    const storedData = await readStoredData(source);
    await damageFile(source.services.fileSystem, source.photos[0]);

    await restoreBytes(source, source.bytes, { mode });

    expect(await readStoredData(source)).toEqual(storedData);
  });
});

it('counts a photo whose file a merge brought back as updated', async () => {
  const source = await createSource();
  await source.services.fileSystem.remove(`/sandbox/data/${source.entryNames[0]}`);

  const { counts } = await restoreBytes(source, source.bytes);

  expect(counts.updated).toEqual({ photos: 1 });
});
