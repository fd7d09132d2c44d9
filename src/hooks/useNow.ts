import { useEffect, useState } from 'react';
import { useDependencies } from './useDependencies';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 15_000): Date {
  const { clock } = useDependencies();
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.setTimeout(() => setTickCount(tickCount + 1), intervalMs),
    [clock, intervalMs, tickCount],
  );
  return clock.getNow();
}
