import { MAX_RETRY_DELAY_MINUTES } from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { AUTO_LOG_DELAY_MINUTES } from '../../domain/activities/callRules';
import {
  getAccountState,
  getCaptureStart,
  updateAccountState,
} from '../../repositories/accountStateRepository';
import { limitDeadlines } from '../../repositories/deadlineRepository';
import type { AppDependencies } from '../AppDependencies';
import { ignoreCalls } from './recordCalls';

// After the phone's clock is set back, stored times are in the future and would suspend logging.

/** Moves a start of capture that is in the future to now. The calls dated between the two stay out. */
export async function correctCaptureStart(
  dependencies: AppDependencies,
): Promise<void> {
  const { callLog, clock, database, permissionStore, platform } = dependencies;
  const captureStart = getCaptureStart(await getAccountState(database));
  const now = clock.getNow();
  if (!captureStart || captureStart <= now) {
    return;
  }
  if (platform === 'android') {
    if (permissionStore.getState().callLog !== 'granted') {
      return;
    }
    const calls = await callLog.listCalls(now);
    await ignoreCalls(
      dependencies,
      calls.filter(call => call.startedAt < captureStart),
    );
  }
  await updateAccountState(database, {
    captureEnabledAt: now.toISOString(),
    callLogDeniedAt: null,
  });
}

/** Shortens each countdown and retry delay to the longest that it can be. */
export function correctDeadlines({
  clock,
  database,
}: AppDependencies): Promise<void> {
  const now = clock.getNow();
  return limitDeadlines(database, {
    autoLogAt: addMinutes(now, AUTO_LOG_DELAY_MINUTES),
    sendAt: addMinutes(now, MAX_RETRY_DELAY_MINUTES),
  });
}
