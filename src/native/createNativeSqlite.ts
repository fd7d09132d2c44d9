import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Sqlite } from '../services/Sqlite';

/** Relative to the documents directory. */
const DIRECTORY_NAME = 'database';

export function createNativeSqlite(): Sqlite {
  let openedConnection: NitroSQLiteConnection | undefined;
  return {
    async openConnection() {
      // An iCloud backup would take the route and the unlogged calls off the phone.
      await mkdir(`${DocumentDirectoryPath}/${DIRECTORY_NAME}`, {
        NSURLIsExcludedFromBackupKey: true,
      });
      // A retried start must reuse the connection, because the library refuses a second one.
      const connection = (openedConnection ??= open({
        name: 'afterdial.sqlite',
        location: DIRECTORY_NAME,
      }));
      return {
        execute: async (sql, parameters) =>
          (await connection.executeAsync(sql, parameters)).rows._array,
      };
    },
  };
}
