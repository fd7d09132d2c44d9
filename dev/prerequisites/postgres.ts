import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { PrerequisiteError } from './PrerequisiteError.ts';
import { readSetting } from './readSetting.ts';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/afterdial';
const URL_HINT =
  'set DATABASE_URL in .env, for example postgres://user:password@localhost:5432/afterdial';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function getDatabaseUrl(databaseName?: string): URL {
  const urlText = readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/.*\/./.test(urlText) || !URL.canParse(urlText)) {
    throw new PrerequisiteError(
      `DATABASE_URL is not a PostgreSQL URL with a database name: ${URL_HINT}.`,
    );
  }
  const url = new URL(urlText);
  url.pathname = databaseName ?? url.pathname;
  return url;
}

function explainConnectFailure(error: unknown, url: URL): PrerequisiteError {
  const reason = error instanceof Error ? error.message : '';
  if (error instanceof pg.DatabaseError || reason.includes('password')) {
    return new PrerequisiteError(
      `PostgreSQL at ${url.host} refused the role "${url.username}" (${reason}). Correct the role and password: ${URL_HINT}.`,
    );
  }
  return new PrerequisiteError(
    `PostgreSQL is not reachable at ${url.host}. Start it, or ${URL_HINT}.`,
  );
}

async function runQuery<Row extends pg.QueryResultRow>(
  url: URL,
  sql: string,
  parameters?: string[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw explainConnectFailure(error, url);
  }
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === INSUFFICIENT_PRIVILEGE_CODE
    ) {
      throw new PrerequisiteError(
        `The PostgreSQL role "${url.username}" cannot use the database "${client.database}" (${error.message}). Name a new database or one that the role owns: ${URL_HINT}.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(
  sql: string,
  parameters?: string[],
): Promise<unknown[]> {
  return runQuery(getDatabaseUrl('postgres'), sql, parameters);
}

/** Runs one statement in the database that DATABASE_URL names. */
export function queryDevDatabase<Row extends pg.QueryResultRow>(
  sql: string,
  parameters?: string[],
): Promise<Row[]> {
  return runQuery(getDatabaseUrl(), sql, parameters);
}

export async function assertCanCreateDatabases(): Promise<void> {
  const rows = await queryMaintenanceDatabase(
    'select 1 from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
  );
  if (rows.length === 0) {
    const { username } = getDatabaseUrl();
    throw new PrerequisiteError(
      `The PostgreSQL role "${username}" lacks CREATEDB. As a superuser, run: ALTER ROLE "${username}" CREATEDB;`,
    );
  }
}

/** Creates the database that DATABASE_URL names if it is missing, and returns that URL. */
export async function ensureDevDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  const rows = await queryMaintenanceDatabase(
    'select 1 from pg_database where datname = $1',
    [databaseName],
  );
  if (rows.length === 0) {
    await assertCanCreateDatabases();
    await queryMaintenanceDatabase(
      `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  }
  return url.href;
}

export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const databaseName = `afterdial_test_${randomUUID().replaceAll('-', '')}`;
  await queryMaintenanceDatabase(
    `create database ${databaseName} encoding 'UTF8' template template0`,
  );
  return {
    url: getDatabaseUrl(databaseName).href,
    async drop() {
      await queryMaintenanceDatabase(
        `drop database ${databaseName} with (force)`,
      );
    },
  };
}
