/** A subscription as its store reports it now. */
export interface StoreSubscription {
  /** Stays the same across renewals. */
  storeId: string;
  planId: string;
  /** The user id that the app gave the store with the latest purchase. */
  buyerId: string | null;
  /** True while paid for or in a grace period. */
  isActive: boolean;
  /** The end of the paid period or grace period. */
  expiresAt: Date;
  willRenew: boolean;
  /** An earlier subscription that this one has replaced. */
  replacedStoreId: string | null;
}

/** Both methods resolve null when the store does not recognize the argument, and reject when it gives no answer. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription | null>;
  readSubscription(storeId: string): Promise<StoreSubscription | null>;
}

/** Below the app's request timeout of 10 seconds. */
export const STORE_TIMEOUT_MS = 8000;
