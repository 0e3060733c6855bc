import {
  buildField,
  buildValues,
  insertCategory,
  insertItem,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { getItem, listCategoryItemIds, listItemRecords } from '../../../db/items/readItems';
import { listPhotos } from '../../../domain/fieldValue';
import { getPhotoPath, getThumbnailPath } from '../../../domain/photo';
import { duplicateItem } from './duplicateItem';

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [
    buildField('Photos', 'photo'),
    buildField('Price', 'amount', { isRepeatable: true }),
  ]);
  const photo = await writePhoto(context, Uint8Array.of(1, 2, 3));
  const item = await insertItem(
    context,
    category,
    { Title: 'Coffee', Photos: [photo] },
    { entries: [{ day: '2027-01-09', values: { Price: 6 } }] },
  );
  return {
    ...context,
    category,
    photo,
    item,
    input: { sourceItemId: item.id, values: item.values },
  };
}

it('gives the duplicate its own photo files', async () => {
  const fixture = await createFixture();
  const { fileSystem } = fixture.services;

  const itemId = await duplicateItem(fixture, fixture.input);

  const [copy] = listPhotos((await getItem(fixture.database, itemId)).values);
  expect(copy.id).not.toBe(fixture.photo.id);
  expect([...fileSystem.readFile(getPhotoPath(fileSystem.dataDirectory, copy.id))]).toEqual([
    1, 2, 3,
  ]);
  expect([...fileSystem.readFile(getThumbnailPath(fileSystem.dataDirectory, copy.id))]).toEqual([
    1, 2, 3,
  ]);
});

it('does not copy a newly imported photo', async () => {
  const fixture = await createFixture();
  const newPhoto = await writePhoto(fixture);
  const values = buildValues(fixture.category, { Title: 'Tea', Photos: [newPhoto] });

  const itemId = await duplicateItem(fixture, { ...fixture.input, values });

  expect(listPhotos((await getItem(fixture.database, itemId)).values)).toEqual([newPhoto]);
});

it('starts without entries or change-log rows', async () => {
  const fixture = await createFixture();

  const itemId = await duplicateItem(fixture, fixture.input);

  expect(await listItemRecords(fixture.database, [itemId])).toMatchObject([
    { entries: [], changes: [] },
  ]);
});

it('reports a full disk', async () => {
  const fixture = await createFixture();
  fixture.services.fileSystem.setFreeSpace(0);

  await expect(duplicateItem(fixture, fixture.input)).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('reports a missing photo file', async () => {
  const fixture = await createFixture();
  const { fileSystem } = fixture.services;
  await fileSystem.remove(getPhotoPath(fileSystem.dataDirectory, fixture.photo.id));

  await expect(duplicateItem(fixture, fixture.input)).rejects.toMatchObject({
    code: 'photoUnreadable',
  });
});

it('adds no item and no file if any step fails', () =>
  failEachStep({
    arrange: createFixture,
    act: fixture => duplicateItem(fixture, fixture.input),
    assert: async ({ database, services, category, item }) => {
      expect(await listCategoryItemIds(database, category.id)).toEqual([item.id]);
      expect(services.fileSystem.listFiles()).toHaveLength(2);
    },
  }));
