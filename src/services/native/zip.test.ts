import * as zipArchive from 'react-native-zip-archive';

import { zip } from './zip';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  BEST_SPEED: 1,
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 1],
  [false, 0],
])('maps isCompressed %s to level %d', async (isCompressed, compressionLevel) => {
  await zip.createArchive('/staging', '/a.ist', { isCompressed });

  expect(zipArchive.zip).toHaveBeenCalledWith('/staging', '/a.ist', { compressionLevel });
});

it('lists the uncompressed size of each entry', async () => {
  zipArchive.listContents.mockResolvedValue([
    { path: 'data.json', size: 90, compressedSize: 20, isDirectory: false, isEncrypted: false },
  ]);

  expect(await zip.listEntries('/a.ist')).toEqual([
    { name: 'data.json', isDirectory: false, byteCount: 90 },
  ]);
});

it.each([[undefined], [['manifest.json']]])('extracts with entryNames %j', async entryNames => {
  await zip.extractArchive('/a.ist', '/output', entryNames);

  expect(zipArchive.unzip).toHaveBeenCalledWith('/a.ist', '/output', { entries: entryNames });
});

it('extracts nothing for empty entryNames', async () => {
  await zip.extractArchive('/a.ist', '/output', []);

  expect(zipArchive.unzip).not.toHaveBeenCalled();
});

it('cancels the running call', () => {
  zip.cancel();

  expect(zipArchive.cancel).toHaveBeenCalledTimes(1);
});
