import {
  buildContact,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { captureTestCall } from '../../../dev/testing/captureTestCall';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { PLAN_IDS } from '../../config/appConfig';
import { listPendingCalls } from '../../repositories/activityRepository';
import { isAppReady } from '../app/isAppReady';
import { runBackgroundTask } from '../app/runBackgroundTask';
import { startForegroundWork } from '../app/startForegroundWork';
import { createNote } from '../notes/createNote';
import { updateUserSettings } from '../settings/updateUserSettings';
import { runSyncCycle } from '../sync/runSyncCycle';

const [PLAN_ID] = PLAN_IDS;
const phone = '+12025550142';
const contact = buildContact({ phone });
let testApp;

async function openApp() {
  testApp.backend.requests.length = 0;
  startForegroundWork(testApp.dependencies);
  await waitUntil(() => testApp.backend.requests.length);
  await testApp.waitUntilSynced();
}

describe('with a subscription', () => {
  beforeEach(async () => {
    testApp = await createTestApp({ contacts: [contact] });
    await testApp.dependencies.billing.purchase(PLAN_ID);
  });

  it.each([
    [71, true],
    [73, false],
  ])(
    'started after %i hours offline, the app is usable: %s',
    async (hourCount, expectedIsReady) => {
      testApp.clock.advance(hourCount * HOUR_MS);

      const { dependencies } = await testApp.restart();

      expect(isAppReady(dependencies)).toBe(expectedIsReady);
    },
  );

  it.each([
    [1, true],
    [365 * 24, false],
  ])(
    'with the clock set back by %i hours, the app is usable offline: %s',
    (hourCount, expectedIsReady) => {
      testApp.clock.advance(-hourCount * HOUR_MS);

      expect(isAppReady(testApp.dependencies)).toBe(expectedIsReady);
    },
  );

  it('stops location when a request outside a sync ends the session', async () => {
    await updateUserSettings(testApp.dependencies, { bgLocation: true });
    await openApp();
    testApp.backend.failNext(401);

    await Promise.allSettled([testApp.dependencies.backend.getAccount()]);

    expect(await waitUntil(() => !testApp.locationTracker.isTracking())).toBe(
      true,
    );
  });

  it('imports a call from the 74th hour offline once the subscription is confirmed', async () => {
    testApp.clock.advance(73 * HOUR_MS);
    await captureTestCall(testApp, { phone });

    await runBackgroundTask(testApp.dependencies);

    expect(await listPendingCalls(testApp.database)).toHaveLength(1);
  });

  it('blocks the app after a 403', async () => {
    testApp.account.entitlement.state = 'expired';

    await runSyncCycle(testApp.dependencies);

    expect(isAppReady(testApp.dependencies)).toBe(false);
  });
});

describe("from the trial's last minute", () => {
  beforeEach(async () => {
    testApp = await createTestApp({
      contacts: [contact],
      deviceClockSkewMs: HOUR_MS,
    });
    testApp.clock.advance(30 * DAY_MS - MINUTE_MS);
    await runSyncCycle(testApp.dependencies);
  });

  it.each([
    [59, true],
    [60, false],
  ])(
    '%i seconds later and without a sync, the app is usable: %s',
    (secondCount, expectedIsReady) => {
      testApp.clock.advance(secondCount * 1000);

      expect(isAppReady(testApp.dependencies)).toBe(expectedIsReady);
    },
  );

  it('stops caller ID and location when the trial ends in the open app, offline', async () => {
    await updateUserSettings(testApp.dependencies, { bgLocation: true });
    await openApp();
    expect(testApp.locationTracker.isTracking()).toBe(true);
    testApp.network.setOnline(false);

    testApp.clock.advance(MINUTE_MS);
    await testApp.waitUntilSynced();

    expect(testApp.callDirectory.findLabel(phone)).toBeNull();
    expect(testApp.locationTracker.isTracking()).toBe(false);
  });

  it('never imports a call from between the trial and the purchase', async () => {
    testApp.clock.advance(HOUR_MS);
    await captureTestCall(testApp, { phone });

    await testApp.dependencies.billing.purchase(PLAN_ID);
    await runBackgroundTask(testApp.dependencies);

    expect(await listPendingCalls(testApp.database)).toEqual([]);
  });

  it('imports an earlier call when the purchase is made during the trial', async () => {
    testApp.callLog.addCall({ phone, durationSec: 30 });
    testApp.clock.advance(30_000);

    await testApp.dependencies.billing.purchase(PLAN_ID);
    await runBackgroundTask(testApp.dependencies);

    expect(await listPendingCalls(testApp.database)).toHaveLength(1);
  });

  it('keeps a write that got a 403, and sends it after the purchase', async () => {
    testApp.account.entitlement.state = 'expired';
    await createNote(testApp.dependencies, {
      contactId: contact.id,
      body: 'Send a quote',
    });
    await testApp.waitUntilSynced();
    await openApp();

    await testApp.dependencies.billing.purchase(PLAN_ID);
    await testApp.waitUntilSynced();

    expect(testApp.account.listRecords('activity')).toMatchObject([
      { body: 'Send a quote' },
    ]);
  });
});
