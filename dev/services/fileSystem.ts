import { clear, delMany, entries, set } from 'idb-keyval';

import type { FileSystem } from '../../src/services/fileSystem';
import { getDeviceState } from '../deviceState';
import { clock } from './device';

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

interface FileNode {
  /** Null for a directory. */
  blob: Blob | null;
  modifiedAt: number;
}

export interface BlobFileSystem extends FileSystem {
  getBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Returns the path of a new file in the cache directory. */
  writeTemporaryFile(blob: Blob, extension: string): Promise<string>;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function createFileSystem(nodes: Map<string, FileNode>): BlobFileSystem {
  const objectUrls = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = nodes.get(path)?.blob;
    if (!blob) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return blob;
  }

  function assertDirectory(path: string): void {
    if (nodes.get(path)?.blob !== null) {
      throw new Error(`ENOENT: no such directory: ${path}`);
    }
  }

  function assertMissing(path: string): void {
    if (nodes.has(path)) {
      throw new Error(`EEXIST: path already exists: ${path}`);
    }
  }

  function revokeUri(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(path);
    }
  }

  async function storeNode(path: string, blob: Blob | null): Promise<void> {
    assertDirectory(getParentPath(path));
    const node = { blob, modifiedAt: clock.now() };
    if (path.startsWith(DATA_DIRECTORY)) {
      await set(path, node);
    }
    nodes.set(path, node);
    revokeUri(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (getDeviceState().isDiskFull) {
      throw new Error(`ENOSPC: No space left on device: ${path}`);
    }
    await storeNode(path, blob);
  }

  async function createDirectory(path: string): Promise<void> {
    if (path !== '' && !nodes.has(path)) {
      await createDirectory(getParentPath(path));
      await storeNode(path, null);
    }
  }

  async function remove(path: string): Promise<void> {
    const removedPaths = [...nodes.keys()].filter(
      nodePath => nodePath === path || nodePath.startsWith(`${path}/`),
    );
    if (path.startsWith(DATA_DIRECTORY)) {
      await delMany(removedPaths);
    }
    for (const removedPath of removedPaths) {
      nodes.delete(removedPath);
      revokeUri(removedPath);
    }
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getBlob,
    writeBlob,
    createDirectory,
    remove,
    exists: async path => nodes.has(path),
    getFileSize: async path => getBlob(path).size,
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),

    getUri(path) {
      // A missing file gets an empty blob, so that the image fails to load as it does on a phone.
      const objectUrl =
        objectUrls.get(path) ?? URL.createObjectURL(nodes.get(path)?.blob ?? new Blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async getFreeSpace() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return getDeviceState().isDiskFull ? 0 : quota - usage;
    },
    async listDirectory(path) {
      assertDirectory(path);
      return [...nodes]
        .filter(([nodePath]) => getParentPath(nodePath) === path)
        .map(([nodePath, { blob, modifiedAt }]) => ({
          name: nodePath.slice(path.length + 1),
          isDirectory: blob === null,
          byteCount: blob?.size ?? 0,
          modifiedAt,
        }));
    },
    async readBytes(path, position, length) {
      const blob = getBlob(path);
      if (length <= 0 || position + length > blob.size) {
        throw new Error(`Cannot read length ${length} at position ${position} of ${path}`);
      }
      return new Uint8Array(await blob.slice(position, position + length).arrayBuffer());
    },
    appendBytes(path, bytes) {
      return writeBlob(path, new Blob([nodes.get(path)?.blob ?? '', new Uint8Array(bytes)]));
    },
    async copyFile(sourcePath, destinationPath) {
      assertMissing(destinationPath);
      await writeBlob(destinationPath, getBlob(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      assertMissing(destinationPath);
      await storeNode(destinationPath, getBlob(sourcePath));
      await remove(sourcePath);
    },
    async writeTemporaryFile(blob, extension) {
      const path = `${CACHE_DIRECTORY}/${window.crypto.randomUUID()}.${extension}`;
      await writeBlob(path, blob);
      return path;
    },
  };
}

/** The data directory persists in IndexedDB. The cache directory lasts until the page unloads. */
export async function openFileSystem(options: { shouldClear: boolean }): Promise<BlobFileSystem> {
  if (options.shouldClear) {
    await clear();
  }
  const nodes = new Map(await entries<string, FileNode>());
  nodes.set(DATA_DIRECTORY, { blob: null, modifiedAt: 0 });
  nodes.set(CACHE_DIRECTORY, { blob: null, modifiedAt: 0 });
  return createFileSystem(nodes);
}
