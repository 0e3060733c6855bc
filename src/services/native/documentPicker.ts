import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../documents';
import { fileSystem } from './fileSystem';
import { toFilePath, toFileUri } from './fileUri';

// The provider's own name is not used, because it can be missing or contain path separators.
const LOCAL_COPY_NAME = 'document';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function copyDocument({ uri, size }: DocumentPickerResponse, destinationPath: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty document as a failure.
    if (size === 0) return fileSystem.writeBytes(destinationPath, new Uint8Array());
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const copyPath = toFilePath(copy.localUri);
  const generatedDirectory = copyPath.slice(0, copyPath.lastIndexOf('/'));
  try {
    await fileSystem.moveFile(copyPath, destinationPath);
  } finally {
    await fileSystem.remove(generatedDirectory);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // iOS's keepLocalCopy moves its source, which in 'open' mode is the user's original file.
      const [response] = await pick({ mode: 'import', type: types.allFiles });
      return {
        name: response.name ?? '',
        byteCount: response.size,
        copyTo: destinationPath => copyDocument(response, destinationPath),
      };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  async saveDocument({ path, mimeType }) {
    try {
      const [response] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      });
      if (response.error) throw new Error(`saveDocuments failed: ${response.error}`);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },
};
