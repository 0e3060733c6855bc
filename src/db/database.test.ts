import { createTestContext } from '../../test/createTestContext';
import { injectFault } from '../../test/faultInjection';
import { sql } from './sql';

const SELECT_SETTINGS = sql`SELECT value FROM setting`;

const insertSetting = (executor, value) =>
  executor.execute(sql`INSERT INTO setting VALUES ('name', ${value})`);

it('rolls back a transaction whose task rejects', async () => {
  const { database } = await createTestContext();

  const result = database.runTransaction(async transaction => {
    await insertSetting(transaction, 'value');
    throw new Error('Task failed');
  });

  await expect(result).rejects.toThrow('Task failed');
  expect(await database.execute(SELECT_SETTINGS)).toEqual([]);
});

it('rolls back a transaction whose commit fails', async () => {
  const { database, services } = await createTestContext();
  await injectFault(services, { pattern: /^COMMIT/, error: new Error('disk I/O error') });

  const result = database.runTransaction(transaction => insertSetting(transaction, 'value'));

  await expect(result).rejects.toThrow('disk I/O error');
  expect(await database.execute(SELECT_SETTINGS)).toEqual([]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const { database } = await createTestContext();
  let concurrentRead;

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertSetting(transaction, 'value');
      concurrentRead = database.execute(SELECT_SETTINGS);
      throw new Error('Task failed');
    }),
  ]);

  expect(await concurrentRead).toEqual([]);
});

it('reports a full disk as storageFull', async () => {
  const { database, services } = await createTestContext();
  await services.sqlite.fillDisk();

  const result = database.runTransaction(transaction =>
    insertSetting(transaction, 'a'.repeat(50_000)),
  );

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

it('keeps the text after a NUL character', async () => {
  const { database } = await createTestContext();

  await insertSetting(database, 'before\0after');

  expect(await database.execute(SELECT_SETTINGS)).toEqual([{ value: 'beforeafter' }]);
});
