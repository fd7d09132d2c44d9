import { buildContact } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { syncWithServer } from '../sync/runSyncCycle';
import { deleteActivity } from './deleteActivity';
import { submitActivity } from './submitActivity';

const phone = '+12025550142';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
});

async function submitCall() {
  const { id } = await captureTestCall(testApp, { phone });
  await submitActivity(testApp.dependencies, id, {});
  await testApp.waitUntilSynced();
  return id;
}

it('refuses to delete a logged call', async () => {
  const id = await submitCall();

  await expect(deleteActivity(testApp.dependencies, id)).rejects.toThrow(
    'This is already logged, so it can only be edited.',
  );
});

it('puts a call that was deleted while queued offline in no request', async () => {
  testApp.network.setOnline(false);
  await deleteActivity(testApp.dependencies, await submitCall());

  testApp.network.setOnline(true);
  await syncWithServer(testApp.dependencies);

  expect(JSON.stringify(testApp.backend.requests)).not.toContain(phone);
});
