import {
  buildContact,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { listPendingCalls } from '../../repositories/activityRepository';
import { skipActivity } from '../activities/skipActivity';
import { submitActivity } from '../activities/submitActivity';
import { createAppLoader } from './createAppLoader';
import { createHeadlessTask } from './createHeadlessTask';

const phone = '+12025550142';
const contact = buildContact({ phone });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

const listSentCalls = () => testApp.account.listRecords('activity');

/** A cold start: the task shares only the device's storage with earlier ones, and no UI is mounted. */
function createTaskInNewProcess() {
  const loadApp = createAppLoader(testApp, {
    adapter: testApp.backend.adapter,
  });
  return createHeadlessTask(loadApp, testApp.reportError);
}

/** Runs the task for an ended call. The call log gains its row after `insertDelaySec`. */
async function endCall(call, insertDelaySec = 0) {
  let hasFinished = false;
  let elapsedSec = 0;
  const task = createTaskInNewProcess()({ hasCallEnded: true }).then(() => {
    hasFinished = true;
  });
  await waitUntil(() => {
    if (elapsedSec++ === insertDelaySec) {
      testApp.callLog.addCall(call);
    }
    testApp.clock.advance(1000);
    return hasFinished;
  });
  await task;
}

async function runWakesAfter(durationMs) {
  testApp.clock.advance(durationMs);
  await testApp.wakeScheduler.runDueWakes(createTaskInNewProcess());
}

it('sends an ignored call to the server after 10 minutes', async () => {
  await endCall({ phone });

  await runWakesAfter(10 * MINUTE_MS);

  expect(listSentCalls()).toMatchObject([
    { contactId: contact.id, durationSec: 120, body: null },
  ]);
});

it('prompts for a call whose row is inserted 6 seconds after its end', async () => {
  await endCall({ phone }, 6);

  expect(testApp.notifications.store.getState().shown).toMatchObject([
    { title: 'Call with Priya Raman' },
  ]);
});

it('wakes again for the later of two calls', async () => {
  await endCall({ phone });
  await runWakesAfter(2 * MINUTE_MS);
  await endCall({ phone });

  await runWakesAfter(8 * MINUTE_MS);
  await runWakesAfter(2 * MINUTE_MS);

  expect(listSentCalls()).toHaveLength(2);
});

it('finds a call without a broadcast at the periodic wake', async () => {
  testApp.callLog.addCall({ phone });

  await runWakesAfter(15 * MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toHaveLength(1);
});

it('sends a call that was queued offline once the network returns', async () => {
  testApp.network.setOnline(false);
  await endCall({ phone });
  await runWakesAfter(10 * MINUTE_MS);
  await runWakesAfter(MINUTE_MS);

  testApp.network.setOnline(true);
  await runWakesAfter(0);

  expect(listSentCalls()).toHaveLength(1);
});

it.each([500, 'timeout', 'dropResponse'])(
  'retries a minute after the fault %j, with the same id',
  async fault => {
    const call = await captureTestCall(testApp, { phone });
    testApp.backend.failNext(fault, /activities/);
    await runWakesAfter(10 * MINUTE_MS);

    await runWakesAfter(MINUTE_MS);

    expect(testApp.listRequests('POST /activities')).toHaveLength(2);
    expect(listSentCalls()).toMatchObject([{ id: call.id }]);
  },
);

it('sends a saved call whose process died during the request', async () => {
  const call = await captureTestCall(testApp, { phone });
  testApp.backend.selectFault = () => new Promise(() => {});
  await submitActivity(testApp.dependencies, call.id, {});
  await waitUntil(() => testApp.backend.requests.length > 0);
  testApp.backend.selectFault = () => undefined;

  await runWakesAfter(30_000);

  expect(listSentCalls()).toMatchObject([{ id: call.id }]);
});

it('puts an unknown number in no request', async () => {
  await endCall({ phone: '+16285550187' });

  await runWakesAfter(HOUR_MS);

  expect(testApp.backend.requests).not.toEqual([]);
  expect(JSON.stringify(testApp.backend.requests)).not.toMatch(
    /activities|5550187/,
  );
});

it('puts a skipped call in no request', async () => {
  const call = await captureTestCall(testApp, { phone });
  await skipActivity(testApp.dependencies, call.id);

  await runWakesAfter(HOUR_MS);

  expect(testApp.backend.requests).not.toEqual([]);
  expect(JSON.stringify(testApp.backend.requests)).not.toMatch(
    /activities|5550142/,
  );
});

it('logs a call when notifications are denied', async () => {
  testApp.permissions.setPermission('notifications', 'denied');
  await endCall({ phone });

  await runWakesAfter(10 * MINUTE_MS);

  expect(listSentCalls()).toHaveLength(1);
});

it('captures nothing when the call-log permission is denied', async () => {
  testApp.permissions.setPermission('callLog', 'denied');

  await endCall({ phone });

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('reports a failure instead of rejecting', async () => {
  const error = new Error('disk I/O error');
  const task = createHeadlessTask(
    () => Promise.reject(error),
    testApp.reportError,
  );

  await task({ hasCallEnded: false });

  expect(testApp.reportedErrors.splice(0)).toEqual([error]);
});
