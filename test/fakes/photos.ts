import type { PhotoPicker, PhotoResizer, PhotoSource } from '../../src/services/photos';
import type { FakeFileSystem } from './fileSystem';
import { decodeJpeg, encodeJpeg, type JpegProperties } from './jpeg';

/** The properties of a generated JPEG file, or the content of any file. */
type PickedPhoto = Partial<JpegProperties> | Uint8Array;

export interface FakePhotoPicker extends PhotoPicker {
  requests: { source: PhotoSource; maxCount: number }[];
  /** Queues the selection for one `pickPhotos` call. With an empty queue, the user cancels. */
  queuePhotos(photos: PickedPhoto[]): void;
  queueError(error: Error): void;
}

/** EXIF orientations from this value up exchange width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

export function createFakePhotoPicker(fileSystem: FakeFileSystem): FakePhotoPicker {
  const requests: FakePhotoPicker['requests'] = [];
  const queuedResults: (PickedPhoto[] | Error)[] = [];
  let fileCount = 0;

  function writeTemporaryFile(photo: PickedPhoto): string {
    fileCount += 1;
    const name = `picked-${fileCount}`;
    const path = `${fileSystem.cacheDirectory}/${name}.jpg`;
    const bytes = photo instanceof Uint8Array ? photo : encodeJpeg({ comment: name, ...photo });
    fileSystem.addFile(path, bytes);
    return path;
  }

  return {
    requests,
    queuePhotos: photos => queuedResults.push(photos),
    queueError: error => queuedResults.push(error),

    async pickPhotos(source, maxCount) {
      if (maxCount < 1) throw new Error(`maxCount must be positive, received ${maxCount}`);
      requests.push({ source, maxCount });
      const result = queuedResults.shift() ?? [];
      if (!Array.isArray(result)) throw result;
      return result.slice(0, source === 'camera' ? 1 : maxCount).map(writeTemporaryFile);
    },
  };
}

export function createFakePhotoResizer(fileSystem: FakeFileSystem): PhotoResizer {
  let fileCount = 0;

  return {
    async resizePhoto(sourcePath, maxLongSide) {
      const source = decodeJpeg(fileSystem.readFile(sourcePath));
      const isTransposed = source.orientation >= FIRST_TRANSPOSED_ORIENTATION;
      const scale = Math.min(1, maxLongSide / Math.max(source.width, source.height));
      const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
      const width = scaleLength(isTransposed ? source.height : source.width);
      const height = scaleLength(isTransposed ? source.width : source.height);

      fileCount += 1;
      const path = `${fileSystem.cacheDirectory}/resized-${fileCount}.jpg`;
      await fileSystem.writeBytes(path, encodeJpeg({ width, height, comment: source.comment }));
      return { path, width, height };
    },
  };
}
