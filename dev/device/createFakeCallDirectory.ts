import type { StoreApi } from 'zustand';
import type { CallerIdEntry } from '../../src/domain/contacts/buildCallerIdEntries';
import type { CallDirectory } from '../../src/services/CallDirectory';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

const ENTRIES_OUT_OF_ORDER_CODE = '3';

interface FakeCallDirectoryState {
  entries: CallerIdEntry[];
  writeCount: number;
  /** The switch in iOS's settings. */
  isEnabled: boolean;
  /** While it is set, every write fails with this code. */
  errorCode: string | null;
  settingsOpenCount: number;
}

export interface FakeCallDirectory extends CallDirectory {
  store: StoreApi<FakeCallDirectoryState>;
  /** Returns what the incoming-call screen shows in addition to the number. */
  findLabel(e164: string): string | null;
}

function isStrictlyAscending(entries: CallerIdEntry[]): boolean {
  return entries.every(
    ({ digits }, index) =>
      BigInt(digits) > BigInt(entries[index - 1]?.digits ?? 0),
  );
}

export function createFakeCallDirectory(
  storage: FakeStorage,
  platform: DeviceServices['platform'],
): FakeCallDirectory {
  const store = createPersistedStore<FakeCallDirectoryState>(
    storage,
    'callDirectory',
    {
      entries: [],
      writeCount: 0,
      isEnabled: false,
      errorCode: null,
      settingsOpenCount: 0,
    },
  );
  const isEnabled = (): boolean =>
    platform === 'android' || store.getState().isEnabled;

  return {
    store,
    findLabel(e164) {
      const entries = isEnabled() ? store.getState().entries : [];
      return entries.find(({ digits }) => `+${digits}` === e164)?.label ?? null;
    },
    async replaceEntries(entries) {
      const errorCode = isStrictlyAscending(entries)
        ? store.getState().errorCode
        : ENTRIES_OUT_OF_ORDER_CODE;
      if (errorCode === null) {
        store.setState(state => ({
          entries,
          writeCount: state.writeCount + 1,
        }));
      }
      return errorCode;
    },
    isEnabled: async () => isEnabled(),
    openSettings: async () =>
      store.setState(({ settingsOpenCount }) => ({
        settingsOpenCount: settingsOpenCount + 1,
      })),
  };
}
