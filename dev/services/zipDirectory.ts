import { strFromU8 } from 'fflate';

import type { FileSystem } from '../../src/services/fileSystem';
import type { ZipEntry } from '../../src/services/zip';

// Signatures, lengths and field offsets are those of the ZIP specification (APPNOTE 4.3).
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

export interface CentralHeader extends ZipEntry {
  isCompressed: boolean;
  crc: number;
  compressedByteCount: number;
  localHeaderOffset: number;
}

async function readView(fileSystem: FileSystem, path: string, position: number, length: number) {
  const bytes = await fileSystem.readBytes(path, position, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

async function locateCentralDirectory(fileSystem: FileSystem, archivePath: string) {
  const fileSize = await fileSystem.getFileSize(archivePath);
  const maxTailLength = ZIP64_LOCATOR_LENGTH + END_RECORD_LENGTH + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(fileSize, maxTailLength);
  const tail = await readView(fileSystem, archivePath, fileSize - tailLength, tailLength);

  let endOffset = tailLength - END_RECORD_LENGTH;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    throw new Error(`No end of central directory record in ${archivePath}`);
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = getUint64(tail, locatorOffset + 8);
    const record = await readView(fileSystem, archivePath, recordOffset, ZIP64_END_RECORD_LENGTH);
    return { length: getUint64(record, 40), position: getUint64(record, 48) };
  }
  return {
    length: tail.getUint32(endOffset + 12, true),
    position: tail.getUint32(endOffset + 16, true),
  };
}

function findZip64Values(view: DataView, extraStart: number, extraEnd: number): number {
  for (let offset = extraStart; offset < extraEnd; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      return offset + 4;
    }
  }
  throw new Error(`No zip64 extra field at central directory offset ${extraStart}`);
}

function parseCentralHeader(view: DataView, offset: number) {
  if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new Error(`Invalid header signature at central directory offset ${offset}`);
  }
  const nameStart = offset + CENTRAL_HEADER_LENGTH;
  const nameLength = view.getUint16(offset + 28, true);
  const extraStart = nameStart + nameLength;
  const extraEnd = extraStart + view.getUint16(offset + 30, true);
  const name = strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength));

  // The zip64 extra field holds one value per placeholder, in the order of the calls below.
  let zip64ValueCount = 0;
  const readSize = (fieldOffset: number) => {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_PLACEHOLDER
      ? getUint64(view, findZip64Values(view, extraStart, extraEnd) + 8 * zip64ValueCount++)
      : value;
  };
  const header: CentralHeader = {
    name,
    isDirectory: name.endsWith('/'),
    isCompressed: view.getUint16(offset + 10, true) !== 0,
    crc: view.getInt32(offset + 16, true),
    byteCount: readSize(24),
    compressedByteCount: readSize(20),
    localHeaderOffset: readSize(42),
  };
  return { header, nextOffset: extraEnd + view.getUint16(offset + 32, true) };
}

/** fflate lists entries only from a whole archive in memory, which a large backup would exceed. */
export async function readCentralDirectory(
  fileSystem: FileSystem,
  archivePath: string,
): Promise<CentralHeader[]> {
  const { position, length } = await locateCentralDirectory(fileSystem, archivePath);
  if (length === 0) {
    return [];
  }
  const view = await readView(fileSystem, archivePath, position, length);
  const headers: CentralHeader[] = [];
  for (let offset = 0; offset < length;) {
    const { header, nextOffset } = parseCentralHeader(view, offset);
    headers.push(header);
    offset = nextOffset;
  }
  return headers;
}

export async function locateEntryData(
  fileSystem: FileSystem,
  archivePath: string,
  { localHeaderOffset }: CentralHeader,
): Promise<number> {
  const view = await readView(fileSystem, archivePath, localHeaderOffset, LOCAL_HEADER_LENGTH);
  const nameLength = view.getUint16(26, true);
  const extraLength = view.getUint16(28, true);
  return localHeaderOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;
}
