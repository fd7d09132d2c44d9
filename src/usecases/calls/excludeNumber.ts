import { MAX_EXCLUDED_NUMBER_COUNT } from '@afterdial/contracts';
import { union } from 'es-toolkit';
import { listPendingCalls } from '../../repositories/activityRepository';
import { skipActivity } from '../activities/skipActivity';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { updateUserSettings } from '../settings/updateUserSettings';
import { isNumberExcluded } from './isNumberExcluded';
import { listCallCandidates } from './listCallCandidates';

/** Stops logging `phone` and skips its pending calls. The server learns only numbers that the CRM already has. */
export async function excludeNumber(
  dependencies: AppDependencies,
  phone: string,
): Promise<void> {
  const { database, settingsStore } = dependencies;
  const isCrmNumber = (await listCallCandidates(database, phone)).length > 0;
  const { excludedNumbers } = getUserSettings(dependencies);
  if (isCrmNumber && excludedNumbers.length < MAX_EXCLUDED_NUMBER_COUNT) {
    await updateUserSettings(dependencies, {
      excludedNumbers: union(excludedNumbers, [phone]),
    });
  } else {
    await settingsStore.saveSettings({
      privateExcludedNumbers: union(
        settingsStore.getState().privateExcludedNumbers,
        [phone],
      ),
    });
  }

  for (const call of await listPendingCalls(database)) {
    if (isNumberExcluded(dependencies, call.phone)) {
      await skipActivity(dependencies, call.id);
    }
  }
}
