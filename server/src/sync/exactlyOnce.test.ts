/** @jest-environment ./dev/testing/nodeSqliteEnvironment.cjs */
import { randomUUID } from 'node:crypto';
import { crmTypeSchema } from '@afterdial/contracts';
import { buildCallFields, HOUR_MS } from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { startAppOnBackend } from '../../../dev/testing/startAppOnBackend.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { waitUntil } from '../../../dev/testing/waitUntil.ts';
import { findRecord } from '../../../src/repositories/recordRepository';
import { queueCreate } from '../../../src/sync/queueWrites';
import { commitWrites } from '../../../src/usecases/sync/commitWrites';
import { retryAllWrites } from '../../../src/usecases/sync/retryWrites';
import { syncWithServer } from '../../../src/usecases/sync/runSyncCycle';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

describe.each(crmTypeSchema.options)('a call from the app to %s', crmType => {
  let app;
  let crm;
  let callId;

  beforeAll(async () => {
    app = await startAppOnBackend(backend, crmType);
    crm = backend.crms[crmType];
  });
  afterEach(() =>
    crm.listLoggedActivities().forEach(({ crmId }) => crm.deleteRow(crmId)),
  );

  function syncUntil(isExpectedCall) {
    return waitUntil(async () => {
      await syncWithServer(app.dependencies);
      const call = await findRecord(
        app.dependencies.database,
        'activity',
        callId,
      );
      return isExpectedCall(call) && call;
    });
  }

  async function saveCallUntilFirstFailure() {
    callId = randomUUID();
    await commitWrites(app.dependencies, transaction =>
      queueCreate(transaction, 'activity', callId, buildCallFields()),
    );
    await syncUntil(call => call.attempts === 1);
    await app.user.waitUntilIdle();
  }

  const syncUntilLogged = () => syncUntil(call => call.logState === 'logged');

  it("has one CRM record on Retry after the server's response is dropped", async () => {
    app.droppedResponseMethods.add('POST');
    await saveCallUntilFirstFailure();

    await retryAllWrites(app.dependencies);

    const { crmId } = await syncUntilLogged();
    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  });

  it("has one CRM record on Retry after the CRM's response is dropped", async () => {
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    await saveCallUntilFirstFailure();

    await retryAllWrites(app.dependencies);

    const { crmId } = await syncUntilLogged();
    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  });

  it('has one CRM record on the automatic retries after both responses are dropped', async () => {
    app.droppedResponseMethods.add('POST');
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    await saveCallUntilFirstFailure();

    await backend.advanceClock(HOUR_MS);

    const { crmId } = await syncUntilLogged();
    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  });
});
