import type { Clock } from '../../services/Clock';

/** In the background, timers run only inside Android's headless task or iOS's background time. */
export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimeout(resolve, delayMs));
}
