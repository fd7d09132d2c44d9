import type { PurchaseRequest } from '@afterdial/contracts';
import { withTimeout } from 'es-toolkit';
import { HttpError } from '../http/HttpError.ts';
import type { ServerContext } from '../ServerContext.ts';
import { STORE_TIMEOUT_MS } from './StoreVerifier.ts';
import { saveSubscription } from './saveSubscription.ts';

/** Asks the store about a receipt and stores its subscription. Throws when that belongs to another user. */
export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  { store, receipt }: PurchaseRequest,
): Promise<void> {
  const storeSubscription = await withTimeout(
    () => context.storeVerifiers[store].verifyReceipt(receipt),
    STORE_TIMEOUT_MS,
  ).catch((error: unknown) => {
    context.logger.error({ err: error, store }, 'Receipt verification failed');
    throw new HttpError(
      424,
      'storeUnavailable',
      'The store can’t confirm your purchase right now. You won’t be charged twice: try Restore purchase in a few minutes.',
    );
  });
  if (!storeSubscription) {
    throw new HttpError(
      422,
      'invalidReceipt',
      'The store doesn’t recognize this purchase.',
    );
  }

  const subscription = await saveSubscription(
    context,
    store,
    storeSubscription,
    userId,
  );
  if (subscription.isActive && subscription.userId !== userId) {
    throw new HttpError(
      422,
      'purchaseOfAnotherAccount',
      'This subscription belongs to another Afterdial account. Sign in with the email you used when you subscribed.',
    );
  }
}
