import { addMilliseconds } from 'date-fns';
import { useStore } from 'zustand';
import { useDependencies } from '../../hooks/useDependencies';
import { useNow } from '../../hooks/useNow';

/** Returns the current time on the server's clock, which an entitlement's times refer to. */
export function useServerNow(): Date {
  const clockOffsetMs = useStore(
    useDependencies().authStore,
    state => state.clockOffsetMs,
  );
  return addMilliseconds(useNow(), clockOffsetMs);
}
