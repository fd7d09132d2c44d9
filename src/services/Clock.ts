import type { Unsubscribe } from '../types/Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** Timers do not fire while the app is suspended, so store every deadline as well. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
