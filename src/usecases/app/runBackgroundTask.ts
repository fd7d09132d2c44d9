import type { AppDependencies } from '../AppDependencies';
import { captureCalls } from '../calls/captureCalls';
import { queueOverdueCalls } from '../calls/queueOverdueCalls';
import { refreshPermissions } from '../permissions/refreshPermissions';
import { syncWithServer } from '../sync/runSyncCycle';

/** Does everything that is due when the system wakes the app without its UI. */
export async function runBackgroundTask(
  dependencies: AppDependencies,
): Promise<void> {
  await refreshPermissions(dependencies);
  await captureCalls(dependencies).catch(dependencies.reportError);
  await queueOverdueCalls(dependencies);
  await syncWithServer(dependencies);
}
