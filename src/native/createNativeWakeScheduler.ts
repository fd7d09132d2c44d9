import type { WakeScheduler } from '../services/WakeScheduler';
import NativeWakeScheduler from './specs/NativeWakeScheduler';

export function createNativeWakeScheduler(): WakeScheduler {
  return {
    scheduleWake: async (name, { delayMs, requiresNetwork }) =>
      NativeWakeScheduler?.scheduleWake(name, delayMs, requiresNetwork),
    schedulePeriodicWake: async (name, intervalMs) =>
      NativeWakeScheduler?.schedulePeriodicWake(name, intervalMs),
    cancelWake: async name => NativeWakeScheduler?.cancelWake(name),
  };
}
