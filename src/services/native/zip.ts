import * as zipArchive from 'react-native-zip-archive';

import type { Zip } from '../zip';
import { logger } from './logger';

export const zip: Zip = {
  async createArchive(sourceDirectory, archivePath) {
    // JPEG files and ciphertext are incompressible, so a higher level only costs time.
    await zipArchive.zip(sourceDirectory, archivePath, { compressionLevel: zipArchive.BEST_SPEED });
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
