import type { Account, Entitlement } from '@afterdial/contracts';
import { differenceInHours } from 'date-fns';

export const ENTITLEMENT_CACHE_HOURS = 72;

export interface AuthState {
  token: string | null;
  /** Kept after the session expires, to recognize the same user's unsent work. */
  account: Account | null;
  /** The server's time minus the device's, measured when `account` was received. */
  clockOffsetMs: number;
}

export type AccessState =
  'signedOut' | 'notEntitled' | 'notConnected' | 'ready';

/** Only the server can end a subscription, but a trial also ends offline. */
export function hasEntitlementEnded(
  { state, trialEndsAt }: Entitlement,
  serverNow: Date,
): boolean {
  return state === 'trial'
    ? serverNow >= new Date(trialEndsAt)
    : state === 'expired';
}

function isEntitled(
  { entitlement, serverTime }: Account,
  serverNow: Date,
): boolean {
  // The absolute value also ends the cache of a device whose clock was set far back.
  const ageHours = Math.abs(differenceInHours(serverNow, serverTime));
  return (
    ageHours < ENTITLEMENT_CACHE_HOURS &&
    !hasEntitlementEnded(entitlement, serverNow)
  );
}

/** Decides which part of the app is reachable. Every feature needs "ready". */
export function getAccessState(
  { token, account, clockOffsetMs }: AuthState,
  deviceNow: Date,
): AccessState {
  if (!token || !account) {
    return 'signedOut';
  }
  if (!isEntitled(account, new Date(deviceNow.getTime() + clockOffsetMs))) {
    return 'notEntitled';
  }
  return account.connection ? 'ready' : 'notConnected';
}
