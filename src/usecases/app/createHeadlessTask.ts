import type { AppDependencies } from '../AppDependencies';
import { captureCalls } from '../calls/captureCalls';
import type { AppLoader } from './createAppLoader';
import { runBackgroundTask } from './runBackgroundTask';
import { waitForDelay } from './waitForDelay';

/** Android inserts a call's row up to several seconds after it reports that the call has ended. */
const CALL_LOG_SCAN_INTERVALS_MS = [1000, 2000, 5000];

/** HeadlessTaskWorker.kt passes the argument. */
export type HeadlessTask = (input: { hasCallEnded: boolean }) => Promise<void>;

async function pollCallLog(dependencies: AppDependencies): Promise<void> {
  for (const intervalMs of CALL_LOG_SCAN_INTERVALS_MS) {
    await captureCalls(dependencies).catch(dependencies.reportError);
    await waitForDelay(dependencies.clock, intervalMs);
  }
}

/** Returns the task that Android runs without a UI. It never rejects, because React Native would then not end it. */
export function createHeadlessTask(
  loadApp: AppLoader,
  reportError: (error: unknown) => void,
): HeadlessTask {
  return async ({ hasCallEnded }) => {
    try {
      const dependencies = await loadApp();
      if (hasCallEnded) {
        await pollCallLog(dependencies);
      }
      await runBackgroundTask(dependencies);
    } catch (error) {
      reportError(error);
    }
  };
}
