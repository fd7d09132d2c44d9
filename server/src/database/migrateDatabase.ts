import { Migrator, sql } from 'kysely';
import { mapValues } from 'es-toolkit';
import { ACCOUNTS_MIGRATION } from './migrations/0001_accounts.ts';
import { RECORDS_MIGRATION } from './migrations/0002_records.ts';
import { LOGONS_MIGRATION } from './migrations/0003_logons.ts';
import { MEDIA_MIGRATION } from './migrations/0004_media.ts';
import type { Database } from './schema.ts';

const MIGRATIONS = {
  '0001_accounts': ACCOUNTS_MIGRATION,
  '0002_records': RECORDS_MIGRATION,
  '0003_logons': LOGONS_MIGRATION,
  '0004_media': MEDIA_MIGRATION,
};

/**
 * Applies the missing migrations. The caller holds the startup lock: before Kysely takes its own lock,
 * it reads the columns of every schema, which fails while another process alters one.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = mapValues(MIGRATIONS, statements => ({
    async up(transaction: Database) {
      await sql.raw(statements).execute(transaction);
    },
  }));
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
