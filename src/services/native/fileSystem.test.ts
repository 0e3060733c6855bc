import { mkdtempSync, rmSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { fileSystem } from './fileSystem';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: base64 => Uint8Array.from(Buffer.from(base64, 'base64')),
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = jest.requireActual('node:fs/promises');
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    getFSInfo: async () => ({ freeSpace: 700, totalSpace: 1000 }),
    exists: async path => jest.requireActual('node:fs').existsSync(path),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    unlink: path => fs.rm(path, { recursive: true }),
    read: async (path, length, position, encoding) =>
      (await fs.readFile(path)).toString(encoding, position, position + length),
    readDir: async path =>
      Promise.all(
        (await fs.readdir(path)).map(async name =>
          Object.assign(await fs.stat(`${path}/${name}`), { name }),
        ),
      ),
    stat: fs.stat,
    writeFile: fs.writeFile,
    appendFile: fs.appendFile,
    copyFile: fs.copyFile,
    moveFile: fs.rename,
  };
});

let directory;
let filePath;

beforeEach(async () => {
  directory = mkdtempSync(`${tmpdir()}/keepist-`);
  filePath = `${directory}/source`;
  await fileSystem.writeBytes(filePath, Uint8Array.of(0, 128, 254, 255));
});

afterEach(() => rmSync(directory, { recursive: true }));

it('reads a range of bytes that is not valid UTF-8', async () => {
  expect(await fileSystem.readBytes(filePath, 1, 2)).toEqual(Uint8Array.of(128, 254));
});

it('appends bytes after the existing content', async () => {
  await fileSystem.appendBytes(filePath, Uint8Array.of(200));

  expect(await fileSystem.readBytes(filePath, 3, 2)).toEqual(Uint8Array.of(255, 200));
});

it.each([
  ['copyFile', ['destination', 'source']],
  ['moveFile', ['destination']],
])('%s leaves %j', async (method, expectedNames) => {
  await fileSystem[method](filePath, `${directory}/destination`);

  const entries = await fileSystem.listDirectory(directory);
  expect(entries.map(entry => entry.name)).toEqual(expectedNames);
});

it('lists a file with its modification time in milliseconds', async () => {
  utimesSync(filePath, 1_000, 1_000);

  expect(await fileSystem.listDirectory(directory)).toEqual([
    { name: 'source', isDirectory: false, byteCount: 4, modifiedAt: 1_000_000 },
  ]);
});

it('returns the size of a file', async () => {
  expect(await fileSystem.getFileSize(filePath)).toBe(4);
});

it('returns the free space', async () => {
  expect(await fileSystem.getFreeSpace()).toBe(700);
});

it('removes a directory tree', async () => {
  await fileSystem.createDirectory(`${directory}/parent/child`);

  await fileSystem.remove(`${directory}/parent`);

  expect(await fileSystem.exists(`${directory}/parent`)).toBe(false);
});

it('accepts the removal of a missing path', async () => {
  await expect(fileSystem.remove(`${directory}/missing`)).resolves.toBeUndefined();
});
