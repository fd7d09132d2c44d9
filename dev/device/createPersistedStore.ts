import { createStore, type StoreApi } from 'zustand';
import type { FakeStorage } from './FakeStorage';

/** Returns an observable store for one fake's JSON state, saved under `name`. */
export function createPersistedStore<State extends object>(
  storage: FakeStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  const storageKey = `fake:${name}`;
  const savedState = JSON.parse(
    storage.getItem(storageKey) ?? '{}',
  ) as Partial<State>;
  const store = createStore(() => ({ ...initialState, ...savedState }));
  store.subscribe(state => storage.setItem(storageKey, JSON.stringify(state)));
  return store;
}
