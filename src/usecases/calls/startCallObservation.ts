import { listDueWrites } from '../../repositories/writeQueueRepository';
import type { Unsubscribe } from '../../types/Unsubscribe';
import { waitForDelay } from '../app/waitForDelay';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';
import { captureObservedCalls } from './captureObservedCalls';
import { listObservedCalls } from './listObservedCalls';
import { queueUnansweredPrompts } from './queueOverdueCalls';

/** After a call iOS returns to the app that dialed it, unless the phone is locked. */
const APP_RETURN_TIMEOUT_MS = 5000;

/** A suspended app has no timer, so being in the background counts as ignoring the prompts. */
async function sendIfInBackground(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, database, lifecycle } = dependencies;
  if (lifecycle.getState() !== 'background') {
    return;
  }
  await queueUnansweredPrompts(dependencies);
  if ((await listDueWrites(database, clock.getNow())).length > 0) {
    await syncWithServer(dependencies);
  }
}

/** A suspended app does not see the call end. `captureObservedCalls` cancels the reminder. */
async function showActiveCallReminder(
  dependencies: AppDependencies,
): Promise<void> {
  const { notifications, permissionStore } = dependencies;
  const activeCall = (await listObservedCalls(dependencies)).find(
    call => call.dialedCall && !call.hasEnded,
  );
  if (activeCall && permissionStore.getState().notifications === 'granted') {
    await notifications.showNotification({
      id: activeCall.id,
      title: 'Log this call',
      body: 'Open Afterdial after you hang up.',
      activityId: null,
    });
  }
}

async function handleCallChange(dependencies: AppDependencies): Promise<void> {
  await Promise.all([
    captureObservedCalls(dependencies),
    waitForDelay(dependencies.clock, APP_RETURN_TIMEOUT_MS),
  ]);
  await sendIfInBackground(dependencies);
}

/** Captures calls on iOS, which reports them only while the app is running. */
export function startCallObservation(
  dependencies: AppDependencies,
): Unsubscribe {
  const { backgroundTime, callObserver, lifecycle, reportError } = dependencies;

  function runWork(
    work: (dependencies: AppDependencies) => Promise<void>,
  ): void {
    backgroundTime
      .runBeforeSuspension(() => work(dependencies))
      .catch(reportError);
  }

  const unsubscribeFromCalls = callObserver.subscribe(() =>
    runWork(handleCallChange),
  );
  const unsubscribeFromLifecycle = lifecycle.subscribe(state => {
    if (state === 'background') {
      runWork(sendIfInBackground);
      runWork(showActiveCallReminder);
    }
  });
  // The previous process may have died during a call.
  runWork(handleCallChange);

  return () => {
    unsubscribeFromCalls();
    unsubscribeFromLifecycle();
  };
}
