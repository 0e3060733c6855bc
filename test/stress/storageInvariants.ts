import { createRawSql, sql } from '../../src/db/sql';
import { indexById } from '../../src/domain/collections';
import { listPhotos } from '../../src/domain/fieldValue';
import { getPhotoPath, getThumbnailPath } from '../../src/domain/photo';
import { exportBytes, restoreBytes } from '../backup/backupSteps';
import type { TestContext } from '../createTestContext';
import { listActiveItems, readStoredState, type StoredState } from './step';

/** Reads the schema, so that a new table is checked too. */
async function listTablesWithColumn({ database }: TestContext, column: string) {
  const rows = await database.execute<{ name: string }>(
    sql`SELECT owner.name FROM sqlite_schema AS owner, pragma_table_info(owner.name) AS info
      WHERE owner.type = 'table' AND info.name = ${column}`,
  );
  return rows.map(row => row.name);
}

/** Also covers the references that have no foreign key, and the columns copied from their owner. */
export async function assertNoDanglingRows(context: TestContext) {
  const fieldTables = await listTablesWithColumn(context, 'field_id');
  const itemTables = await listTablesWithColumn(context, 'item_id');
  const queries = [
    'PRAGMA foreign_key_check',
    `SELECT * FROM repeat_entry_value WHERE (entry_id, item_id, day, created_at)
      NOT IN (SELECT id, item_id, day, created_at FROM repeat_entry)`,
    ...['field_value', 'repeat_entry_value'].map(
      table => `SELECT item_id, field_id FROM ${table} JOIN item ON item.id = item_id
        WHERE value_number IS NOT NULL
          AND (item_tag_keys, item_deleted_at) IS NOT (tag_keys, deleted_at)`,
    ),
    ...itemTables.map(table =>
      fieldTables.includes(table)
        ? `SELECT * FROM ${table} WHERE (item_id, field_id)
            NOT IN (SELECT item.id, field.id FROM item JOIN field USING (category_id))`
        : `SELECT * FROM ${table} WHERE item_id NOT IN (SELECT id FROM item)`,
    ),
    ...fieldTables.map(
      table => `SELECT * FROM ${table} WHERE field_id NOT IN (SELECT id FROM field)`,
    ),
  ];
  for (const query of queries) {
    const rows = await context.database.execute(createRawSql(query));
    expect({ query, rows }).toEqual({ query, rows: [] });
  }
}

function listReferencedFiles({ services }: TestContext, { items }: StoredState): string[] {
  const { dataDirectory } = services.fileSystem;
  return items
    .flatMap(item => listPhotos(item.values))
    .flatMap(({ id }) => [getPhotoPath(dataDirectory, id), getThumbnailPath(dataDirectory, id)]);
}

function listStoredFiles({ services: { fileSystem } }: TestContext): string[] {
  return fileSystem.listFiles(fileSystem.dataDirectory);
}

export function listOrphanFiles(context: TestContext, state: StoredState): string[] {
  const referencedPaths = new Set(listReferencedFiles(context, state));
  return listStoredFiles(context).filter(path => !referencedPaths.has(path));
}

export function assertPhotoFilesExist(context: TestContext, state: StoredState) {
  const storedPaths = new Set(listStoredFiles(context));
  expect(listReferencedFiles(context, state).filter(path => !storedPaths.has(path))).toEqual([]);
}

/** Replaces the data of `otherContext`. */
export async function assertBackupRoundTrip(
  context: TestContext,
  state: StoredState,
  otherContext: TestContext,
) {
  await restoreBytes(otherContext, await exportBytes(context), { mode: 'replace' });

  const restoredState = await readStoredState(otherContext);
  expect({ ...restoredState, items: Object.fromEntries(indexById(restoredState.items)) }).toEqual({
    ...state,
    items: Object.fromEntries(indexById(listActiveItems(state))),
  });
  assertPhotoFilesExist(otherContext, restoredState);
}
