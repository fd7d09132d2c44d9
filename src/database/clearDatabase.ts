import type { SqlWriter } from './Database';

/** Deletes every row of every table, so a table that is added later cannot be forgotten. */
export async function clearDatabase(transaction: SqlWriter): Promise<void> {
  const tables = await transaction.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) {
    await transaction.execute(`DELETE FROM ${name}`);
  }
  await transaction.execute('INSERT INTO account_state DEFAULT VALUES');
}
