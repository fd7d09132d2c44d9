import type { CallLog } from '../services/CallLog';

/** iOS gives apps no call log. Android has its own version of this file. */
export function createNativeCallLog(): CallLog {
  return { listCalls: async () => [] };
}
