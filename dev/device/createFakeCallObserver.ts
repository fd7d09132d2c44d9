import { v4 as uuidv4 } from 'uuid';
import { convertCallSnapshot } from '../../src/native/convertCallSnapshot';
import type { CallEvent } from '../../src/native/specs/NativeCallObserver';
import type { CallObserver } from '../../src/services/CallObserver';
import type { Clock } from '../../src/services/Clock';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

type CallState = Omit<CallEvent, 'observedAtMs' | 'isDelayed'>;

export interface FakeCallObserver extends CallObserver {
  /** Starts ringing or dialing. */
  startCall(direction: 'in' | 'out'): { connect(): void; end(): void };
  /** Buffers state changes, as iOS does while the app is suspended. */
  suspendApp(): void;
  /** Delivers the buffered changes together, without their timestamps. */
  resumeApp(): void;
}

export function createFakeCallObserver(
  storage: FakeStorage,
  clock: Clock,
): FakeCallObserver {
  const store = createPersistedStore<{ events: CallEvent[] }>(
    storage,
    'callObserver',
    { events: [] },
  );
  const listeners = new Set<() => void>();
  const activeCallIds = new Set<string>();
  let delayedStates: CallState[] | null = null;

  function reportState(state: CallState, isDelayed = false): void {
    if (delayedStates) {
      delayedStates.push(state);
      return;
    }
    if (state.hasEnded) {
      activeCallIds.delete(state.callId);
    } else {
      activeCallIds.add(state.callId);
    }
    const observedAtMs = clock.getNow().getTime();
    store.setState(({ events }) => ({
      events: [...events, { ...state, observedAtMs, isDelayed }],
    }));
    listeners.forEach(listener => listener());
  }

  return {
    startCall(direction) {
      const call = { callId: uuidv4(), isOutgoing: direction === 'out' };
      let hasConnected = false;
      reportState({ ...call, hasConnected, hasEnded: false });
      return {
        connect() {
          hasConnected = true;
          reportState({ ...call, hasConnected, hasEnded: false });
        },
        end: () => reportState({ ...call, hasConnected, hasEnded: true }),
      };
    },
    suspendApp() {
      delayedStates ??= [];
    },
    resumeApp() {
      const states = delayedStates ?? [];
      delayedStates = null;
      states.forEach(state => reportState(state, true));
    },
    listCalls: async () =>
      convertCallSnapshot({
        events: store.getState().events,
        activeCallIds: [...activeCallIds],
      }),
    deleteCall: async id =>
      store.setState(({ events }) => ({
        events: events.filter(event => event.callId !== id),
      })),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
