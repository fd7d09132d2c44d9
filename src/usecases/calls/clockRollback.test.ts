import {
  buildContact,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  listActivities,
  listPendingCalls,
} from '../../repositories/activityRepository';
import { signOut } from '../account/signOut';

const phone = '+12025550142';
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [buildContact({ phone })] });
});

const setClockBack = durationMs => testApp.runBackgroundTaskAfter(-durationMs);

it('captures a call after the clock is set back to before the sign-in', async () => {
  await setClockBack(3 * HOUR_MS);

  const call = await captureTestCall(testApp, { phone });

  expect(call).toMatchObject({ autoLogAt: expect.any(String) });
});

it('does not import a call from before the sign-in when the clock passes it again', async () => {
  const startedAt = new Date(testApp.clock.getNow() - HOUR_MS);
  testApp.callLog.addCall({ phone, startedAt });
  await setClockBack(3 * HOUR_MS);

  await testApp.runBackgroundTaskAfter(4 * HOUR_MS);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('does not import an earlier call after a sign-in on a clock that was set back', async () => {
  await signOut(testApp.dependencies);
  testApp.callLog.addCall({ phone });
  await setClockBack(HOUR_MS);

  await testApp.signIn();
  await testApp.runBackgroundTaskAfter(2 * HOUR_MS);

  expect(await listActivities(testApp.database, 'all', 10)).toEqual([]);
});

it('does not import a call again for an organization that was connected later', async () => {
  await testApp.runBackgroundTaskAfter(HOUR_MS);
  await captureTestCall(testApp, { phone });
  await setClockBack(10 * MINUTE_MS);
  testApp.account.connection.id = 'another-connection';
  await testApp.runBackgroundTaskAfter(MINUTE_MS);

  await testApp.runBackgroundTaskAfter(15 * MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('logs an ignored call within 10 minutes of the clock being set back a day', async () => {
  await captureTestCall(testApp, { phone });
  await setClockBack(DAY_MS);

  await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);

  expect(testApp.account.listRecords('activity')).toHaveLength(1);
});

it('retries a failed call within 120 minutes of the clock being set back a day', async () => {
  await captureTestCall(testApp, { phone });
  testApp.backend.failNext(500, /activities/);
  await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);
  await setClockBack(DAY_MS);

  await testApp.runBackgroundTaskAfter(120 * MINUTE_MS);

  expect(testApp.account.listRecords('activity')).toHaveLength(1);
});
