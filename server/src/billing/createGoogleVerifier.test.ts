import { androidpublisher } from '@googleapis/androidpublisher';
import { createLogger } from '../http/createLogger.ts';
import { createGoogleVerifier } from './createGoogleVerifier.ts';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/com.afterdial.app/purchases';
const BUYER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const PURCHASE = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: BUYER_ID },
  lineItems: [
    {
      productId: 'com.afterdial.app.monthly',
      expiryTime: '2027-02-14T19:00:00.123Z',
      autoRenewingPlan: { autoRenewEnabled: true },
    },
  ],
};
const UNACKNOWLEDGED = {
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
};

let requestLines;

function buildPurchaseResponse(overrides) {
  return Response.json({ ...PURCHASE, ...overrides });
}

function buildErrorResponse(code) {
  return Response.json(
    { error: { code, message: `Status ${code}` } },
    { status: code },
  );
}

/** Runs Google's client on `responses`, one for each request, in place of the network. */
function verifyToken(...responses) {
  requestLines = [];
  const client = androidpublisher({
    version: 'v3',
    retry: false,
    async fetchImplementation(url, { method }) {
      requestLines.push(`${method} ${new URL(url).pathname}`);
      return responses.shift();
    },
  });
  return createGoogleVerifier(client, createLogger('silent')).verifyReceipt(
    'token-1',
  );
}

it('reads an active subscription', async () => {
  expect(
    await verifyToken(
      buildPurchaseResponse({ linkedPurchaseToken: 'token-0' }),
    ),
  ).toEqual({
    storeId: 'token-1',
    planId: 'com.afterdial.app.monthly',
    buyerId: BUYER_ID,
    isActive: true,
    expiresAt: new Date('2027-02-14T19:00:00.123Z'),
    willRenew: true,
    replacedStoreId: 'token-0',
  });
});

it.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['PENDING', false],
  ['EXPIRED', false],
])('for state %s, isActive is %s', async (state, expectedIsActive) => {
  const response = buildPurchaseResponse({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });

  expect((await verifyToken(response)).isActive).toBe(expectedIsActive);
});

it('reports a replaced subscription as inactive', async () => {
  const response = buildPurchaseResponse({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    canceledStateContext: { replacementCancellation: {} },
  });

  expect((await verifyToken(response)).isActive).toBe(false);
});

it('only reads a purchase that is acknowledged', async () => {
  await verifyToken(buildPurchaseResponse());

  expect(requestLines).toEqual([
    `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`,
  ]);
});

it('acknowledges a new purchase', async () => {
  await verifyToken(
    buildPurchaseResponse(UNACKNOWLEDGED),
    new Response(null, { status: 204 }),
  );

  expect(requestLines[1]).toBe(
    `POST ${PURCHASES_PATH}/subscriptions/com.afterdial.app.monthly/tokens/token-1:acknowledge`,
  );
});

it('reports a purchase as active when its acknowledgement fails', async () => {
  const subscription = await verifyToken(
    buildPurchaseResponse(UNACKNOWLEDGED),
    buildErrorResponse(503),
  );

  expect(subscription.isActive).toBe(true);
});

it.each([400, 404, 410])('resolves null after status %i', async status => {
  expect(await verifyToken(buildErrorResponse(status))).toBeNull();
});

it.each([401, 403, 429, 503])('rejects after status %i', async status => {
  await expect(verifyToken(buildErrorResponse(status))).rejects.toThrow(
    `Status ${status}`,
  );
});

it('rejects after an OAuth error with status 400', async () => {
  const response = Response.json({ error: 'invalid_grant' }, { status: 400 });

  await expect(verifyToken(response)).rejects.toThrow('invalid_grant');
});
