import type { Sqlite } from '../services/Sqlite';
import { createDatabase } from './createDatabase';
import type { Database } from './Database';
import { AGENDA_MIGRATION } from './migrations/agenda';
import { CALLER_ID_MIGRATION } from './migrations/callerId';
import { LEADS_MIGRATION } from './migrations/leads';
import { RECORDS_MIGRATION } from './migrations/records';
import { SYNC_MIGRATION } from './migrations/sync';
import { VISITS_MIGRATION } from './migrations/visits';

/** A migration's version is its index plus one. After a release, only append to this list. */
const MIGRATIONS = [
  RECORDS_MIGRATION,
  SYNC_MIGRATION,
  AGENDA_MIGRATION,
  CALLER_ID_MIGRATION,
  VISITS_MIGRATION,
  LEADS_MIGRATION,
];

const PRAGMAS = [
  'journal_mode = WAL',
  // With the library's default, a power loss can undo a commit, such as the skip of a personal call.
  'synchronous = FULL',
  // Before Android 13 SQLite has no temporary directory, and a large statement fails with an I/O error.
  'temp_store = MEMORY',
];

/** Opens the database and applies the missing migrations. A failure never deletes the file. */
export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const connection = await sqlite.openConnection();
  for (const pragma of PRAGMAS) {
    await connection.execute(`PRAGMA ${pragma}`, []);
  }
  const database = createDatabase(connection);

  const [row] = await database.query<{ userVersion: number }>(
    'PRAGMA user_version',
  );
  const appliedCount = row?.userVersion ?? 0;
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await database.runTransaction(async transaction => {
        for (const statement of statements) {
          await transaction.execute(statement);
        }
        await transaction.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
  return database;
}
