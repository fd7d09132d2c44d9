import { PLAN_IDS } from '../config/appConfig';
import { createNativeStoreBilling } from './createNativeStoreBilling';

const [PLAN_ID] = PLAN_IDS;
const PRODUCT = {
  id: PLAN_ID,
  title: 'Afterdial Monthly (Afterdial)',
  displayName: 'Afterdial Monthly',
  displayPrice: '14,99 €',
  subscriptionOffers: [{ offerTokenAndroid: 'offer-1' }],
};
const PURCHASE = {
  id: '1',
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
};

let listeners;
let iap;
let storeBilling;

function addListener(name, listener) {
  listeners[name] = listener;
  return { remove: () => delete listeners[name] };
}

beforeEach(() => {
  listeners = {};
  iap = {
    initConnection: async () => true,
    fetchProducts: async () => [PRODUCT],
    getAvailablePurchases: async () => [PURCHASE],
    getPendingTransactionsIOS: async () => [],
    finishTransaction: jest.fn(),
    requestPurchase: jest.fn(async () => listeners.update(PURCHASE)),
    purchaseUpdatedListener: listener => addListener('update', listener),
    purchaseErrorListener: listener => addListener('error', listener),
  };
  storeBilling = createNativeStoreBilling(iap);
});

const requestPurchase = () => storeBilling.requestPurchase(PLAN_ID, 'user-1');

it("lists a plan at the store's price", async () => {
  expect(await storeBilling.listPlans()).toEqual([
    { id: PLAN_ID, title: 'Afterdial Monthly', displayPrice: '14,99 €' },
  ]);
});

it("gives both stores the user's id, and Google the offer", async () => {
  await requestPurchase();

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: PLAN_ID, appAccountToken: 'user-1' },
      google: {
        skus: [PLAN_ID],
        obfuscatedAccountId: 'user-1',
        subscriptionOffers: [{ sku: PLAN_ID, offerToken: 'offer-1' }],
      },
    },
  });
});

it.each(['purchased', 'pending'])(
  'reports a purchase in the state %s',
  async purchaseState => {
    iap.requestPurchase = async () =>
      listeners.update({ ...PURCHASE, purchaseState });

    expect(await requestPurchase()).toBe(purchaseState);
  },
);

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
])('reports the error code %s as %s', async (code, expectedResult) => {
  iap.requestPurchase = async () => listeners.error({ code });

  expect(await requestPurchase()).toBe(expectedResult);
});

it('rejects with any other error code', async () => {
  iap.requestPurchase = async () => listeners.error({ code: 'network-error' });

  await expect(requestPurchase()).rejects.toThrow('network-error');
});

it('does not fail a purchase with the error of an earlier price request', async () => {
  const bufferedErrors = [];
  iap.purchaseErrorListener = listener => {
    bufferedErrors.splice(0).forEach(listener);
    return addListener('error', listener);
  };
  storeBilling.subscribeToPurchases(() => {});
  const emitError = listeners.error ?? (error => bufferedErrors.push(error));

  emitError({ code: 'query-product' });

  expect(await requestPurchase()).toBe('purchased');
});

it('removes its listeners after a purchase', async () => {
  await requestPurchase();

  expect(listeners).toEqual({});
});

it('lists each current or unfinished purchase once', async () => {
  iap.getPendingTransactionsIOS = async () => [
    PURCHASE,
    { ...PURCHASE, id: '2', purchaseToken: 'token-2' },
  ];

  expect(await storeBilling.listPurchases()).toMatchObject([
    { receipt: 'token-1' },
    { receipt: 'token-2' },
  ]);
});

it('omits a pending purchase', async () => {
  iap.getAvailablePurchases = async () => [
    { ...PURCHASE, purchaseState: 'pending' },
  ];

  expect(await storeBilling.listPurchases()).toEqual([]);
});

it('finishes a purchase without consuming it', async () => {
  const [purchase] = await storeBilling.listPurchases();

  await purchase.finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
});
