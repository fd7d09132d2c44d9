import { MAX_RETRY_DELAY_MINUTES } from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { AUTO_LOG_DELAY_MINUTES } from '../../domain/callRules';
import {
  getAccountState,
  getCaptureStart,
  updateAccountState,
} from '../../repositories/accountStateRepository';
import { limitDeadlines } from '../../repositories/deadlineRepository';
import { markCallSeen } from '../../repositories/seenCallRepository';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getCallId } from './recordCalls';

/** Moves a start of capture that is in the future to `now`. The calls dated between the two stay out. */
async function limitCaptureStart(
  dependencies: AppDependencies,
  now: Date,
): Promise<void> {
  const { callLog, database, permissionStore, platform } = dependencies;
  const { account, ...state } = await getAccountState(database);
  const captureStart = getCaptureStart(state);
  const isCapturing =
    isAppReady(dependencies) &&
    (platform === 'ios' || permissionStore.getState().callLog === 'granted');
  if (!isCapturing || !account || !captureStart || captureStart <= now) {
    return;
  }
  const calls = platform === 'ios' ? [] : await callLog.listCalls(now);
  await database.runTransaction(async transaction => {
    for (const call of calls.filter(
      ({ startedAt }) => startedAt < captureStart,
    )) {
      await markCallSeen(transaction, getCallId(account, call), call.startedAt);
    }
    await updateAccountState(transaction, {
      captureEnabledAt: now.toISOString(),
      callLogDeniedAt: null,
    });
  });
}

/** Corrects the stored times that would suspend logging after the phone's clock is set back. */
export async function handleClockRollback(
  dependencies: AppDependencies,
): Promise<void> {
  const now = dependencies.clock.getNow();
  await limitDeadlines(dependencies.database, {
    autoLogAt: addMinutes(now, AUTO_LOG_DELAY_MINUTES),
    sendAt: addMinutes(now, MAX_RETRY_DELAY_MINUTES),
  });
  await limitCaptureStart(dependencies, now);
}
