import { buf as computeCrc32 } from 'crc-32';
import { Inflate, Zip as ZipWriter, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileSystem } from '../../src/services/fileSystem';
import type { ArchiveOptions, Zip } from '../../src/services/zip';
import { type CentralHeader, locateEntryData, readCentralDirectory } from './zipDirectory';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** fflate does not write zip64, so the entry count must fit in 16 bits. */
const MAX_WRITTEN_ENTRY_COUNT = 0xffff;

interface ZipContext {
  fileSystem: FileSystem;
  isCancelled: boolean;
}

/** Calls `handleChunk` at least once, with an empty chunk if `byteCount` is 0. */
async function readChunks(
  context: ZipContext,
  { path, position, byteCount }: { path: string; position: number; byteCount: number },
  handleChunk: (chunk: Uint8Array, isFinal: boolean) => Promise<void>,
): Promise<void> {
  let offset = 0;
  do {
    if (context.isCancelled) {
      throw new Error(`Zip operation was cancelled while reading ${path}`);
    }
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const chunk =
      length === 0
        ? new Uint8Array()
        : await context.fileSystem.readBytes(path, position + offset, length);
    offset += length;
    await handleChunk(chunk, offset === byteCount);
  } while (offset < byteCount);
}

async function listFileNames(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directory);
  const nameGroups = await Promise.all(
    entries.map(async ({ name, isDirectory }) => {
      if (!isDirectory) {
        return [name];
      }
      const childNames = await listFileNames(fileSystem, `${directory}/${name}`);
      return childNames.map(childName => `${name}/${childName}`);
    }),
  );
  return nameGroups.flat();
}

async function writeArchive(
  context: ZipContext,
  sourceDirectory: string,
  archivePath: string,
  { isCompressed }: ArchiveOptions,
) {
  const { fileSystem } = context;
  if (await fileSystem.exists(archivePath)) {
    throw new Error(`archivePath ${archivePath} already exists`);
  }
  const names = await listFileNames(fileSystem, sourceDirectory);
  if (names.length > MAX_WRITTEN_ENTRY_COUNT) {
    throw new Error(`Cannot write ${names.length} entries; maximum is ${MAX_WRITTEN_ENTRY_COUNT}`);
  }

  const outputChunks: Uint8Array[] = [];
  const writer = new ZipWriter((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  const flushOutput = async () => {
    for (const chunk of outputChunks.splice(0)) {
      await fileSystem.appendBytes(archivePath, chunk);
    }
  };

  for (const name of names) {
    const path = `${sourceDirectory}/${name}`;
    const byteCount = await fileSystem.getFileSize(path);
    const entry =
      !isCompressed || name.endsWith('.jpg')
        ? new ZipPassThrough(name)
        : new ZipDeflate(name, { level: 1 });
    writer.add(entry);
    await readChunks(context, { path, position: 0, byteCount }, (chunk, isFinal) => {
      entry.push(chunk, isFinal);
      return flushOutput();
    });
  }
  writer.end();
  await flushOutput();
}

async function extractEntry(
  context: ZipContext,
  archivePath: string,
  header: CentralHeader,
  outputDirectory: string,
) {
  const { fileSystem } = context;
  if (header.name.startsWith('/') || header.name.split('/').includes('..')) {
    throw new Error(`Entry ${header.name} resolves outside outputDirectory ${outputDirectory}`);
  }
  const outputPath = `${outputDirectory}/${header.name}`;
  await fileSystem.createDirectory(outputPath.slice(0, outputPath.lastIndexOf('/')));
  if (header.isDirectory) {
    return;
  }
  await fileSystem.writeBytes(outputPath, new Uint8Array());

  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate(chunk => outputChunks.push(chunk));
  let checksum = 0;

  const position = await locateEntryData(fileSystem, archivePath, header);
  const range = { path: archivePath, position, byteCount: header.compressedByteCount };
  await readChunks(context, range, async (chunk, isFinal) => {
    if (header.isCompressed) {
      inflater.push(chunk, isFinal);
    } else {
      outputChunks.push(chunk);
    }
    for (const outputChunk of outputChunks.splice(0)) {
      checksum = computeCrc32(outputChunk, checksum);
      await fileSystem.appendBytes(outputPath, outputChunk);
    }
  });

  if (checksum !== header.crc) {
    throw new Error(`Entry ${header.name} has CRC ${checksum}; expected ${header.crc}`);
  }
}

/** Streams through `fileSystem` and uses no DOM API, so that tests can run it too. */
export function createZip(fileSystem: FileSystem): Zip {
  const context: ZipContext = { fileSystem, isCancelled: false };

  return {
    createArchive(sourceDirectory, archivePath, options) {
      context.isCancelled = false;
      return writeArchive(context, sourceDirectory, archivePath, options);
    },
    async listEntries(archivePath) {
      const headers = await readCentralDirectory(fileSystem, archivePath);
      return headers.map(({ name, isDirectory, byteCount }) => ({ name, isDirectory, byteCount }));
    },
    async extractArchive(archivePath, outputDirectory, entryNames) {
      context.isCancelled = false;
      const isSelected = ({ name }: CentralHeader) =>
        entryNames?.some(selected => name === selected || name.startsWith(`${selected}/`)) ?? true;
      const headers = await readCentralDirectory(fileSystem, archivePath);
      await fileSystem.createDirectory(outputDirectory);
      for (const header of headers.filter(isSelected)) {
        await extractEntry(context, archivePath, header, outputDirectory);
      }
    },
    cancel() {
      context.isCancelled = true;
    },
  };
}
