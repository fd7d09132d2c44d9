import { differenceInMilliseconds } from 'date-fns';
import { deleteDialedCall } from '../../repositories/dialedCallRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import type { EndedCall } from './buildPendingCall';
import { listObservedCalls, type BoundCall } from './listObservedCalls';
import { recordCalls } from './recordCalls';

/** A call that starts further from the dial confirmation may be a personal one, placed outside the app. */
const MAX_CONFIRMATION_GAP_MS = 5000;

/** Returns null for a call with no start time, and for an outgoing call that the app did not dial. */
function convertBoundCall({
  dialedCall,
  direction,
  durationSec,
  startedAt,
}: BoundCall): EndedCall | null {
  if (!startedAt || (direction === 'out' && !dialedCall)) {
    return null;
  }
  return {
    rawNumber: dialedCall?.phone ?? null,
    direction,
    durationSec,
    startedAt,
    needsReview:
      !dialedCall?.confirmedAt ||
      Math.abs(differenceInMilliseconds(startedAt, dialedCall.confirmedAt)) >
        MAX_CONFIRMATION_GAP_MS,
  };
}

/** Turns the ended calls that iOS has reported into pending activities. */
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
  if (endedCalls.length === 0) {
    return;
  }
  await recordCalls(
    dependencies,
    endedCalls.flatMap(call => convertBoundCall(call) ?? []),
  );
  for (const { id, dialedCall } of endedCalls) {
    // In this order, an interruption cannot leave the number to be bound to a later call.
    if (dialedCall) {
      await deleteDialedCall(database, dialedCall.dialedAt);
    }
    await callObserver.deleteCall(id);
    await notifications.cancelNotification(id);
  }
}
