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

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, logger);
});
afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

it('finishes a CRM write in progress before it closes', async () => {
  const backend = await startDevBackend({
    databaseUrl: temporaryDatabase.url,
    logger,
  });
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
  const backend = await startDevBackend({
    databaseUrl: temporaryDatabase.url,
    logger,
  });
  await backend.close();

  // `emit` throws an error that has no listener.
  const listenerFlags = endPool.mock.contexts.map(pool =>
    pool.emit('error', new Error('terminating connection')),
  );

  expect(listenerFlags).toEqual([true, true]);
});
