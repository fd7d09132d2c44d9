import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, DatabaseSchema } from './schema.ts';

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  // Versions and counts stay far below Number.MAX_SAFE_INTEGER.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ connectionString: databaseUrl, types });
  // Without these listeners a dropped connection would end the process; the pool replaces it.
  pool.on('error', error => logger.warn(error));
  pool.on('connect', client => client.on('error', error => logger.warn(error)));

  return new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
