import { deleteDialedCalls } from '../../repositories/dialedCallRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { listObservedCalls } from './listObservedCalls';
import { recordCalls } from './recordCalls';

/** Turns the ended calls that iOS has reported into pending activities: those received, and those dialled in the app. */
export async function captureObservedCalls(
  dependencies: AppDependencies,
): Promise<void> {
  const { callObserver, database, notifications } = dependencies;
  if (!isAppReady(dependencies)) {
    return;
  }
  const endedCalls = (await listObservedCalls(dependencies)).filter(
    call => call.hasEnded,
  );
  const loggableCalls = endedCalls.flatMap(
    ({ dialedCall, direction, durationSec, startedAt }) =>
      startedAt && (dialedCall || direction === 'in')
        ? {
            rawNumber: dialedCall?.phone ?? null,
            direction,
            durationSec,
            startedAt,
          }
        : [],
  );
  if (loggableCalls.length > 0) {
    await recordCalls(dependencies, loggableCalls);
  }
  for (const { id, dialedCall } of endedCalls) {
    // In this order, an interruption cannot leave the number to be bound to a later call.
    if (dialedCall) {
      await deleteDialedCalls(database, [dialedCall]);
    }
    await callObserver.deleteCall(id);
    await notifications.cancelNotification(id);
  }
}
