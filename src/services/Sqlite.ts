export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  execute(
    sql: string,
    parameters: SqlValue[],
  ): Promise<Record<string, unknown>[]>;
}

export interface Sqlite {
  openConnection(): Promise<SqliteConnection>;
}
