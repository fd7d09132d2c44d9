import { APP_ID } from '@afterdial/contracts';
import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { StoreSubscription, StoreVerifier } from './StoreVerifier.ts';

type PlayClient = androidpublisher_v3.Androidpublisher;

// A cancelled subscription is paid for until its expiry time, when its state becomes EXPIRED.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// A token that is malformed, unknown, or expired for more than 60 days. The code is read from the
// body, because Google's OAuth endpoint also answers a revoked service account with status 400.
const unknownTokenErrorSchema = z.object({
  response: z.object({
    data: z.object({ error: z.object({ code: z.literal([400, 404, 410]) }) }),
  }),
});

export function createPlayClient(serviceAccountFilePath: string): PlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({
      keyFile: serviceAccountFilePath,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
  });
}

async function findPurchase(
  { purchases }: PlayClient,
  token: string,
): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | undefined> {
  try {
    const response = await purchases.subscriptionsv2.get({
      packageName: APP_ID,
      token,
    });
    return response.data;
  } catch (error) {
    if (unknownTokenErrorSchema.safeParse(error).success) {
      return undefined;
    }
    throw error;
  }
}

export function createGoogleVerifier(
  client: PlayClient,
  logger: Logger,
): StoreVerifier {
  async function readSubscription(
    token: string,
  ): Promise<StoreSubscription | null> {
    const purchase = await findPurchase(client, token);
    const lineItem = purchase?.lineItems?.[0];
    // A purchase whose first payment is pending has no expiry time.
    if (!purchase || !lineItem?.productId || !lineItem.expiryTime) {
      return null;
    }
    const isActive =
      ACTIVE_STATES.includes(purchase.subscriptionState ?? '') &&
      !purchase.canceledStateContext?.replacementCancellation;

    if (
      isActive &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
    ) {
      // Google refunds a purchase that is not acknowledged in 3 days. The next daily read tries again.
      await client.purchases.subscriptions
        .acknowledge({
          packageName: APP_ID,
          subscriptionId: lineItem.productId,
          token,
          requestBody: {},
        })
        .catch((error: unknown) =>
          logger.warn({ err: error }, 'Purchase acknowledgement failed'),
        );
    }
    return {
      storeId: token,
      planId: lineItem.productId,
      buyerId:
        purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      isActive,
      expiresAt: new Date(lineItem.expiryTime),
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      replacedStoreId: purchase.linkedPurchaseToken ?? null,
    };
  }

  return { verifyReceipt: readSubscription, readSubscription };
}
