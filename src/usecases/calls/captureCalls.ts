import { max, min, subHours } from 'date-fns';
import {
  getAccountState,
  getCaptureStart,
  updateAccountState,
} from '../../repositories/accountStateRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { ignoreCalls, recordCalls } from './recordCalls';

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
  const { lastCallScanAt } = state;
  const overlapStart = subHours(
    min([lastCallScanAt ?? captureStart, now]),
    SCAN_OVERLAP_HOURS,
  );
  const calls = await callLog.listCalls(max([captureStart, overlapStart]));
  if (!lastCallScanAt || new Date(lastCallScanAt) < captureStart) {
    // At the first scan, a call that is dated in the future is an earlier one: the clock was set back.
    await ignoreCalls(
      dependencies,
      calls.filter(call => call.startedAt > now),
    );
  }
  await recordCalls(dependencies, calls);
  await updateAccountState(database, { lastCallScanAt: now.toISOString() });
}
