export interface Wake {
  delayMs: number;
  requiresNetwork: boolean;
}

/**
 * Has Android run the headless task later, also after the process has died or the phone has
 * restarted. A delay is a lower bound. iOS has no equivalent, and there every method does nothing.
 */
export interface WakeScheduler {
  /** Replaces the waiting wake called `name`. One that is already running continues. */
  scheduleWake(name: string, wake: Wake): Promise<void>;
  /** Does nothing when `name` is already scheduled. */
  schedulePeriodicWake(name: string, intervalMs: number): Promise<void>;
  cancelWake(name: string): Promise<void>;
}
