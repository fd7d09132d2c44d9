import { buildContact, MINUTE_MS } from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { submitActivity } from '../activities/submitActivity';
import { startForegroundWork } from './startForegroundWork';

const phone = '+12025550142';
let testApp;
let stopForegroundWork;

const countCrmPulls = () => testApp.listRequests('POST /crm/pull').length;
const waitForSentCall = () =>
  waitUntil(() => testApp.account.listRecords('activity')[0]);

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
  stopForegroundWork = startForegroundWork(testApp.dependencies);
  await waitUntil(countCrmPulls);
  await testApp.waitUntilSynced();
});
afterEach(() => stopForegroundWork());

async function saveCallThatTimesOut() {
  const call = await captureTestCall(testApp, { phone });
  testApp.backend.failNext('timeout', /activities/);
  await submitActivity(testApp.dependencies, call.id, {});
  await testApp.waitUntilSynced();
  return call;
}

it('pulls from the CRM once when the app opens', () => {
  expect(countCrmPulls()).toBe(1);
});

it('pulls from the CRM again after 15 minutes', async () => {
  testApp.clock.advance(15 * MINUTE_MS);

  await expect(waitUntil(() => countCrmPulls() === 2)).resolves.toBe(true);
});

it('sends a write when its retry is due', async () => {
  const call = await saveCallThatTimesOut();

  testApp.clock.advance(MINUTE_MS);

  expect((await waitForSentCall()).id).toBe(call.id);
});

it('sends a waiting write at once on reconnect', async () => {
  const call = await saveCallThatTimesOut();

  testApp.network.setOnline(false);
  testApp.network.setOnline(true);

  expect((await waitForSentCall()).id).toBe(call.id);
});
