import { createFakeClock } from './device';
import { createFakeFileSystem } from './fileSystem';

const FILE_PATH = '/sandbox/data/photos/a.jpg';

function createFileSystemWithFile() {
  const fileSystem = createFakeFileSystem(createFakeClock());
  fileSystem.addFile(FILE_PATH, Uint8Array.of(1, 2, 3));
  return fileSystem;
}

describe('createFakeFileSystem', () => {
  it('reads a range that spans appended chunks', async () => {
    const fileSystem = createFileSystemWithFile();

    await fileSystem.appendBytes(FILE_PATH, Uint8Array.of(4, 5));

    expect(await fileSystem.readBytes(FILE_PATH, 2, 2)).toEqual(Uint8Array.of(3, 4));
  });

  it.each([
    ['exists', [`file://${FILE_PATH}`], 'EINVAL'],
    ['readBytes', [FILE_PATH, 0, 0], 'EINVAL'],
    ['readBytes', [FILE_PATH, 1, 3], 'EINVAL'],
    ['listDirectory', ['/missing'], 'ENOENT'],
    ['writeBytes', ['/missing/a.jpg', Uint8Array.of(1)], 'ENOENT'],
    ['copyFile', [FILE_PATH, FILE_PATH], 'EEXIST'],
    ['moveFile', [FILE_PATH, FILE_PATH], 'EEXIST'],
  ])('rejects %s with %p', async (method, parameters, expectedCode) => {
    await expect(createFileSystemWithFile()[method](...parameters)).rejects.toThrow(expectedCode);
  });

  it('lists only the direct children of a directory', async () => {
    const entries = await createFileSystemWithFile().listDirectory('/sandbox/data');

    expect(entries).toMatchObject([{ name: 'photos', isDirectory: true }]);
  });

  it('leaves a partial file when a write exceeds the free space', async () => {
    const fileSystem = createFileSystemWithFile();
    fileSystem.setFreeSpace(2);

    await expect(fileSystem.copyFile(FILE_PATH, '/copy.jpg')).rejects.toThrow('wrote 2 of 3');

    expect(fileSystem.readFile('/copy.jpg')).toEqual(Uint8Array.of(1, 2));
  });

  it('frees the space of a removed directory', async () => {
    const fileSystem = createFileSystemWithFile();
    fileSystem.setFreeSpace(0);

    await fileSystem.remove('/sandbox/data');

    expect(await fileSystem.getFreeSpace()).toBe(3);
  });

  it('moves the files with the data directory', () => {
    const fileSystem = createFileSystemWithFile();

    fileSystem.moveDataDirectory('/updated/data');

    expect(fileSystem.dataDirectory).toBe('/updated/data');
    expect(fileSystem.listFiles()).toEqual(['/updated/data/photos/a.jpg']);
  });
});
