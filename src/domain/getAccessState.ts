import type { Account } from '@afterdial/contracts';
import { addHours } from 'date-fns';

const ENTITLEMENT_CACHE_HOURS = 72;

export interface AuthState {
  token: string | null;
  /** Kept after the session expires, to recognize the same user's unsent work. */
  account: Account | null;
  /** The server's time minus the device's, measured when `account` was received. */
  clockOffsetMs: number;
}

export type AccessState =
  'signedOut' | 'notEntitled' | 'notConnected' | 'ready';

function isEntitled(
  { entitlement, serverTime }: Account,
  serverNow: Date,
): boolean {
  if (serverNow >= addHours(serverTime, ENTITLEMENT_CACHE_HOURS)) {
    return false;
  }
  return entitlement.state === 'trial'
    ? serverNow < new Date(entitlement.trialEndsAt)
    : entitlement.state === 'active';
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
