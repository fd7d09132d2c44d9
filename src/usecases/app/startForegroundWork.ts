import { differenceInMinutes } from 'date-fns';
import { getAccessState } from '../../domain/account/getAccessState';
import { hasDueRetry } from '../../repositories/unsentItemRepository';
import { makeScheduledWritesDue } from '../../repositories/writeQueueRepository';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { AppDependencies } from '../AppDependencies';
import { startPurchaseDelivery } from '../billing/startPurchaseDelivery';
import { queueOverdueCalls } from '../calls/queueOverdueCalls';
import { startCallObservation } from '../calls/startCallObservation';
import { runSyncCycle, syncWithServer } from '../sync/runSyncCycle';
import { runDueWork } from './runDueWork';

const DEADLINE_CHECK_INTERVAL_MS = 5000;
const SYNC_INTERVAL_MINUTES = 15;

function isPaywallShown({ authStore, clock }: AppDependencies): boolean {
  return getAccessState(authStore.getState(), clock.getNow()) === 'notEntitled';
}

function handleAppOpen(dependencies: AppDependencies): Promise<void> {
  return runDueWork(dependencies, runSyncCycle);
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
  const { lastCycleStartedAt, lastSyncStartedAt } = syncStore.getState();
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
  const { authStore, clock, lifecycle, network, syncStore, reportError } =
    dependencies;

  function runIfActive(
    work: (dependencies: AppDependencies) => Promise<void>,
  ): void {
    if (lifecycle.getState() === 'active') {
      work(dependencies).catch(reportError);
    }
  }

  // A sync sends the work that was kept, and starts or stops caller ID and location.
  let wasPaywallShown = isPaywallShown(dependencies);
  function syncIfAccessChanged(): void {
    if (wasPaywallShown !== isPaywallShown(dependencies)) {
      wasPaywallShown = !wasPaywallShown;
      runSyncCycle(dependencies).catch(reportError);
    }
  }

  let cancelTimer: Unsubscribe;
  function scheduleDeadlineCheck(): void {
    cancelTimer = clock.setTimeout(() => {
      syncIfAccessChanged();
      runIfActive(checkDeadlines);
      scheduleDeadlineCheck();
    }, DEADLINE_CHECK_INTERVAL_MS);
  }

  const unsubscribeFunctions = [
    lifecycle.subscribe(() => runIfActive(handleAppOpen)),
    network.subscribe(isOnline => {
      syncStore.setState({ isOnline });
      if (isOnline) {
        handleReconnect(dependencies).catch(reportError);
      }
    }),
    authStore.subscribe(syncIfAccessChanged),
    startPurchaseDelivery(dependencies),
  ];
  if (dependencies.platform === 'ios') {
    unsubscribeFunctions.push(startCallObservation(dependencies));
  }
  runIfActive(handleAppOpen);
  scheduleDeadlineCheck();

  return () => {
    cancelTimer();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
