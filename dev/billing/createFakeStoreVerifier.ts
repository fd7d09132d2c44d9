import { millisecondsInDay } from 'date-fns/constants';
import type { StoreVerifier } from '../../server/src/billing/StoreVerifier.ts';
import { FAKE_PLAN, parseFakeReceipt } from './fakeReceipts.ts';

const PERIOD_MS = 30 * millisecondsInDay;

export interface FakeSubscription {
  buyerId: string | null;
  expiresAtMs: number;
  willRenew: boolean;
  replacedStoreId: string | null;
}

export interface FakeStoreVerifier extends StoreVerifier {
  /** By receipt, which is also the `storeId`. */
  subscriptions: Record<string, FakeSubscription>;
  isAvailable: boolean;
  /** Ends a subscription at once, as a refund does. */
  endSubscription(storeId: string): void;
}

/** Stands in for both stores. A subscription starts when its receipt is first verified and renews every 30 days. */
export function createFakeStoreVerifier(
  getNow: () => Date,
  subscriptions: Record<string, FakeSubscription> = {},
): FakeStoreVerifier {
  const verifier: FakeStoreVerifier = {
    subscriptions,
    isAvailable: true,
    endSubscription(storeId) {
      const subscription = subscriptions[storeId];
      if (subscription) {
        subscription.expiresAtMs = getNow().getTime();
        subscription.willRenew = false;
      }
    },
    async verifyReceipt(receipt) {
      const content = parseFakeReceipt(receipt);
      if (!content) {
        return null;
      }
      subscriptions[receipt] ??= {
        ...content,
        expiresAtMs: getNow().getTime() + PERIOD_MS,
        willRenew: true,
        replacedStoreId: null,
      };
      return verifier.readSubscription(receipt);
    },
    async readSubscription(storeId) {
      if (!verifier.isAvailable) {
        throw new Error('The fake store is unavailable');
      }
      const subscription = subscriptions[storeId];
      if (!subscription) {
        return null;
      }
      const nowMs = getNow().getTime();
      while (subscription.willRenew && subscription.expiresAtMs <= nowMs) {
        subscription.expiresAtMs += PERIOD_MS;
      }
      const { expiresAtMs, ...values } = subscription;
      return {
        ...values,
        storeId,
        planId: FAKE_PLAN.id,
        isActive: nowMs < expiresAtMs,
        expiresAt: new Date(expiresAtMs),
      };
    },
  };
  return verifier;
}
