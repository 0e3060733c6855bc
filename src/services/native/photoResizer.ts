import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { PhotoResizer } from '../photos';
import { toFilePath, toFileUri } from './fileUri';

const JPEG_QUALITY = 0.8;

function computeScaledSize({ width, height }: ImageRef, maxLongSide: number) {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const photoResizer: PhotoResizer = {
  async resizePhoto(sourcePath, maxLongSide) {
    const context = ImageManipulator.manipulate(toFileUri(sourcePath));
    let uprightImage: ImageRef | undefined;
    let scaledImage: ImageRef | undefined;
    try {
      uprightImage = await context.renderAsync();
      context.resize(computeScaledSize(uprightImage, maxLongSide));
      scaledImage = await context.renderAsync();
      const { uri, width, height } = await scaledImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { path: toFilePath(uri), width, height };
    } finally {
      // Each of these holds a native bitmap until it is released or garbage collected.
      context.release();
      uprightImage?.release();
      scaledImage?.release();
    }
  },
};
