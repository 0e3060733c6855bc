import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import type { SqlConnection, Sqlite, SqlRow } from '../sqlite';
import { DATA_DIRECTORY_NAME, fileSystem } from './fileSystem';

const DATABASE_FILE_NAME = 'keepist.db';

function openConnection(): SqlConnection {
  // location is relative to the documents directory.
  const database = open({ name: DATABASE_FILE_NAME, location: DATA_DIRECTORY_NAME });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.executeAsync<SqlRow>(sql, [...parameters]);
      return rows._array;
    },
  };
}

export function createSqlite(): Sqlite {
  let connection: SqlConnection | undefined;
  return {
    async open() {
      await mkdir(fileSystem.dataDirectory, { NSURLIsExcludedFromBackupKey: true });
      connection ??= openConnection();
      return connection;
    },
  };
}
