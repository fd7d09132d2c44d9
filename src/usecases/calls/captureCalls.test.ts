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
import { deleteActivity } from '../activities/deleteActivity';
import { submitActivity } from '../activities/submitActivity';
import { updateUserSettings } from '../settings/updateUserSettings';
import { captureCalls } from './captureCalls';
import { dialContact } from './dialContact';

const phone = '+12025550142';
const contact = buildContact({ phone });
let testApp;

beforeEach(async () => {
  testApp = await createTestApp({ contacts: [contact] });
});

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
  await testApp.runBackgroundTaskAfter(HOUR_MS);

  testApp.permissions.setPermission('callLog', 'granted');
  testApp.callLog.addCall({ phone, durationSec: 60 });
  await testApp.runBackgroundTaskAfter(MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { durationSec: 60 },
  ]);
});

it('does not import a call made without the permission while the session had expired', async () => {
  testApp.backend.failNext(401);
  await testApp.runBackgroundTaskAfter(MINUTE_MS);
  testApp.permissions.setPermission('callLog', 'denied');
  testApp.callLog.addCall({ phone });
  await testApp.runBackgroundTaskAfter(HOUR_MS);
  testApp.permissions.setPermission('callLog', 'granted');
  await testApp.runBackgroundTaskAfter(MINUTE_MS);

  await testApp.signIn();
  await testApp.runBackgroundTaskAfter(MINUTE_MS);

  expect(await listPendingCalls(testApp.database)).toEqual([]);
});

it('does not import a call made after a sign-out that was interrupted', async () => {
  jest
    .spyOn(testApp.settingsStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Process killed'));
  await expect(signOut(testApp.dependencies)).rejects.toThrow('Process killed');
  testApp = await testApp.restart();
  testApp.callLog.addCall({ phone });
  await testApp.runBackgroundTaskAfter(HOUR_MS);

  await testApp.signIn();
  await testApp.runBackgroundTaskAfter(MINUTE_MS);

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

it('stores a call with two rows once', async () => {
  testApp.callLog.addCall({ phone, type: 'MISSED' });
  testApp.callLog.addCall({ phone, type: 'MISSED' });

  await captureCalls(testApp.dependencies);

  expect(await listPendingCalls(testApp.database)).toHaveLength(1);
});

it('stores a redial as a second call', async () => {
  testApp.callLog.addCall({ phone, type: 'MISSED' });
  testApp.clock.advance(40_000);
  testApp.callLog.addCall({ phone, type: 'MISSED' });

  await captureCalls(testApp.dependencies);

  expect(await listPendingCalls(testApp.database)).toHaveLength(2);
});

it('stores a call once when two scans run concurrently', async () => {
  testApp.callLog.addCall({ phone });

  await Promise.all([
    captureCalls(testApp.dependencies),
    captureCalls(testApp.dependencies),
  ]);

  expect(await listPendingCalls(testApp.database)).toHaveLength(1);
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

it('holds a call of an unknown type for review', async () => {
  const call = await captureTestCall(testApp, { phone, type: 'UNKNOWN' });

  expect(call).toMatchObject({ direction: null, autoLogAt: null });
});

it('does not log a call again after its contact is renamed and local data is lost', async () => {
  await captureTestCall(testApp, { phone, durationSec: 13 });
  await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);
  testApp.account.putRecord('contact', { ...contact, lastName: 'Shah' });
  await signOut(testApp.dependencies);
  await testApp.signIn();

  await testApp.runBackgroundTaskAfter(HOUR_MS);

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

    await testApp.runBackgroundTaskAfter(elapsedMs);

    expect(testApp.account.listRecords('activity')).toHaveLength(expectedCount);
  });

  it('sends nothing once automatic logging has been turned off', async () => {
    await captureTestCall(testApp, { phone });
    await updateUserSettings(testApp.dependencies, { autoLogCalls: false });

    await testApp.runBackgroundTaskAfter(HOUR_MS);

    expect(testApp.account.listRecords('activity')).toEqual([]);
  });

  it('takes a note that is saved after the call logged itself', async () => {
    const call = await captureTestCall(testApp, { phone });
    await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);

    await submitActivity(testApp.dependencies, call.id, {
      body: 'Budget approved',
    });
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('activity')).toMatchObject([
      { id: call.id, body: 'Budget approved' },
    ]);
  });
});
