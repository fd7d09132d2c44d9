import { APP_ID } from '@afterdial/contracts';
import { noop, uniqBy } from 'es-toolkit';
import type * as Iap from 'react-native-iap';
import { PLAN_IDS } from '../config/appConfig';
import type { PurchaseResult } from '../services/Billing';
import type { StoreBilling } from '../services/StoreBilling';

const RESULTS_BY_ERROR_CODE: Partial<
  Record<`${Iap.ErrorCode}`, PurchaseResult>
> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'purchased',
  'duplicate-purchase': 'purchased',
};

/** Google sells a subscription only through one of its offers. Each plan has a single one, its base plan. */
async function listGoogleOffers(
  iap: typeof Iap,
  sku: string,
): Promise<Iap.AndroidSubscriptionOfferInput[]> {
  const [product] =
    (await iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  return offerToken ? [{ sku, offerToken }] : [];
}

/** The library reports the result to its listeners, not through the promise of `requestPurchase`. */
function waitForPurchase(
  iap: typeof Iap,
  request: Iap.RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseResult> {
  const listeners: Iap.EventSubscription[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    listeners.push(
      iap.purchaseUpdatedListener(
        ({ purchaseState }) =>
          resolve(purchaseState === 'pending' ? 'pending' : 'purchased'),
        // For a plan that is already owned, iOS answers with a transaction that it has delivered before.
        { dedupeTransactionIOS: false },
      ),
      iap.purchaseErrorListener(({ code, message }) => {
        const result = code && RESULTS_BY_ERROR_CODE[code];
        if (result) {
          resolve(result);
        } else {
          reject(new Error(`Purchase failed with code "${code}": ${message}`));
        }
      }),
    );
    iap.requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

/** Each operation connects first, because Google Play can drop the connection at any time. */
export function createNativeStoreBilling(iap: typeof Iap): StoreBilling {
  return {
    async listPlans() {
      await iap.initConnection();
      const products = await iap.fetchProducts({
        skus: PLAN_IDS,
        type: 'subs',
      });
      return (products ?? []).map(
        ({ id, displayName, title, displayPrice }) => ({
          id,
          title: displayName ?? title,
          displayPrice,
        }),
      );
    },
    async requestPurchase(planId, userId) {
      await iap.initConnection();
      return waitForPurchase(iap, {
        apple: { sku: planId, appAccountToken: userId },
        google: {
          skus: [planId],
          obfuscatedAccountId: userId,
          subscriptionOffers: await listGoogleOffers(iap, planId),
        },
      });
    },
    async listPurchases() {
      await iap.initConnection();
      const currentPurchases = await iap.getAvailablePurchases();
      const unfinishedPurchases = await iap.getPendingTransactionsIOS();
      return uniqBy(
        [...currentPurchases, ...unfinishedPurchases],
        purchase => purchase.id,
      ).flatMap(purchase =>
        purchase.purchaseToken && purchase.purchaseState !== 'pending'
          ? {
              receipt: purchase.purchaseToken,
              finish: () =>
                iap.finishTransaction({ purchase, isConsumable: false }),
            }
          : [],
      );
    },
    async refreshPurchases() {
      await iap.initConnection();
      await iap.restorePurchases();
    },
    subscribeToPurchases(listener) {
      const subscriptions = [
        iap.purchaseUpdatedListener(listener),
        // A failed price request rejects and also emits an error. Without a listener, the library
        // buffers that event and delivers it to the next purchase.
        iap.purchaseErrorListener(noop),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    openSubscriptionSettings: planId =>
      iap.deepLinkToSubscriptions({
        skuAndroid: planId,
        packageNameAndroid: APP_ID,
      }),
  };
}
