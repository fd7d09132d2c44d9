/** @jest-environment ./dev/testing/nodeSqliteEnvironment.cjs */
import { randomUUID } from 'node:crypto';
import { crmTypeSchema } from '@afterdial/contracts';
import { buildCallFields, HOUR_MS } from '../../../dev/testing/builders.ts';
import { WRITE_REQUEST } from '../../../dev/testing/ConformanceClient.ts';
import { startAppOnBackend } from '../../../dev/testing/startAppOnBackend.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { findRecord } from '../../../src/repositories/recordRepository';
import { queueCreate } from '../../../src/sync/queueWrites';
import { commitWrites } from '../../../src/usecases/sync/commitWrites';
import { syncWithServer } from '../../../src/usecases/sync/runSyncCycle';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

it.each(crmTypeSchema.options)(
  "logs one call in %s when the server's and the CRM's responses are both dropped",
  async crmType => {
    const crm = backend.crms[crmType];
    const { dependencies, user, droppedResponseMethods } =
      await startAppOnBackend(backend, crmType);
    const callId = randomUUID();
    droppedResponseMethods.add('POST');
    crm.faults.failNext('dropResponse', WRITE_REQUEST);
    await commitWrites(dependencies, transaction =>
      queueCreate(transaction, 'activity', callId, buildCallFields()),
    );
    await syncWithServer(dependencies);
    await user.waitUntilIdle();

    await backend.advanceClock(HOUR_MS);
    await user.waitUntilIdle();
    await syncWithServer(dependencies);

    const { crmId } = await findRecord(
      dependencies.database,
      'activity',
      callId,
    );
    expect(crm.listLoggedActivities()).toMatchObject([{ crmId }]);
  },
);
