import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from './createPool.ts';
import type { Database, DatabaseSchema } from './schema.ts';

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  // Versions and counts stay far below Number.MAX_SAFE_INTEGER.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = createPool({ connectionString: databaseUrl, types }, logger);
  return new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
