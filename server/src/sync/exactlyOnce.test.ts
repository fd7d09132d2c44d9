/** @jest-environment ./dev/testing/nodeSqliteEnvironment.cjs */
import { randomUUID } from 'node:crypto';
import { buildCallFields } from '../../../dev/testing/builders.ts';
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

describe.each(['sfCloud', 'dynCloud', 'dynOnPrem'])(
  'a call from the app to %s',
  crmType => {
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

    /** Saves a call, waits for its first attempt to fail, retries it and returns it as the app has it. */
    async function logCallWithRetry() {
      callId = randomUUID();
      await commitWrites(app.dependencies, transaction =>
        queueCreate(transaction, 'activity', callId, buildCallFields()),
      );
      await syncUntil(call => call.attempts === 1);
      await retryAllWrites(app.dependencies);
      return syncUntil(call => call.logState === 'logged');
    }

    it("has one CRM record when the server's response is dropped after its commit", async () => {
      app.droppedResponseMethods.add('POST');

      const { crmId } = await logCallWithRetry();

      expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
    });

    it("has one CRM record when the CRM's response is dropped after its commit", async () => {
      crm.faults.failNext('dropResponse', WRITE_REQUEST);

      const { crmId } = await logCallWithRetry();

      expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
    });
  },
);
