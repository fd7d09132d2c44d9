import type { SqlReader } from '../../src/database/Database';

/** Returns the steps in which SQLite would read `tableName` for the statements of `runQuery`. */
export async function listTableReads(
  database: SqlReader,
  tableName: string,
  runQuery: (reader: SqlReader) => Promise<unknown>,
): Promise<string[]> {
  const steps: string[] = [];
  await runQuery({
    async query(sql, parameters) {
      const rows = await database.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      steps.push(...rows.map(row => row.detail));
      return [];
    },
  });
  return steps.filter(step => step.split(' ')[1] === tableName);
}
