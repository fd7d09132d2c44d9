import { createStore, type StoreApi } from 'zustand';

/** Where the fakes keep their state: `localStorage` in the preview, memory in tests. */
export type FakeStorage = Pick<Storage, 'getItem' | 'setItem'>;

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

/** Returns an observable store for one fake's JSON state, saved under `name`. */
export function createFakeStore<State extends object>(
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
