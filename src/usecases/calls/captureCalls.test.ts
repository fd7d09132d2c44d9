import {
  buildContact,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp, TEST_EMAIL } from '../../../dev/testing/createTestApp';
import {
  listActivities,
  listPendingCalls,
} from '../../repositories/activityRepository';
import { signIn } from '../account/signIn';
import { signOut } from '../account/signOut';
import { deleteActivity } from '../activities/deleteActivity';
import { submitActivity } from '../activities/submitActivity';
import { runBackgroundTask } from '../app/runBackgroundTask';
import { updateUserSettings } from '../settings/updateUserSettings';
import { captureCalls } from './captureCalls';
import { dialContact } from './dialContact';

const phone = '+12025550142';
const contact = buildContact({ phone });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

async function wakeAfter(durationMs) {
  testApp.clock.advance(durationMs);
  await runBackgroundTask(testApp.dependencies);
}

it('stores a call as a pending activity on the contact with its number', async () => {
  const call = await captureTestCall(testApp, { phone: '(202) 555-0142' });

  expect(call).toMatchObject({
    logState: 'pending',
    contactId: contact.id,
    phone,
    direction: 'out',
    durationSec: 120,
  });
});

it.each([
  [4, 'No answer'],
  [5, 'Connected'],
])(
  'gives a call of %i s the outcome %j',
  async (durationSec, expectedOutcome) => {
    const call = await captureTestCall(testApp, { phone, durationSec });

    expect(call.outcome).toBe(expectedOutcome);
  },
);

it('does not import a call from before the CRM was connected', async () => {
  const call = await captureTestCall(testApp, {
    phone,
    startedAt: new Date(testApp.clock.getNow() - MINUTE_MS),
  });

  expect(call).toBeUndefined();
});

it('imports only the calls made after a denied permission is granted', async () => {
  testApp.permissions.setPermission('callLog', 'denied');
  testApp.callLog.addCall({ phone, durationSec: 30 });
  await wakeAfter(HOUR_MS);

  testApp.permissions.setPermission('callLog', 'granted');
  testApp.callLog.addCall({ phone, durationSec: 60 });
  await wakeAfter(MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { durationSec: 60 },
  ]);
});

it('does not import a call made without the permission while the session had expired', async () => {
  testApp.backend.failNext(401);
  await wakeAfter(MINUTE_MS);
  testApp.permissions.setPermission('callLog', 'denied');
  testApp.callLog.addCall({ phone });
  await wakeAfter(HOUR_MS);
  testApp.permissions.setPermission('callLog', 'granted');
  await wakeAfter(MINUTE_MS);

  await signIn(testApp.dependencies, { email: TEST_EMAIL, code: '000000' });
  await wakeAfter(MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('does not import a call made after a sign-out that was interrupted', async () => {
  jest
    .spyOn(testApp.settingsStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Process killed'));
  await expect(signOut(testApp.dependencies)).rejects.toThrow('Process killed');
  testApp = await testApp.restart();
  testApp.callLog.addCall({ phone });
  await wakeAfter(HOUR_MS);

  await signIn(testApp.dependencies, { email: TEST_EMAIL, code: '000000' });
  await wakeAfter(MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it.each(['888', '112', '116117', '*86'])(
  'does not store a call to the service number %s',
  async serviceNumber => {
    const call = await captureTestCall(testApp, { phone: serviceNumber });

    expect(call).toBeUndefined();
  },
);

it('does not import a deleted call again', async () => {
  const call = await captureTestCall(testApp, { phone });
  await deleteActivity(testApp.dependencies, call.id);

  await captureCalls(testApp.dependencies);

  expect(await listActivities(testApp.database, 'all', 10)).toEqual([]);
});

it('stores a call with two rows once, and keeps a redial', async () => {
  for (const time of ['19:00:00', '19:00:00', '19:00:40']) {
    const startedAt = new Date(`2027-01-14T${time}Z`);
    testApp.callLog.addCall({ phone, type: 'MISSED', startedAt });
  }

  await Promise.all([
    captureCalls(testApp.dependencies),
    captureCalls(testApp.dependencies),
  ]);

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { startedAt: '2027-01-14T19:00:00.000Z' },
    { startedAt: '2027-01-14T19:00:40.000Z' },
  ]);
});

it('stores a long call whose row is inserted after that of a waiting call', async () => {
  const startedAt = testApp.clock.getNow();
  testApp.clock.advance(20 * MINUTE_MS);
  await captureTestCall(testApp, { phone, durationSec: 30 });

  await captureTestCall(testApp, { phone, durationSec: 3600, startedAt });

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { durationSec: 3600 },
    { durationSec: 30 },
  ]);
});

it('posts one notification for the calls of three days without a wake', async () => {
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    testApp.callLog.addCall({ phone });
    testApp.clock.advance(DAY_MS - HOUR_MS);
  }

  await captureCalls(testApp.dependencies);

  expect(testApp.notifications.store.getState().shown).toMatchObject([
    { title: '3 new calls' },
  ]);
});

it('captures at the first wake after the cached entitlement has expired', async () => {
  testApp.callLog.addCall({ phone });

  await wakeAfter(4 * DAY_MS);

  expect(await listPendingCalls(testApp.database)).toHaveLength(1);
});

it('holds a call of an unknown type for review', async () => {
  const call = await captureTestCall(testApp, { phone, type: 'UNKNOWN' });

  expect(call).toMatchObject({ direction: null, autoLogAt: null });
});

it('does not log a call again after its contact is renamed and local data is lost', async () => {
  await captureTestCall(testApp, { phone, durationSec: 13 });
  await wakeAfter(10 * MINUTE_MS);
  testApp.account.putRecord('contact', { ...contact, lastName: 'Shah' });
  await signOut(testApp.dependencies);
  await signIn(testApp.dependencies, { email: TEST_EMAIL, code: '000000' });
  await testApp.waitUntilSynced();

  await wakeAfter(HOUR_MS);

  expect(await listActivities(testApp.database, 'all', 10)).toHaveLength(1);
});

it('does not give the contact of a cancelled dial to a call to another number', async () => {
  await dialContact(testApp.dependencies, contact.id, contact.phones[0]);

  const call = await captureTestCall(testApp, { phone: '+16285550187' });

  expect(call.contactId).toBeNull();
});

describe('an ignored prompt', () => {
  it.each([
    [10 * MINUTE_MS - 1, 0],
    [10 * MINUTE_MS, 1],
  ])('has after %i ms sent %i activities', async (elapsedMs, expectedCount) => {
    await captureTestCall(testApp, { phone });

    await wakeAfter(elapsedMs);

    expect(testApp.account.listRecords('activity')).toHaveLength(expectedCount);
  });

  it('sends nothing once automatic logging has been turned off', async () => {
    await captureTestCall(testApp, { phone });
    await updateUserSettings(testApp.dependencies, { autoLogCalls: false });

    await wakeAfter(HOUR_MS);

    expect(testApp.account.listRecords('activity')).toEqual([]);
  });

  it('takes a note that is saved after the call logged itself', async () => {
    const call = await captureTestCall(testApp, { phone });
    await wakeAfter(10 * MINUTE_MS);

    await submitActivity(testApp.dependencies, call.id, {
      body: 'Budget approved',
    });
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('activity')).toMatchObject([
      { id: call.id, body: 'Budget approved' },
    ]);
  });
});
