import { useStore } from 'zustand';
import type { FakeDialer } from '../../device/createFakeDialer';

/** The mobile number of a seeded contact. */
export const DEFAULT_CALL_NUMBER = '(415) 555-0142';

/** Returns the number of the next simulated call. */
export function useCallNumber(dialer: FakeDialer): string {
  return useStore(dialer.store).dialString || DEFAULT_CALL_NUMBER;
}
