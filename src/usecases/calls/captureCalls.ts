import { max, min, subHours } from 'date-fns';
import {
  getAccountState,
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
  const { callLogDeniedAt, captureEnabledAt, lastCallScanAt } =
    await getAccountState(database);
  if (!captureEnabledAt || !isAppReady(dependencies)) {
    return;
  }
  const now = clock.getNow();
  if (permissionStore.getState().callLog !== 'granted') {
    // The user logs calls manually meanwhile, so importing them later would duplicate them.
    await updateAccountState(database, { callLogDeniedAt: now.toISOString() });
    return;
  }
  const overlapStart = subHours(
    min([lastCallScanAt ?? captureEnabledAt, now]),
    SCAN_OVERLAP_HOURS,
  );
  const scanStart = max([
    captureEnabledAt,
    callLogDeniedAt ?? captureEnabledAt,
    overlapStart,
  ]);
  await recordCalls(dependencies, await callLog.listCalls(scanStart));
  await updateAccountState(database, { lastCallScanAt: now.toISOString() });
}
