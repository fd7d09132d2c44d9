import type { AppDependencies } from '../AppDependencies';
import { captureCalls } from '../calls/captureCalls';
import { captureObservedCalls } from '../calls/captureObservedCalls';
import { correctDeadlines } from '../calls/clockRollback';
import { queueOverdueCalls } from '../calls/queueOverdueCalls';
import { refreshPermissions } from '../permissions/refreshPermissions';
import { isAppReady } from './isAppReady';

async function processCalls(dependencies: AppDependencies): Promise<void> {
  const captureNewCalls =
    dependencies.platform === 'ios' ? captureObservedCalls : captureCalls;
  await captureNewCalls(dependencies).catch(dependencies.reportError);
  await queueOverdueCalls(dependencies);
}

/** Captures the new calls and queues the overdue ones, then runs `sync`. */
export async function runDueWork(
  dependencies: AppDependencies,
  sync: (dependencies: AppDependencies) => Promise<void>,
): Promise<void> {
  await refreshPermissions(dependencies);
  await correctDeadlines(dependencies);
  const wasReady = isAppReady(dependencies);
  await processCalls(dependencies);
  await sync(dependencies);
  // The sync may have renewed an outdated entitlement.
  if (!wasReady) {
    await processCalls(dependencies);
  }
}
