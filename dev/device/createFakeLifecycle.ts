import { createStore, type StoreApi } from 'zustand';
import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/services/AppLifecycle';

export interface FakeLifecycle extends AppLifecycle {
  store: StoreApi<LifecycleState>;
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore<LifecycleState>(() => 'active');
  return { ...store, store };
}
