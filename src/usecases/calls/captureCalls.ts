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
  const { captureEnabledAt, lastCallScanAt } = await getAccountState(database);
  if (
    !captureEnabledAt ||
    !isAppReady(dependencies) ||
    permissionStore.getState().callLog !== 'granted'
  ) {
    return;
  }
  const now = clock.getNow();
  const overlapStart = subHours(
    min([lastCallScanAt ?? captureEnabledAt, now]),
    SCAN_OVERLAP_HOURS,
  );
  await recordCalls(
    dependencies,
    await callLog.listCalls(max([captureEnabledAt, overlapStart])),
  );
  await updateAccountState(database, { lastCallScanAt: now.toISOString() });
}
