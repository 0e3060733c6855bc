import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import type { Clock } from '../../src/services/device';
import type { FileSystem } from '../../src/services/fileSystem';

export interface FakeFileSystem extends FileSystem {
  dataDirectory: string;
  /** Later writes consume the free space, and removals return it. */
  setFreeSpace(byteCount: number): void;
  /** Moves the data directory with its contents, as an iOS app update can. */
  moveDataDirectory(destinationPath: string): void;
  /** Returns the sorted paths of the files at any depth under `directory`. */
  listFiles(directory?: string): string[];
  readFile(path: string): Uint8Array;
  /** Creates missing parent directories, and consumes no free space. */
  addFile(path: string, content: Uint8Array | string): void;
}

interface Entry {
  isDirectory: boolean;
  /** Appends add a chunk, so that writing a large file takes linear time. */
  chunks: Uint8Array[];
  byteCount: number;
  modifiedAt: number;
}

const DEFAULT_FREE_SPACE = 64 * 1024 ** 3;

function normalizePath(path: string): string {
  if (!path.startsWith('/')) throw new Error(`EINVAL: path is not absolute: ${path}`);
  return posix.resolve(path);
}

function mergeChunks(file: Entry): Uint8Array {
  if (file.chunks.length > 1) file.chunks = [Buffer.concat(file.chunks)];
  return file.chunks[0] ?? new Uint8Array();
}

export function createFakeFileSystem(clock: Clock): FakeFileSystem {
  const entries = new Map<string, Entry>();
  let freeSpace = DEFAULT_FREE_SPACE;

  function createEntry(isDirectory: boolean): Entry {
    return { isDirectory, chunks: [], byteCount: 0, modifiedAt: clock.now() };
  }

  function hasEntry(path: string): boolean {
    return entries.has(normalizePath(path));
  }

  function getFile(path: string): Entry {
    const entry = entries.get(normalizePath(path));
    if (!entry || entry.isDirectory) throw new Error(`ENOENT: no such file: ${path}`);
    return entry;
  }

  function assertDirectory(path: string): void {
    const entry = entries.get(normalizePath(path));
    if (!entry?.isDirectory) throw new Error(`ENOENT: no such directory: ${path}`);
  }

  function addEntry(path: string, entry: Entry): Entry {
    if (hasEntry(path)) throw new Error(`EEXIST: path already exists: ${path}`);
    assertDirectory(posix.dirname(normalizePath(path)));
    entries.set(normalizePath(path), entry);
    return entry;
  }

  function removeEntry(normalizedPath: string): void {
    freeSpace += entries.get(normalizedPath)?.byteCount ?? 0;
    entries.delete(normalizedPath);
  }

  function listDescendants(directory: string): [string, Entry][] {
    const prefix = posix.join(normalizePath(directory), '/');
    return [...entries].filter(([path]) => path.startsWith(prefix) && path !== prefix);
  }

  function createDirectories(path: string): void {
    if (entries.get(normalizePath(path))?.isDirectory) return;
    createDirectories(posix.dirname(normalizePath(path)));
    addEntry(path, createEntry(true));
  }

  function openFile(path: string): Entry {
    return hasEntry(path) ? getFile(path) : addEntry(path, createEntry(false));
  }

  /** On a full disk, leaves a partial file as Android does, and names no cause as iOS does. */
  function appendToFile(file: Entry, bytes: Uint8Array): void {
    const writtenBytes = new Uint8Array(bytes.subarray(0, freeSpace));
    file.chunks.push(writtenBytes);
    file.byteCount += writtenBytes.length;
    file.modifiedAt = clock.now();
    freeSpace -= writtenBytes.length;
    if (writtenBytes.length < bytes.length) {
      throw new Error(`ENOENT: wrote ${writtenBytes.length} of ${bytes.length} bytes`);
    }
  }

  const fileSystem: FakeFileSystem = {
    dataDirectory: '/sandbox/data',
    cacheDirectory: '/sandbox/cache',
    getUri: path => `file://${encodeURI(normalizePath(path))}`,
    exists: async path => hasEntry(path),
    getFileSize: async path => getFile(path).byteCount,
    getFreeSpace: async () => freeSpace,
    createDirectory: async path => createDirectories(path),

    async listDirectory(directory) {
      assertDirectory(directory);
      const parentPath = normalizePath(directory);
      return listDescendants(directory)
        .filter(([path]) => posix.dirname(path) === parentPath)
        .map(([path, { isDirectory, byteCount, modifiedAt }]) => ({
          name: posix.basename(path),
          isDirectory,
          byteCount,
          modifiedAt,
        }));
    },

    async readBytes(path, position, length) {
      const file = getFile(path);
      if (position < 0 || length <= 0 || position + length > file.byteCount) {
        throw new Error(
          `EINVAL: cannot read length ${length} at position ${position} of ${file.byteCount} bytes`,
        );
      }
      return new Uint8Array(mergeChunks(file).subarray(position, position + length));
    },

    async writeBytes(path, bytes) {
      const file = openFile(path);
      freeSpace += file.byteCount;
      Object.assign(file, createEntry(false));
      appendToFile(file, bytes);
    },

    appendBytes: async (path, bytes) => appendToFile(openFile(path), bytes),

    async copyFile(sourcePath, destinationPath) {
      const bytes = mergeChunks(getFile(sourcePath));
      appendToFile(addEntry(destinationPath, createEntry(false)), bytes);
    },

    async moveFile(sourcePath, destinationPath) {
      addEntry(destinationPath, getFile(sourcePath));
      entries.delete(normalizePath(sourcePath));
    },

    async remove(path) {
      if (entries.get(normalizePath(path))?.isDirectory) {
        for (const [descendantPath] of listDescendants(path)) removeEntry(descendantPath);
      }
      removeEntry(normalizePath(path));
    },

    setFreeSpace(byteCount) {
      freeSpace = byteCount;
    },

    moveDataDirectory(destinationPath) {
      const sourcePath = fileSystem.dataDirectory;
      createDirectories(destinationPath);
      for (const [path, entry] of listDescendants(sourcePath)) {
        entries.delete(path);
        entries.set(posix.join(destinationPath, posix.relative(sourcePath, path)), entry);
      }
      entries.delete(sourcePath);
      fileSystem.dataDirectory = destinationPath;
    },

    listFiles: (directory = '/') =>
      listDescendants(directory)
        .filter(([, entry]) => !entry.isDirectory)
        .map(([path]) => path)
        .sort(),

    readFile: path => new Uint8Array(mergeChunks(getFile(path))),

    addFile(path, content) {
      const bytes = Buffer.from(content);
      createDirectories(posix.dirname(path));
      Object.assign(openFile(path), { chunks: [bytes], byteCount: bytes.length });
    },
  };

  entries.set('/', createEntry(true));
  createDirectories(fileSystem.dataDirectory);
  createDirectories(fileSystem.cacheDirectory);
  return fileSystem;
}
