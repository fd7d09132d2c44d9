import { camelCase, mapKeys, memoize } from 'es-toolkit';
import { createSerialRunner } from '../domain/createSerialRunner';
import type { SqliteConnection, SqlValue } from '../services/Sqlite';
import type { Database, SqlWriter } from './Database';
import { findTableNames } from './findTableNames';

/** Wraps one connection, so that no statement runs inside another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const runSerially = createSerialRunner();
  const listeners = new Set<(tableNames: string[]) => void>();
  const getPropertyName = memoize(camelCase);

  async function query<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    const rows = await connection.execute(sql, parameters);
    // The migrations fix each column's type, and each repository declares it.
    return rows.map(
      row =>
        mapKeys(row, (_, columnName) => getPropertyName(columnName)) as Row,
    );
  }

  async function runTransaction<Result>(
    work: (transaction: SqlWriter) => Promise<Result>,
  ): Promise<Result> {
    const changedTableNames: string[] = [];
    async function execute(
      sql: string,
      parameters: SqlValue[] = [],
    ): Promise<void> {
      await connection.execute(sql, parameters);
      changedTableNames.push(...findTableNames(sql));
    }

    await execute('BEGIN IMMEDIATE');
    let result: Result;
    try {
      result = await work({ query, execute });
      await execute('COMMIT');
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and this statement fails.
      await Promise.allSettled([execute('ROLLBACK')]);
      throw error;
    }
    listeners.forEach(listener => listener(changedTableNames));
    return result;
  }

  return {
    query: (sql, parameters) => runSerially(() => query(sql, parameters)),
    execute: (sql, parameters) =>
      runSerially(() =>
        runTransaction(transaction => transaction.execute(sql, parameters)),
      ),
    runTransaction: work => runSerially(() => runTransaction(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
