import {
  buildContact,
  buildLeadFields,
  HOUR_MS,
  MINUTE_MS,
} from '../../dev/testing/builders';
import { captureTestCall } from '../../dev/testing/captureTestCall';
import { createTestApp } from '../../dev/testing/createTestApp';
import { waitUntil } from '../../dev/testing/waitUntil';
import { findActivity } from '../repositories/activityRepository';
import { makeScheduledWritesDue } from '../repositories/writeQueueRepository';
import { submitActivity } from '../usecases/activities/submitActivity';
import { commitWrites } from '../usecases/sync/commitWrites';
import { retryWrite } from '../usecases/sync/retryWrites';
import { runSyncCycle } from '../usecases/sync/runSyncCycle';
import { queueCreate } from './queueWrites';

const phone = '+12025550142';
const CREATE_ACTIVITY = /^POST \/activities/;
const FIRST_RETRY_AT = '2027-01-14T19:03:00.000Z';
let testApp;
let callId;

async function setUpPendingCall(options = {}) {
  testApp = await createTestApp({
    contacts: [buildContact({ phone })],
    ...options,
  });
  callId = (await captureTestCall(testApp, { phone })).id;
}

beforeEach(() => setUpPendingCall());

const getCall = () => findActivity(testApp.database, callId);
const listCreateRequests = () => testApp.listRequests('POST /activities');

async function saveCall(changes = {}) {
  await submitActivity(testApp.dependencies, callId, changes);
  await testApp.waitUntilSynced();
  return getCall();
}

async function runSyncAfter(durationMs) {
  testApp.clock.advance(durationMs);
  await runSyncCycle(testApp.dependencies);
  return getCall();
}

it('leaves the activity pending when its queue row cannot be written', async () => {
  await testApp.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON write_queue BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(saveCall()).rejects.toThrow('disk full');

  expect((await getCall()).logState).toBe('pending');
});

it('sends a write once when several syncs start together', async () => {
  await Promise.all([
    saveCall(),
    runSyncCycle(testApp.dependencies),
    runSyncCycle(testApp.dependencies),
  ]);

  expect(listCreateRequests()).toHaveLength(1);
});

it('uses no attempt while the device is offline', async () => {
  testApp.network.setOnline(false);

  expect(await saveCall()).toMatchObject({ logState: 'queued', attempts: 0 });
});

it('uses no attempt when the app is killed during a request', async () => {
  testApp.backend.selectFault = () => new Promise(() => {});
  await submitActivity(testApp.dependencies, callId, {});
  await waitUntil(() => listCreateRequests().length === 1);
  testApp = await testApp.restart();
  testApp.backend.selectFault = () => 500;

  expect((await runSyncAfter(0)).attempts).toBe(1);
});

it.each([
  ['timeout', 'queued', 1, FIRST_RETRY_AT],
  [500, 'failed', 1, FIRST_RETRY_AT],
  [502, 'failed', 1, FIRST_RETRY_AT],
  [429, 'failed', 1, FIRST_RETRY_AT],
  [400, 'failed', 1, null],
  [401, 'queued', 0, null],
  [403, 'queued', 0, null],
])(
  'after the failure %s is %s with %i attempts and the next at %s',
  async (fault, logState, attempts, nextAttemptAt) => {
    testApp.backend.failNext(fault, CREATE_ACTIVITY);

    expect(await saveCall()).toMatchObject({
      logState,
      attempts,
      nextAttemptAt,
    });
  },
);

it('runs a new cycle after a request has timed out', async () => {
  testApp.backend.failNext('timeout', CREATE_ACTIVITY);
  await saveCall();

  expect((await runSyncAfter(MINUTE_MS)).logState).toBe('logged');
});

it('uses no attempt for the early retries of an unstable network', async () => {
  testApp.backend.selectFault = () => 'timeout';
  await saveCall();

  for (let reconnectCount = 0; reconnectCount < 5; reconnectCount++) {
    await makeScheduledWritesDue(testApp.database, testApp.clock.getNow());
    await runSyncCycle(testApp.dependencies);
  }

  expect(await getCall()).toMatchObject({ logState: 'queued', attempts: 1 });
});

describe('while the server times out', () => {
  let delaysMinutes;

  beforeEach(async () => {
    testApp.backend.selectFault = () => 'timeout';
    delaysMinutes = [];
    let call = await saveCall();
    while (call.nextAttemptAt) {
      const delayMs = Date.parse(call.nextAttemptAt) - testApp.clock.getNow();
      delaysMinutes.push(delayMs / MINUTE_MS);
      call = await runSyncAfter(delayMs);
    }
    testApp.backend.selectFault = () => undefined;
  });

  it('retries after 1, 5, 30 and 120 minutes', () => {
    expect(delaysMinutes).toEqual([1, 5, 30, 120]);
  });

  it('stays failed after the fifth attempt', async () => {
    expect(await runSyncAfter(24 * HOUR_MS)).toMatchObject({
      logState: 'failed',
      attempts: 5,
    });
  });

  it('is sent again by Retry', async () => {
    await retryWrite(testApp.dependencies, callId);

    expect((await getCall()).logState).toBe('logged');
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    testApp.backend.failNext('dropResponse', CREATE_ACTIVITY);
    await saveCall({ body: 'First' });
  });

  it('repeats the request with the same id', async () => {
    await runSyncAfter(MINUTE_MS);

    expect(listCreateRequests().map(request => request.values.id)).toEqual([
      callId,
      callId,
    ]);
  });

  it('counts the repeated request as a success', async () => {
    expect((await runSyncAfter(MINUTE_MS)).logState).toBe('logged');
  });

  it('delivers an edit that was made before the retry', async () => {
    await saveCall({ body: 'Second' });

    expect(testApp.account.listRecords('activity')).toMatchObject([
      { body: 'Second' },
    ]);
  });
});

it('delivers an edit that was made while the create was in flight', async () => {
  testApp.backend.selectFault = async () => {
    testApp.backend.selectFault = () => undefined;
    await submitActivity(testApp.dependencies, callId, { body: 'Second' });
  };

  await saveCall({ body: 'First' });

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { body: 'Second' },
  ]);
});

it("stamps an edit with the server's time when the device clock is an hour fast", async () => {
  await setUpPendingCall({ deviceClockSkewMs: HOUR_MS });
  await saveCall();
  testApp.clock.advance(MINUTE_MS);

  await saveCall({ body: 'Later note' });

  const [editRequest] = testApp.listRequests('PATCH');
  expect(editRequest.values.editedAt).toEqual({
    body: '2027-01-14T18:03:00.000Z',
  });
});

it('holds back a call until the server has the lead that it refers to', async () => {
  const leadId = '7c0e7f0a-52f4-4f0b-9d53-0d9c6f1b2a10';
  testApp.backend.failNext(500, /^POST \/leads/);
  await commitWrites(testApp.dependencies, transaction =>
    queueCreate(transaction, 'contact', leadId, buildLeadFields()),
  );

  await saveCall({ contactId: leadId });

  expect(listCreateRequests()).toEqual([]);
});
