import { AppError } from '../../src/domain/errors';
import type { PhotoPicker, PhotoResizer } from '../../src/services/photos';
import { getDeviceState } from '../deviceState';
import type { BlobFileSystem } from './fileSystem';
import { chooseFiles } from './fileTransfer';

const JPEG_QUALITY = 0.85;

export async function encodeJpeg(image: ImageBitmap | OffscreenCanvas, maxLongSide: number) {
  const scale = Math.min(1, maxLongSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const context = createCanvasContext(width, height);
  // JPEG has no alpha channel, so transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { blob, width, height };
}

export function createCanvasContext(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a 2D context of width ${width} and height ${height}`);
  }
  return context;
}

/** Both sources open the file chooser; the camera accepts one file. */
export function createPhotoPicker(fileSystem: BlobFileSystem): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (getDeviceState().isPhotoAccessDenied) {
        throw new AppError('photoAccessDenied');
      }
      const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' });
      return Promise.all(
        files.slice(0, maxCount).map(file => fileSystem.writeTemporaryFile(file, 'jpg')),
      );
    },
  };
}

export function createPhotoResizer(fileSystem: BlobFileSystem): PhotoResizer {
  return {
    async resizePhoto(sourcePath, maxLongSide) {
      const bitmap = await createImageBitmap(fileSystem.getBlob(sourcePath), {
        imageOrientation: 'from-image',
      });
      const { blob, width, height } = await encodeJpeg(bitmap, maxLongSide);
      bitmap.close();
      return { path: await fileSystem.writeTemporaryFile(blob, 'jpg'), width, height };
    },
  };
}
