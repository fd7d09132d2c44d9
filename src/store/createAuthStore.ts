import { createStore, type StoreApi } from 'zustand';
import type { AuthState } from '../domain/getAccessState';

export type AuthStore = StoreApi<AuthState>;

/** A token without an account is left over from an earlier installation, because iOS keeps the keychain. */
export function createAuthStore({
  token,
  account,
  clockOffsetMs,
}: AuthState): AuthStore {
  return createStore(() => ({
    token: account ? token : null,
    account,
    clockOffsetMs,
  }));
}
