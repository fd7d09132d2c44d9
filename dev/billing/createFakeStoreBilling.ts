import type { StoreApi } from 'zustand';
import type { PurchaseResult } from '../../src/services/Billing';
import type { Network } from '../../src/services/Network';
import type { StoreBilling } from '../../src/services/StoreBilling';
import { createPersistedStore } from '../device/createPersistedStore';
import type { FakeStorage } from '../device/FakeStorage';
import { createFakeReceipt, FAKE_PLAN } from './fakeReceipts';

/** A "remote" purchase is in the user's store account, and reaches this phone only through a restore. */
type FakePurchaseState = 'remote' | 'pending' | 'unfinished' | 'finished';

interface FakeStoreBillingState {
  /** How the store's payment sheet ends. */
  purchaseResult: PurchaseResult | 'failed';
  statesByReceipt: Record<string, FakePurchaseState>;
  settingsOpenCount: number;
}

export interface FakeStoreBilling extends StoreBilling {
  store: StoreApi<FakeStoreBillingState>;
  addPurchase(state: FakePurchaseState, userId?: string): void;
  approvePendingPurchases(): void;
}

export function createFakeStoreBilling(
  storage: FakeStorage,
  network: Network,
): FakeStoreBilling {
  const store = createPersistedStore<FakeStoreBillingState>(
    storage,
    'billing',
    {
      purchaseResult: 'purchased',
      statesByReceipt: {},
      settingsOpenCount: 0,
    },
  );
  const listeners = new Set<() => void>();

  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline())) {
      throw new Error('The fake store needs a network');
    }
  }

  function listReceipts(...states: FakePurchaseState[]): string[] {
    return Object.entries(store.getState().statesByReceipt)
      .filter(([, state]) => states.includes(state))
      .map(([receipt]) => receipt);
  }

  function setPurchaseState(receipt: string, state: FakePurchaseState): void {
    store.setState(({ statesByReceipt }) => ({
      statesByReceipt: { ...statesByReceipt, [receipt]: state },
    }));
    if (state === 'unfinished') {
      listeners.forEach(listener => listener());
    }
  }

  return {
    store,
    addPurchase: (state, userId) =>
      setPurchaseState(createFakeReceipt(userId), state),
    approvePendingPurchases: () =>
      listReceipts('pending').forEach(receipt =>
        setPurchaseState(receipt, 'unfinished'),
      ),
    async listPlans() {
      await assertOnline();
      return [FAKE_PLAN];
    },
    async requestPurchase(_planId, userId) {
      await assertOnline();
      const { purchaseResult } = store.getState();
      if (purchaseResult === 'failed') {
        throw new Error('The fake store declined the payment');
      }
      if (purchaseResult !== 'cancelled') {
        setPurchaseState(
          createFakeReceipt(userId),
          purchaseResult === 'pending' ? 'pending' : 'unfinished',
        );
      }
      return purchaseResult;
    },
    listPurchases: async () =>
      listReceipts('unfinished', 'finished').map(receipt => ({
        receipt,
        finish: async () => setPurchaseState(receipt, 'finished'),
      })),
    async refreshPurchases() {
      await assertOnline();
      listReceipts('remote').forEach(receipt =>
        setPurchaseState(receipt, 'finished'),
      );
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: async () =>
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      })),
  };
}
