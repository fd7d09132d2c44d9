import type { Entitlement } from '@afterdial/contracts';

/** A pending purchase waits for a slow payment or for someone's approval. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';
export type RestoreResult = 'restored' | 'nothingToRestore';

/** The user's subscription: bought in the phone's store and granted by the server. */
export interface Billing {
  /** Sends the phone's purchases to the server and returns the resulting entitlement. */
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
