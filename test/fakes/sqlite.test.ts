import { createFakeSqlite } from './sqlite';

async function execute(sql, parameters = []) {
  const connection = await createFakeSqlite().open();
  return connection.execute(sql, parameters);
}

async function createNoteTable() {
  const sqlite = createFakeSqlite();
  const connection = await sqlite.open();
  await connection.execute('CREATE TABLE note (body TEXT)', []);
  const insertNote = body => connection.execute('INSERT INTO note VALUES (?)', [body]);
  return { sqlite, insertNote };
}

describe('createFakeSqlite', () => {
  it.each([
    [5, 'integer'],
    [9_007_199_254_740_991, 'integer'],
    [1.5, 'real'],
    ['김치 🥬', 'text'],
    ['', 'text'],
    [null, 'null'],
  ])('binds %p as %s', async (value, type) => {
    const rows = await execute('SELECT ?1 AS value, typeof(?1) AS type', [value]);

    expect(rows).toEqual([{ value, type }]);
  });

  it('returns a 64-bit integer as the nearest double', async () => {
    expect(await execute('SELECT 9007199254740993 AS value')).toEqual([{ value: 2 ** 53 }]);
  });

  it('truncates text at NUL', async () => {
    expect(await execute('SELECT ? AS value', ['a\0b'])).toEqual([{ value: 'a' }]);
  });

  it('supports the JSON table functions', async () => {
    expect(await execute('SELECT value FROM json_each(?)', ['[7]'])).toEqual([{ value: 7 }]);
  });

  it.each([
    ['SELECT 1; SELECT 2', [], 'exactly one statement'],
    ['SELECT ?', [], 'Expected 1 parameters, received 0'],
    ['SELECT ?', [undefined], 'Parameter 1 must be'],
    ['SELECT ?', [true], 'Parameter 1 must be'],
    ['SELECT 1 AS id, 2 AS id', [], 'Duplicate result column name: id'],
    ['SELECT "text"', [], 'no such column'],
    ['SELECT FLOOR(1.5)', [], 'does not support FLOOR'],
    ['CREATE VIRTUAL TABLE search USING fts5(body)', [], 'does not support VIRTUAL TABLE'],
  ])('rejects %s with parameters %p', async (sql, parameters, expectedMessage) => {
    await expect(execute(sql, parameters)).rejects.toThrow(expectedMessage);
  });

  it('rejects a large write after fillDisk', async () => {
    const { sqlite, insertNote } = await createNoteTable();

    await sqlite.fillDisk();

    await expect(insertNote('x'.repeat(10_000))).rejects.toThrow('database or disk is full');
  });

  it('accepts a large write after freeDisk', async () => {
    const { sqlite, insertNote } = await createNoteTable();
    await sqlite.fillDisk();

    await sqlite.freeDisk();

    await expect(insertNote('x'.repeat(10_000))).resolves.toEqual([]);
  });

  it('opens a copy of exported bytes', async () => {
    const { sqlite, insertNote } = await createNoteTable();
    await insertNote('Kettle');

    const copy = await createFakeSqlite(await sqlite.exportBytes()).open();

    expect(await copy.execute('SELECT body FROM note', [])).toEqual([{ body: 'Kettle' }]);
  });
});
