import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type {
  ComposeResult,
  EmailMessage,
  MailComposer,
} from '../../src/services/MailComposer';

interface MailAppState {
  /** Only Apple Mail tells the app what the user did. */
  usesAppleMail: boolean;
  openMessage: EmailMessage | null;
}

export interface FakeMailComposer extends MailComposer {
  store: StoreApi<MailAppState>;
  /** Sends or discards the open message and returns to the app. */
  closeMessage(userAction: 'sent' | 'cancelled'): void;
}

export function createFakeMailComposer(
  platform: DeviceServices['platform'],
): FakeMailComposer {
  const store = createStore<MailAppState>(() => ({
    usesAppleMail: platform === 'ios',
    openMessage: null,
  }));
  let resolveResult: ((result: ComposeResult) => void) | undefined;
  return {
    store,
    composeEmail: message =>
      new Promise(resolve => {
        resolveResult = resolve;
        store.setState({ openMessage: message });
      }),
    closeMessage(userAction) {
      store.setState({ openMessage: null });
      resolveResult?.(store.getState().usesAppleMail ? userAction : 'unknown');
    },
  };
}
