import { createStore, type StoreApi } from 'zustand';
import type { Dialer } from '../../src/services/Dialer';

export interface FakeDialer extends Dialer {
  /** The number in the dialer. Opening the dialer places no call. */
  store: StoreApi<{ dialString: string }>;
  /** Taps Call or Cancel in iOS's dial confirmation, if it is open. */
  closeConfirmation(isConfirmed: boolean): Promise<void>;
}

export function createFakeDialer(platform: 'android' | 'ios'): FakeDialer {
  const store = createStore(() => ({ dialString: '' }));
  let resolveConfirmation: ((isConfirmed: boolean) => void) | undefined;
  return {
    store,
    openDialer(dialString) {
      store.setState({ dialString });
      return platform === 'android'
        ? Promise.resolve(true)
        : new Promise(resolve => {
            resolveConfirmation = resolve;
          });
    },
    closeConfirmation: async isConfirmed => resolveConfirmation?.(isConfirmed),
  };
}
