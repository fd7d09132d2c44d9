import type { StoreApi } from 'zustand';
import type { Network } from '../../src/services/Network';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

export interface FakeNetwork extends Network {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(storage: FakeStorage): FakeNetwork {
  const store = createPersistedStore(storage, 'network', { isOnline: true });
  return {
    store,
    setOnline: isOnline => store.setState({ isOnline }),
    isOnline: async () => store.getState().isOnline,
    subscribe: listener => store.subscribe(state => listener(state.isOnline)),
  };
}
