import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Moves the clock and fires the timers that are then due. No timer fires by itself. */
  advance(durationMs: number): void;
}

export function createFakeClock(getBaseTimeMs: () => number): FakeClock {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let offsetMs = 0;
  const getNowMs = (): number => getBaseTimeMs() + offsetMs;

  return {
    getNow: () => new Date(getNowMs()),
    setTimeout(callback, delayMs) {
      const timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      offsetMs += durationMs;
      for (const timer of [...timers].filter(
        ({ dueAtMs }) => dueAtMs <= getNowMs(),
      )) {
        if (timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}
