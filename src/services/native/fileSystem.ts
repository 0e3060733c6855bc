import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { DirectoryEntry, FileSystem } from '../fileSystem';
import { toFileUri } from './fileUri';

export const DATA_DIRECTORY_NAME = 'data';

function toDirectoryEntry(item: fs.ReadDirResItemT): DirectoryEntry {
  return {
    name: item.name,
    isDirectory: item.isDirectory(),
    byteCount: item.size,
    // The library converts a timestamp of 0 to null.
    modifiedAt: item.mtime?.getTime() ?? 0,
  };
}

export const fileSystem: FileSystem = {
  dataDirectory: `${fs.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  cacheDirectory: fs.CachesDirectoryPath,
  getUri: toFileUri,
  exists: path => fs.exists(path),
  getFileSize: async path => (await fs.stat(path)).size,
  getFreeSpace: async () => (await fs.getFSInfo()).freeSpace,
  createDirectory: path => fs.mkdir(path),
  listDirectory: async path => (await fs.readDir(path)).map(toDirectoryEntry),
  readBytes: async (path, position, length) =>
    toByteArray(await fs.read(path, length, position, 'base64')),
  writeBytes: (path, bytes) => fs.writeFile(path, fromByteArray(bytes), 'base64'),
  appendBytes: (path, bytes) => fs.appendFile(path, fromByteArray(bytes), 'base64'),
  copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) => fs.moveFile(sourcePath, destinationPath),
  async remove(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },
};
