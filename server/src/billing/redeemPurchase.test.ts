import { createFakeReceipt } from '../../../dev/billing/fakeReceipts.ts';
import { ApiUser } from '../../../dev/testing/ApiUser.ts';
import {
  createExpiredUser,
  getEntitlement,
  postReceipt,
} from '../../../dev/testing/billingRequests.ts';
import { startTestBackend } from '../../../dev/testing/startTestBackend.ts';
import { createLogger } from '../http/createLogger.ts';

let backend;
let user;
let receipt;

beforeAll(async () => {
  backend = await startTestBackend({ logger: createLogger('silent') });
});
afterAll(() => backend.close());

beforeEach(async () => {
  backend.storeVerifier.isAvailable = true;
  user = await createExpiredUser(backend);
  receipt = createFakeReceipt((await getEntitlement(user)).userId);
});

it('returns the active entitlement of a verified purchase', async () => {
  const response = await postReceipt(user, receipt);

  expect(response.data.entitlement).toMatchObject({
    state: 'active',
    planId: 'com.afterdial.app.monthly',
    willRenew: true,
  });
});

it('allows the feature routes', async () => {
  await postReceipt(user, receipt);

  expect((await user.http.get('/sync?since=0')).status).toBe(200);
});

it('accepts the same receipt again', async () => {
  await postReceipt(user, receipt);

  expect((await postReceipt(user, receipt)).status).toBe(200);
});

it('grants nothing for an invalid receipt', async () => {
  const response = await postReceipt(user, 'not a receipt');

  expect(response.data.error.code).toBe('invalidReceipt');
  expect((await getEntitlement(user)).state).toBe('expired');
});

it('grants nothing for the receipt of a refunded purchase', async () => {
  await postReceipt(user, receipt);
  backend.storeVerifier.endSubscription(receipt);

  const response = await postReceipt(user, receipt);

  expect(response.data.entitlement.state).toBe('expired');
});

it('grants nothing while the store cannot confirm a new purchase', async () => {
  backend.storeVerifier.isAvailable = false;

  const response = await postReceipt(user, receipt);

  expect(response.data.error.code).toBe('storeUnavailable');
  expect((await getEntitlement(user)).state).toBe('expired');
});

describe('with a second account', () => {
  let otherUser;

  beforeEach(async () => {
    otherUser = await new ApiUser(backend).signIn();
  });

  it("refuses another account's receipt, even before its buyer has sent it", async () => {
    const response = await postReceipt(otherUser, receipt);

    expect(response.data.error.code).toBe('purchaseOfAnotherAccount');
    expect((await getEntitlement(otherUser)).state).toBe('trial');
  });

  it('gives a purchase that names no buyer to one of two simultaneous senders', async () => {
    const anonymousReceipt = createFakeReceipt();

    const responses = await Promise.all(
      [user, otherUser].map(sender => postReceipt(sender, anonymousReceipt)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 422,
    ]);
  });

  it("accepts a receipt once its buyer's account is deleted", async () => {
    await postReceipt(user, receipt);
    await user.http.delete('/account');

    const response = await postReceipt(otherUser, receipt);

    expect(response.data.entitlement.state).toBe('active');
  });

  it('moves a subscription to the account that has bought it again', async () => {
    await postReceipt(user, receipt);
    backend.storeVerifier.subscriptions[receipt].buyerId = (
      await getEntitlement(otherUser)
    ).userId;

    await postReceipt(otherUser, receipt);

    expect((await getEntitlement(user)).state).toBe('expired');
    expect((await getEntitlement(otherUser)).state).toBe('active');
  });

  it('ends the subscription that a purchase has replaced', async () => {
    await postReceipt(user, receipt);
    const newReceipt = createFakeReceipt();
    await backend.storeVerifier.verifyReceipt(newReceipt);
    backend.storeVerifier.subscriptions[newReceipt].replacedStoreId = receipt;

    await postReceipt(otherUser, newReceipt);

    expect((await getEntitlement(user)).state).toBe('expired');
  });
});
