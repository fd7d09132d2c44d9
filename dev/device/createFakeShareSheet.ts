import { createStore, type StoreApi } from 'zustand';
import type { ShareSheet } from '../../src/services/ShareSheet';

export interface FakeShareSheet extends ShareSheet {
  /** `text` is null while the sheet is closed. */
  store: StoreApi<{ text: string | null }>;
}

export function createFakeShareSheet(): FakeShareSheet {
  const store = createStore<{ text: string | null }>(() => ({ text: null }));
  return { store, shareText: async text => store.setState({ text }) };
}
