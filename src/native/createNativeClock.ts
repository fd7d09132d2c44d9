import type { Clock } from '../services/Clock';

export function createNativeClock(): Clock {
  return {
    getNow: () => new Date(),
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
