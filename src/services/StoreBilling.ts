import type { Unsubscribe } from '../types/Unsubscribe';
import type { PurchaseResult } from './Billing';

export interface Plan {
  id: string;
  title: string;
  /** The monthly price in the store's currency and format. */
  displayPrice: string;
}

export interface StorePurchase {
  receipt: string;
  /** Until this is called, iOS delivers the purchase again, and Google refunds it after 3 days. */
  finish(): Promise<void>;
}

/** The App Store or Google Play. */
export interface StoreBilling {
  listPlans(): Promise<Plan[]>;
  /** The store keeps `userId` with the purchase. A plan that is already owned counts as purchased. */
  requestPurchase(planId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the current and the unfinished purchases, without those that are pending. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Fetches the purchases of the user's store account, which can ask for its password. */
  refreshPurchases(): Promise<void>;
  /** Reports each completed purchase, including a renewal and a pending one that was approved. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
  openSubscriptionSettings(planId: string): Promise<void>;
}
