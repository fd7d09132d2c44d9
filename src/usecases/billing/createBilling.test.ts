import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { PLAN_IDS } from '../../config/appConfig';
import { startPurchaseDelivery } from './startPurchaseDelivery';

const [PLAN_ID] = PLAN_IDS;
let testApp;
let billing;

beforeEach(async () => {
  testApp = await createTestApp();
  billing = testApp.dependencies.billing;
});

const listPurchaseStates = () =>
  Object.values(testApp.storeBilling.store.getState().statesByReceipt);
const getCachedState = () =>
  testApp.dependencies.authStore.getState().account.entitlement.state;
const waitUntilFinished = () =>
  waitUntil(() => listPurchaseStates()[0] === 'finished');

it('activates the entitlement', async () => {
  await billing.purchase(PLAN_ID);

  expect(getCachedState()).toBe('active');
});

it('finishes a purchase that the server has stored', async () => {
  await billing.purchase(PLAN_ID);

  expect(listPurchaseStates()).toEqual(['finished']);
});

it.each([
  ['android', 'google'],
  ['ios', 'apple'],
])(
  'on %s, sends a receipt of the store %s that names the user',
  async (platform, store) => {
    testApp = await createTestApp({ platform });

    await testApp.dependencies.billing.purchase(PLAN_ID);

    expect(testApp.backend.requests[0].values).toEqual({
      store,
      receipt: expect.stringContaining(testApp.account.user.id),
    });
  },
);

it.each([422, 424, 'timeout'])(
  'grants nothing and leaves the purchase unfinished after the failure %s',
  async fault => {
    testApp.backend.failNext(fault);

    await expect(billing.purchase(PLAN_ID)).rejects.toThrow();

    expect(getCachedState()).toBe('trial');
    expect(listPurchaseStates()).toEqual(['unfinished']);
  },
);

it.each([500, 'timeout'])(
  'says that the payment is safe after the failure %s',
  async fault => {
    testApp.backend.failNext(fault);

    await expect(billing.purchase(PLAN_ID)).rejects.toThrow(
      'You won’t be charged twice',
    );
  },
);

it('grants nothing for a pending purchase', async () => {
  testApp.storeBilling.addPurchase('pending');

  expect((await billing.getEntitlement()).state).toBe('trial');
});

it('restores a valid purchase although the server refuses another', async () => {
  testApp.storeBilling.addPurchase('remote');
  testApp.storeBilling.addPurchase('remote');
  testApp.backend.failNext(422);

  expect(await billing.restore()).toBe('restored');
});

it('names the store when a restore cannot reach it', async () => {
  testApp.network.setOnline(false);

  await expect(billing.restore()).rejects.toThrow('signed in to Google Play');
  expect(testApp.reportedErrors.splice(0)).toHaveLength(1);
});

describe('startPurchaseDelivery', () => {
  it('completes an interrupted purchase at the next start', async () => {
    testApp.storeBilling.addPurchase('unfinished');

    startPurchaseDelivery(testApp.dependencies);

    await waitUntilFinished();
    expect(getCachedState()).toBe('active');
  });

  it('completes a pending purchase when it is approved', async () => {
    testApp.storeBilling.addPurchase('pending');
    startPurchaseDelivery(testApp.dependencies);

    testApp.storeBilling.approvePendingPurchases();

    await waitUntilFinished();
    expect(getCachedState()).toBe('active');
  });

  it('completes an interrupted purchase at sign-in', async () => {
    testApp = await createTestApp({ isSignedIn: false });
    testApp.storeBilling.addPurchase('unfinished');
    startPurchaseDelivery(testApp.dependencies);

    await testApp.signIn();

    await waitUntilFinished();
    expect(getCachedState()).toBe('active');
  });

  it('tries again when the network returns', async () => {
    testApp.storeBilling.addPurchase('unfinished');
    testApp.network.setOnline(false);
    testApp.backend.failNext('timeout');
    startPurchaseDelivery(testApp.dependencies);

    testApp.network.setOnline(true);

    await waitUntilFinished();
    expect(getCachedState()).toBe('active');
  });

  it('tries again when the user returns to the app', async () => {
    testApp.storeBilling.addPurchase('unfinished');
    testApp.backend.failNext('timeout');
    startPurchaseDelivery(testApp.dependencies);

    testApp.lifecycle.setState('background');
    testApp.lifecycle.setState('active');

    await waitUntilFinished();
    expect(getCachedState()).toBe('active');
  });
});
