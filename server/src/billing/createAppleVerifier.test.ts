import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { generateCertificate } from '../../../dev/crm/dynamics/auth/generateCertificate.ts';
import {
  createAppleEnvironments,
  createAppleVerifier,
} from './createAppleVerifier.ts';

const BUNDLE_ID = 'com.afterdial.app';
const BUYER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const TRANSACTION = {
  originalTransactionId: '2000000111',
  transactionId: '2000000222',
  bundleId: BUNDLE_ID,
  productId: 'com.afterdial.app.monthly',
  appAccountToken: BUYER_ID,
  expiresDate: Date.parse('2027-02-14T19:00:00Z'),
};
const { privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

/** Apple's client with its one network method replaced. */
class OfflineApiClient extends AppStoreServerAPIClient {
  async makeFetchRequest(path) {
    this.requestedPath = path;
    return this.response.clone();
  }
}

let releaseEnvironments;
let apiClient;
let dataVerifier;
let verifier;

beforeAll(async () => {
  releaseEnvironments = createAppleEnvironments({
    issuerId: 'issuer',
    keyId: 'key',
    privateKey,
    appAppleId: 1234,
    rootCertificate: Buffer.from((await generateCertificate()).cert),
  });
});

// In this environment the library checks everything except signatures.
beforeEach(() => {
  const name = Environment.LOCAL_TESTING;
  apiClient = new OfflineApiClient(
    privateKey,
    'key',
    'issuer',
    BUNDLE_ID,
    name,
  );
  dataVerifier = new SignedDataVerifier([], false, name, BUNDLE_ID);
  releaseEnvironments.forEach(
    environment => (environment.apiClient = apiClient),
  );
  verifier = createAppleVerifier([
    ...releaseEnvironments,
    { name, apiClient, dataVerifier },
  ]);
  setStatus(Status.ACTIVE);
});

function encodeUnsignedJws(payload) {
  return [
    { alg: 'ES256', typ: 'JWT' },
    { environment: Environment.LOCAL_TESTING, ...payload },
    'signature',
  ]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

function setStatus(status, renewalInfo = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: encodeUnsignedJws(TRANSACTION),
    signedRenewalInfo: encodeUnsignedJws({
      autoRenewStatus: 1,
      ...renewalInfo,
    }),
  };
  apiClient.response = Response.json({
    bundleId: BUNDLE_ID,
    data: [
      {
        subscriptionGroupIdentifier: '21000001',
        lastTransactions: [lastTransaction],
      },
    ],
  });
}

function verifyTransaction(overrides) {
  return verifier.verifyReceipt(
    encodeUnsignedJws({ ...TRANSACTION, ...overrides }),
  );
}

it('reads the current status, not the values in the receipt', async () => {
  expect(await verifyTransaction({ expiresDate: 0 })).toEqual({
    storeId: 'LocalTesting:2000000111',
    planId: 'com.afterdial.app.monthly',
    buyerId: BUYER_ID,
    isActive: true,
    expiresAt: new Date('2027-02-14T19:00:00Z'),
    willRenew: true,
    replacedStoreId: null,
  });
});

it('reads a stored subscription by its original transaction id', async () => {
  await verifier.readSubscription('LocalTesting:2000000111');

  expect(apiClient.requestedPath).toBe('/inApps/v1/subscriptions/2000000111');
});

it.each([
  ['EXPIRED', false],
  ['BILLING_RETRY', false],
  ['BILLING_GRACE_PERIOD', true],
  ['REVOKED', false],
])('for status %s, isActive is %s', async (statusName, expectedIsActive) => {
  setStatus(Status[statusName]);

  expect((await verifyTransaction()).isActive).toBe(expectedIsActive);
});

it('expires at the end of a grace period', async () => {
  setStatus(Status.BILLING_GRACE_PERIOD, {
    gracePeriodExpiresDate: Date.parse('2027-03-02T19:00:00Z'),
  });

  expect((await verifyTransaction()).expiresAt).toEqual(
    new Date('2027-03-02T19:00:00Z'),
  );
});

it('reports that renewal is turned off', async () => {
  setStatus(Status.ACTIVE, { autoRenewStatus: 0 });

  expect((await verifyTransaction()).willRenew).toBe(false);
});

it('refuses text that is not a signed transaction', async () => {
  expect(await verifier.verifyReceipt('not a receipt')).toBeNull();
});

it("refuses another app's transaction", async () => {
  expect(await verifyTransaction({ bundleId: 'com.example.other' })).toBeNull();
});

it.each(Object.values(Environment))(
  'as configured for release, refuses an unsigned transaction that claims the environment %s',
  async environment => {
    verifier = createAppleVerifier(releaseEnvironments);

    expect(await verifyTransaction({ environment })).toBeNull();
  },
);

it('resolves null for a transaction that Apple does not know', async () => {
  apiClient.response = Response.json({ errorCode: 4040010 }, { status: 404 });

  expect(await verifyTransaction()).toBeNull();
});

it.each([
  [401, undefined],
  [404, 4040006],
  [429, 4290000],
  [500, 5000001],
])('rejects after status %i with error code %s', async (status, errorCode) => {
  apiClient.response = Response.json({ errorCode }, { status });

  await expect(verifyTransaction()).rejects.toThrow(`status ${status}`);
});

it("rejects when Apple's certificate check is unavailable", async () => {
  dataVerifier.verifyAndDecodeTransaction = () =>
    Promise.reject(
      new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
      ),
    );

  await expect(verifyTransaction()).rejects.toThrow('certificate check failed');
});
