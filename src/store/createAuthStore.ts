import { createStore, type StoreApi } from 'zustand';
import type { AuthState } from '../domain/account/getAccessState';

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(initialState: AuthState): AuthStore {
  return createStore(() => initialState);
}
