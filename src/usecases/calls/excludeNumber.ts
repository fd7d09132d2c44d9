import { union } from 'es-toolkit';
import { UserError } from '../../domain/UserError';
import {
  findActivity,
  listPendingCalls,
} from '../../repositories/activityRepository';
import { deleteActivity } from '../activities/deleteActivity';
import { skipActivity } from '../activities/skipActivity';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';
import { isNumberExcluded } from './isNumberExcluded';
import { queueCrmExclusions } from './queueCrmExclusions';

/** Stops logging `phone` and skips its pending calls. */
export async function excludeNumber(
  dependencies: AppDependencies,
  phone: string,
): Promise<void> {
  const { database, reportError, settingsStore } = dependencies;
  await settingsStore.saveSettings({
    privateExcludedNumbers: union(
      settingsStore.getState().privateExcludedNumbers,
      [phone],
    ),
  });
  for (const call of await listPendingCalls(database)) {
    if (isNumberExcluded(dependencies, call.phone)) {
      await skipActivity(dependencies, call.id);
    }
  }
  if (await queueCrmExclusions(dependencies)) {
    syncWithServer(dependencies).catch(reportError);
  }
}

/** Excludes `phone` from a call's prompt, and withdraws that call if it was queued while the user was confirming. */
export async function excludeCall(
  dependencies: AppDependencies,
  callId: string,
  phone: string,
): Promise<void> {
  await excludeNumber(dependencies, phone);
  const call = await findActivity(dependencies.database, callId);
  if (call?.crmId) {
    throw new UserError(
      'This call had already logged itself. Later calls with this number won’t.',
    );
  }
  if (call?.logState !== 'skipped') {
    await deleteActivity(dependencies, callId);
  }
}
