import { createStore, type StoreApi } from 'zustand';
import type { Dialer } from '../../src/services/Dialer';

export interface FakeDialer extends Dialer {
  /** The number in the dialer. Opening the dialer places no call. */
  store: StoreApi<{ dialString: string }>;
}

export function createFakeDialer(): FakeDialer {
  const store = createStore(() => ({ dialString: '' }));
  return {
    store,
    openDialer: async dialString => store.setState({ dialString }),
  };
}
