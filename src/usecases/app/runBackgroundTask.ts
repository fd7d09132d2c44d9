import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';
import { runDueWork } from './runDueWork';

/** Does everything that is due when the system wakes the app without its UI. It requests no pull from the CRM. */
export function runBackgroundTask(
  dependencies: AppDependencies,
): Promise<void> {
  return runDueWork(dependencies, syncWithServer);
}
