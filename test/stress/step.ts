import { readDefinitions } from '../../src/db/backup/exportRepository';
import { selectIds } from '../../src/db/database';
import { listItemRecords } from '../../src/db/items/readItems';
import { sql } from '../../src/db/sql';
import type { Definitions } from '../../src/domain/backup/definitions';
import type { ItemRecord, RepeatEntry } from '../../src/domain/item';
import type { TestContext } from '../createTestContext';
import type { Random } from './random';

/** What the user has entered, without anything that is derived from it. */
export interface StoredState extends Definitions {
  items: ItemRecord[];
}

export interface Step {
  context: TestContext;
  random: Random;
  /** The state before the step. */
  state: StoredState;
  /** The files that earlier steps exported. */
  backups: Uint8Array[];
  deletedEntries: RepeatEntry[];
}

export type Postcondition = (newState: StoredState) => Promise<void> | void;

/** Commits at most one change to the stored state, and none if the state lacks what it needs. */
export type UserOperation = (step: Step) => Promise<Postcondition | void>;

/** Items are in insertion order, which unlike their random ids is the same in every run. */
export async function readStoredState({ database }: TestContext): Promise<StoredState> {
  const itemIds = await selectIds(database, sql`SELECT uuid FROM item ORDER BY id`);
  return { ...(await readDefinitions(database)), items: await listItemRecords(database, itemIds) };
}

export function listActiveItems({ items }: StoredState): ItemRecord[] {
  return items.filter(item => item.deletedAt === null);
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map(record => record.id);
}
