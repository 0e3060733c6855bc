import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

jest.mock('./fileSystem', () => ({
  fileSystem: { moveFile: jest.fn(), remove: jest.fn(), writeBytes: jest.fn() },
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('pickDocument', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Home.ist', size: 42 }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///my%20cache/1/document' },
    ]);
  });

  async function copyPickedDocument() {
    const pickedDocument = await documentPicker.pickDocument();
    await pickedDocument.copyTo('/staging/a.ist');
  }

  it('returns the name and size', async () => {
    expect(await documentPicker.pickDocument()).toMatchObject({ name: 'Home.ist', byteCount: 42 });
  });

  it('imports a file of any type', async () => {
    await documentPicker.pickDocument();

    expect(pick).toHaveBeenCalledWith({ mode: 'import', type: '*/*' });
  });

  it('returns null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('rejects on any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(documentPicker.pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('moves the local copy to destinationPath', async () => {
    await copyPickedDocument();

    expect(fileSystem.moveFile).toHaveBeenCalledWith('/my cache/1/document', '/staging/a.ist');
  });

  it('removes the generated directory even if the move fails', async () => {
    fileSystem.moveFile.mockRejectedValue(new Error('EIO'));

    await expect(copyPickedDocument()).rejects.toThrow('EIO');
    expect(fileSystem.remove).toHaveBeenCalledWith('/my cache/1');
  });

  it('rejects a copy that resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(copyPickedDocument()).rejects.toThrow('ENOSPC');
  });

  it('copies an empty document, which Android reports as a failure', async () => {
    pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Empty.ist', size: 0 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    await copyPickedDocument();

    expect(fileSystem.writeBytes).toHaveBeenCalledWith('/staging/a.ist', new Uint8Array());
  });
});

describe('saveDocument', () => {
  const file = { path: '/cache/My data.ist', mimeType: 'application/octet-stream' };

  it('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: null }]);

    expect(await documentPicker.saveDocument(file)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/My%20data.ist'],
      fileName: 'My data.ist',
      mimeType: 'application/octet-stream',
      copy: true,
    });
  });

  it('returns false on cancellation', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.saveDocument(file)).toBe(false);
  });

  it('rejects a save that resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: 'No output stream' }]);

    await expect(documentPicker.saveDocument(file)).rejects.toThrow('No output stream');
  });
});
