import { insertChanges } from '../../../db/changeLogRepository';
import type { Transaction } from '../../../db/database';
import { writeEntries } from '../../../db/items/writeEntries';
import { listEntryChanges } from '../../../domain/changeLog';
import type { EntryContent } from '../../../domain/history/entryContent';
import type { RepeatEntry } from '../../../domain/item';
import { getUpdateTime } from '../../../domain/updateTime';

interface EntryEdit {
  /** The entry as it is stored. */
  entry: RepeatEntry;
  content: Partial<EntryContent>;
}

/** Writes edits with their change-log rows. Follow it with a write of the entries' items. */
export async function applyEntryEdits(
  transaction: Transaction,
  edits: readonly EntryEdit[],
  now: number,
): Promise<void> {
  const versions = edits.map(({ entry, content }) => ({
    oldEntry: entry,
    newEntry: { ...entry, ...content, updatedAt: getUpdateTime(entry, now) },
  }));
  await writeEntries(
    transaction,
    versions.map(({ newEntry }) => newEntry),
  );
  await insertChanges(
    transaction,
    versions.flatMap(({ oldEntry, newEntry }) => listEntryChanges(oldEntry, newEntry, now)),
  );
}
