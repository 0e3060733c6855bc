import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import { createSqlite } from './sqlite';

jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

const executeAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue({ executeAsync });
});

it('opens the database in a directory that is excluded from iCloud backup', async () => {
  await createSqlite().open();

  expect(mkdir).toHaveBeenCalledWith('/documents/data', { NSURLIsExcludedFromBackupKey: true });
  expect(open).toHaveBeenCalledWith({ name: 'keepist.db', location: 'data' });
});

it('opens the file once for concurrent calls', async () => {
  const sqlite = createSqlite();

  await Promise.all([sqlite.open(), sqlite.open()]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('can be retried after a failure', async () => {
  const sqlite = createSqlite();
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlite.open()).rejects.toThrow('unable to open database file');
  await expect(sqlite.open()).resolves.toHaveProperty('execute');
});

it('returns the rows of a parameterized statement', async () => {
  executeAsync.mockResolvedValue({ rows: { _array: [{ total: 7 }], length: 1 } });
  const connection = await createSqlite().open();

  expect(await connection.execute('SELECT ? AS total', [7])).toEqual([{ total: 7 }]);
  expect(executeAsync).toHaveBeenCalledWith('SELECT ? AS total', [7]);
});
