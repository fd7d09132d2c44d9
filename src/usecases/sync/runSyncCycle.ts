import type { SyncPage } from '@afterdial/contracts';
import { BackendError, hasBackendErrorKind } from '../../api/BackendError';
import { pullChanges } from '../../sync/pullChanges';
import { pushQueuedWrites } from '../../sync/pushQueuedWrites';
import { pushUserSettings } from '../../sync/pushUserSettings';
import { storeAccount } from '../../sync/storeAccount';
import { scheduleWakes } from '../app/scheduleWakes';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import { waitForDelay } from '../app/waitForDelay';
import type { AppDependencies } from '../AppDependencies';
import { correctCaptureStart } from '../calls/clockRollback';
import { queueCrmExclusions } from '../calls/queueCrmExclusions';
import { rematchPendingCalls } from '../calls/rematchPendingCalls';

const FIRST_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 8000;

type PullProgress = Pick<SyncPage, 'hasMore' | 'isCrmBusy'>;
const IDLE_PROGRESS: PullProgress = { hasMore: false, isCrmBusy: false };

async function pushThenPullPage(
  dependencies: AppDependencies,
): Promise<PullProgress> {
  const { authStore, backend, syncStore } = dependencies;
  if (!authStore.getState().token) {
    return IDLE_PROGRESS;
  }
  try {
    const connection = authStore.getState().account?.connection;
    if (connection) {
      await pushQueuedWrites(dependencies, connection.id);
    }
    await pushUserSettings(dependencies);
    if (syncStore.getState().isCrmPullRequested) {
      await backend.requestCrmPull();
      syncStore.setState({ isCrmPullRequested: false });
    }
    const { hasMore, isCrmBusy } = await pullChanges(dependencies);
    const hasNewExclusions = await queueCrmExclusions(dependencies);
    return { hasMore: hasMore || hasNewExclusions, isCrmBusy };
  } catch (error) {
    if (!hasBackendErrorKind(error, ['notEntitled', 'connectionMismatch'])) {
      throw error;
    }
    const wasCleared = await storeAccount(
      dependencies,
      await backend.getAccount(),
    );
    return { hasMore: wasCleared, isCrmBusy: false };
  }
}

/** Releases the lock between pages and pushes before each, so a first sync never delays a call. */
async function syncUntilIdle(dependencies: AppDependencies): Promise<void> {
  const { clock, lifecycle, syncStore } = dependencies;
  let pollDelayMs = FIRST_POLL_DELAY_MS;
  while (true) {
    const { hasMore, isCrmBusy } = await dependencies.runWithSyncLock(() =>
      pushThenPullPage(dependencies),
    );
    syncStore.setState({ failure: null });
    if (hasMore) {
      pollDelayMs = FIRST_POLL_DELAY_MS;
      continue;
    }
    // Only one sync polls at a time, and only in the foreground.
    if (
      !isCrmBusy ||
      syncStore.getState().isPollScheduled ||
      lifecycle.getState() !== 'active'
    ) {
      return;
    }
    syncStore.setState({ isPollScheduled: true });
    await waitForDelay(clock, pollDelayMs);
    syncStore.setState({ isPollScheduled: false });
    pollDelayMs = Math.min(pollDelayMs * 2, MAX_POLL_DELAY_MS);
  }
}

/** Pushes, then pulls what the server has, without requesting a pull from the CRM. Failures go to the sync store. */
export async function syncWithServer(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, network, syncStore } = dependencies;
  syncStore.setState(({ runningSyncCount }) => ({
    runningSyncCount: runningSyncCount + 1,
    lastSyncStartedAt: clock.getNow(),
  }));
  // Before any request, so that a write is sent even if the process dies during it.
  await scheduleWakes(dependencies).catch(dependencies.reportError);
  try {
    const isOnline = await network.isOnline();
    syncStore.setState({ isOnline });
    if (isOnline) {
      await syncUntilIdle(dependencies);
    }
    await rematchPendingCalls(dependencies);
  } catch (error) {
    syncStore.setState({
      failure: hasBackendErrorKind(error, ['unreachable'])
        ? 'unreachable'
        : 'error',
    });
    if (!(error instanceof BackendError)) {
      dependencies.reportError(error);
    }
  }
  await correctCaptureStart(dependencies).catch(dependencies.reportError);
  await updateDeviceIntegrations(dependencies);
  syncStore.setState(({ runningSyncCount }) => ({
    runningSyncCount: runningSyncCount - 1,
  }));
}

/** Syncs with the server and also has it pull the CRM's changes. */
export function runSyncCycle(dependencies: AppDependencies): Promise<void> {
  dependencies.syncStore.setState({
    isCrmPullRequested: true,
    lastCycleStartedAt: dependencies.clock.getNow(),
  });
  return syncWithServer(dependencies);
}
