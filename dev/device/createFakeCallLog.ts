import { convertCallLogRows } from '../../src/native/convertCallLogRows';
import type { CallLog } from '../../src/services/CallLog';
import type { Clock } from '../../src/services/Clock';
import type { FakePermissions } from './createFakePermissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

export interface FakeCall {
  phone: string | null;
  durationSec?: number;
  /** Android's name of the call type. */
  type?: string;
  startedAt?: Date;
}

export interface FakeCallLog extends CallLog {
  /** By default an outgoing call of two minutes that starts now. */
  addCall(call: FakeCall): void;
}

export function createFakeCallLog(
  storage: FakeStorage,
  clock: Clock,
  permissions: FakePermissions,
): FakeCallLog {
  const store = createPersistedStore<{
    rows: Parameters<typeof convertCallLogRows>[0];
  }>(storage, 'callLog', { rows: [] });
  return {
    addCall({
      phone,
      durationSec = 120,
      type = 'OUTGOING',
      startedAt = clock.getNow(),
    }) {
      store.setState(({ rows }) => ({
        rows: [
          {
            phoneNumber: phone,
            duration: durationSec,
            type,
            timestamp: String(startedAt.getTime()),
          },
          ...rows,
        ],
      }));
    },
    async listCalls(startedSince) {
      permissions.assertGranted('callLog');
      return convertCallLogRows(store.getState().rows).filter(
        call => call.startedAt >= startedSince,
      );
    },
  };
}
