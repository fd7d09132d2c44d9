import { sql } from 'kysely';
import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/prerequisites/postgres.ts';
import { startDevBackend } from '../../dev/backend/startDevBackend.ts';
import { buildCallFields } from '../../dev/testing/builders.ts';
import { createConnectedUser } from '../../dev/testing/connectCrm.ts';
import { waitUntil } from '../../dev/testing/waitUntil.ts';
import { createDatabase } from './database/createDatabase.ts';
import { createLogger } from './http/createLogger.ts';

const logger = createLogger('error');
let temporaryDatabase;
let database;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, logger);
});
afterEach(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

function startBackend() {
  return startDevBackend({ databaseUrl: temporaryDatabase.url, logger });
}

/** Returns the lock types that `connectionCount` blocked connections wait for. */
function waitForBlockedConnections(connectionCount) {
  return waitUntil(async () => {
    const { rows } = await sql`
      select wait_event from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
      order by query_start
    `.execute(database);
    return rows.length === connectionCount && rows.map(row => row.waitEvent);
  });
}

it('waits to start while another process migrates the job queue', async () => {
  // The uncommitted schema blocks the first process inside that migration.
  const transaction = await database.startTransaction().execute();
  await sql`create schema graphile_worker`.execute(transaction);
  const firstStart = startBackend();
  await waitForBlockedConnections(1);

  const secondStart = startBackend();
  const [, secondLockType] = await waitForBlockedConnections(2);
  await transaction.rollback().execute();
  const backends = await Promise.all([firstStart, secondStart]);
  await Promise.all(backends.map(backend => backend.close()));

  expect(secondLockType).toBe('advisory');
});

it('finishes a CRM write in progress before it closes', async () => {
  const backend = await startBackend();
  const user = await createConnectedUser(backend);
  const { faults } = backend.crms.sfCloud;
  faults.latencyMs = 300;
  await user.createRecord('activity', buildCallFields());
  await waitUntil(() => faults.requestLines.at(-1).endsWith('/sobjects/Task'));

  await backend.close();

  expect(
    await database.selectFrom('records').select('logState').execute(),
  ).toEqual([{ logState: 'logged' }]);
});

it('handles the error of a PostgreSQL connection that is still closing', async () => {
  const endPool = jest.spyOn(pg.Pool.prototype, 'end');
  const backend = await startBackend();
  await backend.close();

  // `emit` throws an error that has no listener.
  const listenerFlags = endPool.mock.contexts.map(pool =>
    pool.emit('error', new Error('terminating connection')),
  );

  expect(listenerFlags).toEqual([true, true]);
});
