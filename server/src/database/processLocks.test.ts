import { createTemporaryDatabase } from '../../../dev/prerequisites/postgres.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { createLogger } from '../http/createLogger.ts';
import {
  connectLockClient,
  registerWorker,
  runWithStartupLock,
  unlockKilledWorkers,
} from './processLocks.ts';
import { startJobWorker } from './startJobWorker.ts';

const logger = createLogger('error');
let temporaryDatabase;
let ownLockClient;
let otherLockClient;
let otherWorker;
let finishJob;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const options = {
    databaseUrl: temporaryDatabase.url,
    logger,
    onFatalError: error => logger.fatal(error),
  };
  ownLockClient = await connectLockClient(options);
  otherLockClient = await connectLockClient(options);
  const jobResult = new Promise(resolve => (finishJob = resolve));
  otherWorker = await startJobWorker(options, { pullPage: () => jobResult });
  await ownLockClient.query("select graphile_worker.add_job('pullPage')");
  await waitUntil(async () => (await getJob()).attempts === 1);
});
afterEach(async () => {
  finishJob();
  await otherWorker.stop();
  await Promise.all([ownLockClient.end(), otherLockClient.end()]);
  await temporaryDatabase.drop();
});

async function getJob() {
  const { rows } = await ownLockClient.query(
    'select attempts, locked_by from graphile_worker.jobs',
  );
  return rows[0];
}

it('runs a job again when its worker holds no lock', async () => {
  await unlockKilledWorkers(ownLockClient, 'own-worker');
  await waitUntil(async () => (await getJob()).locked_by);

  expect(await getJob()).toMatchObject({ attempts: 2 });
});

it('keeps the job of a registered worker locked', async () => {
  await registerWorker(otherLockClient, otherWorker.id, logger);

  await unlockKilledWorkers(ownLockClient, 'own-worker');

  expect(await getJob()).toEqual({ attempts: 1, locked_by: otherWorker.id });
});

it('keeps the job of a worker locked while its process is starting', async () => {
  await runWithStartupLock(otherLockClient, () =>
    unlockKilledWorkers(ownLockClient, 'own-worker'),
  );

  expect(await getJob()).toEqual({ attempts: 1, locked_by: otherWorker.id });
});

it('closes the lock connection when the startup fails', async () => {
  const failStartup = () => Promise.reject(new Error('Migration failed'));

  await expect(runWithStartupLock(ownLockClient, failStartup)).rejects.toThrow(
    'Migration failed',
  );

  await expect(ownLockClient.query('select 1')).rejects.toThrow('was closed');
});
