import { differenceInMinutes } from 'date-fns';
import { hasDueRetry } from '../../repositories/unsentItemRepository';
import { makeScheduledWritesDue } from '../../repositories/writeQueueRepository';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { AppDependencies } from '../AppDependencies';
import { captureCalls } from '../calls/captureCalls';
import { queueOverdueCalls } from '../calls/queueOverdueCalls';
import { refreshPermissions } from '../permissions/refreshPermissions';
import { runSyncCycle, syncWithServer } from '../sync/runSyncCycle';

const DEADLINE_CHECK_INTERVAL_MS = 5000;
const SYNC_INTERVAL_MINUTES = 15;

async function handleAppOpen(dependencies: AppDependencies): Promise<void> {
  await refreshPermissions(dependencies);
  await captureCalls(dependencies).catch(dependencies.reportError);
  await queueOverdueCalls(dependencies);
  await runSyncCycle(dependencies);
}

async function handleReconnect(dependencies: AppDependencies): Promise<void> {
  await makeScheduledWritesDue(
    dependencies.database,
    dependencies.clock.getNow(),
  );
  await runSyncCycle(dependencies);
}

async function checkDeadlines(dependencies: AppDependencies): Promise<void> {
  const { clock, database, syncStore } = dependencies;
  await queueOverdueCalls(dependencies);
  const { lastCycleStartedAt, lastSyncStartedAt, runningSyncCount } =
    syncStore.getState();
  if (runningSyncCount > 0) {
    return;
  }
  if (
    Math.abs(differenceInMinutes(clock.getNow(), lastCycleStartedAt)) >=
    SYNC_INTERVAL_MINUTES
  ) {
    await runSyncCycle(dependencies);
  } else if (await hasDueRetry(database, lastSyncStartedAt, clock.getNow())) {
    await syncWithServer(dependencies);
  }
}

/** Runs the sync triggers and the stored deadlines for as long as the UI is mounted. */
export function startForegroundWork(
  dependencies: AppDependencies,
): Unsubscribe {
  const { clock, lifecycle, network, syncStore, reportError } = dependencies;

  function runIfActive(
    work: (dependencies: AppDependencies) => Promise<void>,
  ): void {
    if (lifecycle.getState() === 'active') {
      work(dependencies).catch(reportError);
    }
  }

  let cancelTimer: Unsubscribe;
  function scheduleDeadlineCheck(): void {
    cancelTimer = clock.setTimeout(() => {
      runIfActive(checkDeadlines);
      scheduleDeadlineCheck();
    }, DEADLINE_CHECK_INTERVAL_MS);
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(() =>
    runIfActive(handleAppOpen),
  );
  const unsubscribeFromNetwork = network.subscribe(isOnline => {
    syncStore.setState({ isOnline });
    if (isOnline) {
      handleReconnect(dependencies).catch(reportError);
    }
  });
  runIfActive(handleAppOpen);
  scheduleDeadlineCheck();

  return () => {
    cancelTimer();
    unsubscribeFromLifecycle();
    unsubscribeFromNetwork();
  };
}
