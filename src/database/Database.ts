import type { SqlValue } from '../services/Sqlite';
import type { Unsubscribe } from '../types/Unsubscribe';

export interface SqlReader {
  /** Returns the rows of one SELECT, with camelCase property names. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends SqlWriter {
  /** `work` must use its argument: any call on the database itself waits until `work` has ended. */
  runTransaction<Result>(
    work: (transaction: SqlWriter) => Promise<Result>,
  ): Promise<Result>;
  /** Reports the tables of each committed write. */
  subscribe(listener: (tableNames: string[]) => void): Unsubscribe;
}
