import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/services/Sqlite';

export function executeWasmSql(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Record<string, unknown>[] {
  const statement = database.prepare(sql);
  try {
    parameters.forEach((value, index) => statement.bind(index + 1, value));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.get({}));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
