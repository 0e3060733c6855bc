import {
  type ErrorCode as PickerErrorCode,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { AppError, type ErrorCode } from '../../domain/errors';
import { PHOTO_LONG_SIDE } from '../../domain/photo';
import type { PhotoPicker } from '../photos';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUri';

const ANDROID_CACHE_FILE_PREFIX = 'rn_image_picker_lib_temp_';

// A quality below 1 makes iOS re-encode HEIC as JPEG, and resizing requires both maximums.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.9,
  maxWidth: PHOTO_LONG_SIDE,
  maxHeight: PHOTO_LONG_SIDE,
};

const ERROR_CODES: Record<PickerErrorCode, ErrorCode> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'photoAccessDenied',
  others: 'photoUnreadable',
};

async function listPickerCachePaths(): Promise<string[]> {
  const entries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  return entries
    .filter(entry => entry.name.startsWith(ANDROID_CACHE_FILE_PREFIX))
    .map(entry => `${fileSystem.cacheDirectory}/${entry.name}`);
}

/** Android leaves an unreported full-size copy of each photo, metadata included, in the cache. */
async function removePickerCacheFiles(retainedPaths: string[]): Promise<void> {
  for (const path of await listPickerCachePaths()) {
    if (!retainedPaths.includes(path)) await fileSystem.remove(path);
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // A selectionLimit of 0 means unlimited.
    if (maxCount < 1) return [];

    const existingPaths = await listPickerCachePaths();
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await launchCamera(PICKER_OPTIONS)
      : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });

    // Android's fallback document picker ignores selectionLimit.
    const pickedPaths = assets
      .flatMap(({ uri }) => (uri ? [toFilePath(uri)] : []))
      .slice(0, maxCount);
    await removePickerCacheFiles([...existingPaths, ...pickedPaths]);

    if (errorCode) throw new AppError(ERROR_CODES[errorCode], {}, { cause: errorMessage });
    return pickedPaths;
  },
};
