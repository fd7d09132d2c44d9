import {
  buildContact,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listActivities } from '../../repositories/activityRepository';
import { deleteActivity } from '../activities/deleteActivity';
import { submitActivity } from '../activities/submitActivity';
import { runBackgroundTask } from '../app/runBackgroundTask';
import { updateUserSettings } from '../settings/updateUserSettings';
import { captureCalls } from './captureCalls';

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

it('does not import a deleted call again', async () => {
  const call = await captureTestCall(testApp, { phone });
  await deleteActivity(testApp.dependencies, call.id);

  await captureCalls(testApp.dependencies);

  expect(await listActivities(testApp.database, 'all', 10)).toEqual([]);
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
