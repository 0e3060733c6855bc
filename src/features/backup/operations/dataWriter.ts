import {
  type DataRecord,
  decodeRecord,
  encodeRecord,
} from '../../../domain/backup/format/dataRecord';
import { DATA_ENTRY_NAME } from '../../../domain/backup/format/entryNames';
import { createArrayEncoder } from '../../../domain/backup/format/jsonLines';
import { assertDataSize } from '../../../domain/backup/format/limits';
import type { BackupCounts } from '../../../domain/backup/format/manifest';
import { createRecordValidator } from '../../../domain/backup/format/recordValidator';
import type { OperationContext } from '../../operationContext';
import { type EntryDirectory, openEntryWriter } from './entryFiles';
import { getEnvelopeOverhead } from './envelope';

export interface DataWriter {
  /** Throws the error that restoring `record` would, so that no unusable backup is written. */
  addRecord(record: DataRecord): void;
  flushRecords(): Promise<void>;
  closeData(): Promise<BackupCounts>;
}

export async function openDataWriter(
  context: OperationContext,
  directory: EntryDirectory,
): Promise<DataWriter> {
  const entryWriter = await openEntryWriter(context, directory, DATA_ENTRY_NAME);
  const encoder = createArrayEncoder();
  const validator = createRecordValidator();
  let byteCount = getEnvelopeOverhead(directory.key);

  function flushRecords(): Promise<void> {
    const bytes = encoder.takeBytes();
    byteCount += bytes.length;
    assertDataSize(byteCount);
    return entryWriter.appendBytes(bytes);
  }

  return {
    addRecord(record) {
      const json = encodeRecord(record);
      validator.addRecord(decodeRecord(json));
      encoder.addElement(json);
    },
    flushRecords,
    async closeData() {
      encoder.endArray();
      await flushRecords();
      await entryWriter.closeEntry();
      return validator.getContents().counts;
    },
  };
}
