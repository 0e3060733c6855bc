import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getItem } from '../../src/db/items/readItems';
import { listAllPhotoIds } from '../../src/db/photoRepository';
import { listPhotos } from '../../src/domain/fieldValue';
import { buildField, writePhoto } from '../builders';
import { createTestContext } from '../createTestContext';
import type { TestServices } from '../fakes/createTestServices';
import { runAndFlush } from '../timers';
import { chooseMenuOption, pressButton, pressDialogButton, typeText } from '../userActions';
import { renderItemDetail, renderNewItemEditor } from './itemActions';

const PHOTO_FIELD = buildField('Photos', 'photo', { options: { maxPhotos: 2 } });

async function addLibraryPhoto({ photoPicker }: TestServices, photo = {}) {
  photoPicker.queuePhotos([photo]);
  await pressButton('Add photo');
  await chooseMenuOption('Choose from library');
}

async function renderItemWithTwoPhotos() {
  const context = await createTestContext();
  const photos = [await writePhoto(context), await writePhoto(context)];
  return { photos, ...(await renderItemDetail([PHOTO_FIELD], { Photos: photos }, { context })) };
}

/** Suspends the next resize, and returns the function that resumes it. */
function suspendResize({ photoResizer }: TestServices) {
  const { resizePhoto } = photoResizer;
  let resumeResize = () => {};
  const resumption = new Promise<void>(resolve => (resumeResize = resolve));
  jest.spyOn(photoResizer, 'resizePhoto').mockImplementationOnce(async (...parameters) => {
    await resumption;
    return resizePhoto(...parameters);
  });
  return resumeResize;
}

it('keeps the files of a saved photo', async () => {
  const { database, services } = await renderNewItemEditor([PHOTO_FIELD]);
  await typeText('Title', 'Kettle');
  await addLibraryPhoto(services);

  await pressButton('Save');

  const [photoId] = await listAllPhotoIds(database);
  expect(services.fileSystem.listFiles()).toEqual([
    `/sandbox/data/photos/${photoId}.jpg`,
    `/sandbox/data/thumbnails/${photoId}.jpg`,
  ]);
});

it('offers only as many photos as the field has room for', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);

  await addLibraryPhoto(services);
  await addLibraryPhoto(services);

  expect(services.photoPicker.requests).toMatchObject([{ maxCount: 2 }, { maxCount: 1 }]);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('waits for a running import before saving', async () => {
  const { database, services } = await renderNewItemEditor([PHOTO_FIELD]);
  await typeText('Title', 'Kettle');
  const resumeResize = suspendResize(services);
  await addLibraryPhoto(services);
  expect(screen.getByLabelText('Adding photos')).toBeBusy();

  await pressButton('Save');
  await runAndFlush(resumeResize);

  expect(await listAllPhotoIds(database)).toHaveLength(1);
});

it('removes the files of a draft photo when it is removed', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);
  await addLibraryPhoto(services);

  await pressButton('Photo 1 of 1');
  await chooseMenuOption('Remove photo');

  expect(services.fileSystem.listFiles()).toEqual([]);
});

it('removes the files of a draft photo when the draft is discarded', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);
  await addLibraryPhoto(services);

  await pressButton('Cancel');
  await pressDialogButton('Discard');

  expect(services.fileSystem.listFiles()).toEqual([]);
});

it('removes the files of an import that finishes after the draft is discarded', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);
  const resumeResize = suspendResize(services);
  await addLibraryPhoto(services);
  await pressButton('Cancel');
  await pressDialogButton('Discard');

  await runAndFlush(resumeResize);

  expect(services.fileSystem.listFiles()).toEqual([]);
});

it('keeps the files of a stored photo whose removal is discarded', async () => {
  const { services } = await renderItemWithTwoPhotos();
  await pressButton('Edit');
  await pressButton('Photo 2 of 2');
  await chooseMenuOption('Remove photo');

  await pressButton('Cancel');
  await pressDialogButton('Discard');

  expect(services.fileSystem.listFiles()).toHaveLength(4);
});

it('stores the chosen cover first', async () => {
  const { database, item, photos } = await renderItemWithTwoPhotos();
  await pressButton('Edit');

  await pressButton('Photo 2 of 2');
  await chooseMenuOption('Use as cover');
  await pressButton('Save');

  expect(listPhotos((await getItem(database, item.id)).values)).toEqual([photos[1], photos[0]]);
});

it('keeps the draft when the disk is too full for a photo', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);
  await typeText('Title', 'Kettle');
  services.fileSystem.setFreeSpace(0);

  await addLibraryPhoto(services);

  expect(screen.getByText(/isn’t enough storage/)).toBeOnTheScreen();
  await pressDialogButton('OK');
  expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
});

it('says when a picked file is not an image', async () => {
  const { services } = await renderNewItemEditor([PHOTO_FIELD]);

  await addLibraryPhoto(services, Uint8Array.of(0));

  expect(screen.getByText('1 photo couldn’t be added')).toBeOnTheScreen();
});

it('shows and keeps photos after the sandbox moves', async () => {
  const { services, photos, relaunch } = await renderItemWithTwoPhotos();

  services.fileSystem.moveDataDirectory('/moved/data');
  await relaunch();
  await pressButton('Kettle');

  expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri)).toEqual(
    expect.arrayContaining([
      `file:///moved/data/thumbnails/${photos[0].id}.jpg`,
      `file:///moved/data/photos/${photos[0].id}.jpg`,
    ]),
  );
  expect(services.fileSystem.listFiles('/moved/data')).toHaveLength(4);
});
