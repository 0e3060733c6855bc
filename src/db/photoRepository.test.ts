import { buildField, insertCategory, insertItem, writePhoto } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { listGalleryPhotos } from './photoRepository';

it('pages through photos that share a creation time without skipping one', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Gear', [buildField('Photos', 'photo')]);
  const photos = [await writePhoto(context), await writePhoto(context), await writePhoto(context)];
  await insertItem(context, category, { Title: 'Tent', Photos: photos });

  const firstPage = await listGalleryPhotos(context.database, null, 2);
  const secondPage = await listGalleryPhotos(context.database, firstPage[1], 2);

  const listIds = list => list.map(photo => photo.id).sort();
  expect(listIds([...firstPage, ...secondPage])).toEqual(listIds(photos));
});
