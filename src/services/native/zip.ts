import * as zipArchive from 'react-native-zip-archive';

import type { Zip } from '../zip';
import { logger } from './logger';

export const zip: Zip = {
  async createArchive(sourceDirectory, archivePath, { isCompressed }) {
    // Most bytes are JPEG files, so a higher level only costs time.
    const compressionLevel = isCompressed ? zipArchive.BEST_SPEED : zipArchive.NO_COMPRESSION;
    await zipArchive.zip(sourceDirectory, archivePath, { compressionLevel });
  },
  async listEntries(archivePath) {
    const entries = await zipArchive.listContents(archivePath);
    return entries.map(({ path, isDirectory, size }) => ({
      name: path,
      isDirectory,
      byteCount: size,
    }));
  },
  async extractArchive(archivePath, outputDirectory, entryNames) {
    // The library rejects an empty entries array.
    if (entryNames?.length === 0) return;
    await zipArchive.unzip(archivePath, outputDirectory, { entries: entryNames });
  },
  cancel() {
    zipArchive.cancel().catch(error => logger.logError('Zip cancellation failed', error));
  },
};
