import { createTestServices } from '../../test/fakes/createTestServices';
import { openDatabase } from './openDatabase';
import { sql } from './sql';

const CREATE_NOTES = ['CREATE TABLE note (text TEXT)', "INSERT INTO note VALUES ('first')"];
const ADD_COLOR = ["ALTER TABLE note ADD COLUMN color TEXT DEFAULT 'red'"];

it('applies only the migrations that the database lacks', async () => {
  const { sqlite } = createTestServices();
  await openDatabase(sqlite, [CREATE_NOTES]);

  const database = await openDatabase(sqlite, [CREATE_NOTES, ADD_COLOR]);

  expect(await database.execute(sql`SELECT * FROM note`)).toEqual([
    { text: 'first', color: 'red' },
  ]);
});

it('leaves the previous version intact when a migration fails', async () => {
  const { sqlite } = createTestServices();

  await expect(
    openDatabase(sqlite, [CREATE_NOTES, [...ADD_COLOR, 'DROP TABLE missing']]),
  ).rejects.toThrow('no such table');

  const database = await openDatabase(sqlite, [CREATE_NOTES]);
  expect(await database.execute(sql`SELECT * FROM note`)).toEqual([{ text: 'first' }]);
});

it('refuses a database from a newer version without changing it', async () => {
  const { sqlite } = createTestServices();
  await openDatabase(sqlite, [CREATE_NOTES, ADD_COLOR]);
  const bytesBefore = await sqlite.exportBytes();

  await expect(openDatabase(sqlite, [CREATE_NOTES])).rejects.toMatchObject({
    code: 'newerDatabase',
  });

  expect(await sqlite.exportBytes()).toEqual(bytesBefore);
});
