import { chunk, snakeCase } from 'es-toolkit';
import type { SqlValue } from '../services/Sqlite';
import type { SqlWriter } from './Database';

// SQLite allows 32,766 parameters in a statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, or updates those whose primary key exists. Columns are `propertyNames` in snake_case. */
export async function upsertRows<Name extends string>(
  database: SqlWriter,
  tableName: string,
  propertyNames: readonly Name[],
  rows: Partial<Record<NoInfer<Name>, SqlValue>>[],
): Promise<void> {
  const columns = propertyNames.map(name => `"${snakeCase(name)}"`);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .map(column => `${column} = excluded.${column}`)
    .join();
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    // A first sync passes a million values, for which `flatMap` is several times slower.
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      parameters.push(...propertyNames.map(name => row[name] ?? null));
    }
    await database.execute(
      `INSERT INTO ${tableName} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()} ON CONFLICT DO UPDATE SET ${assignments}`,
      parameters,
    );
  }
}
