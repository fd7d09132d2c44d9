import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Sqlite } from '../services/Sqlite';

export function createNativeSqlite(): Sqlite {
  let openedConnection: NitroSQLiteConnection | undefined;
  return {
    async openConnection() {
      // A retried start must reuse the connection, because the library refuses a second one.
      const connection = (openedConnection ??= open({
        name: 'afterdial.sqlite',
      }));
      return {
        execute: async (sql, parameters) =>
          (await connection.executeAsync(sql, parameters)).rows._array,
      };
    },
  };
}
