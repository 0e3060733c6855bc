import { createTestServices } from './createTestServices';

async function pickAndResize(photo, maxLongSide) {
  const { photoPicker, photoResizer } = createTestServices();
  photoPicker.queuePhotos([photo]);
  const [path] = await photoPicker.pickPhotos('library', 1);
  return photoResizer.resizePhoto(path, maxLongSide);
}

describe('createFakePhotoResizer', () => {
  it('scales a photo down to maxLongSide', async () => {
    const photo = await pickAndResize({ width: 4000, height: 3000 }, 2560);

    expect(photo).toMatchObject({ width: 2560, height: 1920 });
  });

  it('applies the EXIF orientation', async () => {
    const photo = await pickAndResize({ width: 400, height: 300, orientation: 6 }, 2560);

    expect(photo).toMatchObject({ width: 300, height: 400 });
  });

  it('rejects a file that is not a JPEG', async () => {
    await expect(pickAndResize(Uint8Array.of(1, 2, 3), 2560)).rejects.toThrow('no JPEG frame');
  });
});
