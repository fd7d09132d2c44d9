import { max, min, subHours } from 'date-fns';
import {
  getAccountState,
  getCaptureStart,
  updateAccountState,
} from '../../repositories/accountStateRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { recordCalls } from './recordCalls';

// Android dates a row by the call's start but inserts it at the end, so rows appear out of order.
const SCAN_OVERLAP_HOURS = 24;

/** Turns the new rows of Android's call log into pending activities. */
export async function captureCalls(
  dependencies: AppDependencies,
): Promise<void> {
  const { callLog, clock, database, permissionStore } = dependencies;
  const state = await getAccountState(database);
  const captureStart = getCaptureStart(state);
  if (!captureStart) {
    return;
  }
  const now = clock.getNow();
  if (permissionStore.getState().callLog !== 'granted') {
    // The user logs calls manually meanwhile, so importing them later would duplicate them.
    await updateAccountState(database, {
      callLogDeniedAt: max([captureStart, now]).toISOString(),
    });
    return;
  }
  if (!isAppReady(dependencies)) {
    return;
  }
  const overlapStart = subHours(
    min([state.lastCallScanAt ?? captureStart, now]),
    SCAN_OVERLAP_HOURS,
  );
  const calls = await callLog.listCalls(max([captureStart, overlapStart]));
  await recordCalls(
    dependencies,
    // A call dated in the future was made before the clock was set back, perhaps before `captureStart`.
    calls.map(call => ({ ...call, needsReview: call.startedAt > now })),
  );
  await updateAccountState(database, { lastCallScanAt: now.toISOString() });
}
