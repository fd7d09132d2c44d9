import { millisecondsInHour } from 'date-fns/constants';
import type { StoreApi } from 'zustand';
import type { FakeClock } from '../device/createFakeClock';
import { createPersistedStore } from '../device/createPersistedStore';
import type { FakeStorage } from '../device/FakeStorage';

export const CLOCK_SKEWS_MS = {
  correct: 0,
  '1 hour fast': millisecondsInHour,
  '1 hour slow': -millisecondsInHour,
};

export type ClockSkewStore = StoreApi<{ skew: keyof typeof CLOCK_SKEWS_MS }>;

/** Returns a store that moves the device's `clock`, and no other, by the selected skew. */
export function createClockSkewStore(
  storage: FakeStorage,
  clock: FakeClock,
): ClockSkewStore {
  const store: ClockSkewStore = createPersistedStore(storage, 'clockSkew', {
    skew: 'correct',
  });
  clock.advance(CLOCK_SKEWS_MS[store.getState().skew]);
  store.subscribe(({ skew }, previous) =>
    clock.advance(CLOCK_SKEWS_MS[skew] - CLOCK_SKEWS_MS[previous.skew]),
  );
  return store;
}
