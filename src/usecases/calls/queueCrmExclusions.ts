import { e164Schema, MAX_EXCLUDED_NUMBER_COUNT } from '@afterdial/contracts';
import { difference, union } from 'es-toolkit';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { listCallCandidates } from './listCallCandidates';

/**
 * Adds this phone's never-logged numbers to the account's settings once the CRM has them, so that
 * they survive a reinstall. The server learns no other number. Returns whether any was added.
 */
export async function queueCrmExclusions(
  dependencies: AppDependencies,
): Promise<boolean> {
  const { database, settingsStore } = dependencies;
  const crmNumbers: string[] = [];
  for (const phone of difference(
    settingsStore.getState().privateExcludedNumbers,
    getUserSettings(dependencies).excludedNumbers,
  )) {
    if (
      e164Schema.safeParse(phone).success &&
      (await listCallCandidates(database, phone)).length > 0
    ) {
      crmNumbers.push(phone);
    }
  }

  const savedNumbers = getUserSettings(dependencies).excludedNumbers;
  const excludedNumbers = union(savedNumbers, crmNumbers).slice(
    0,
    MAX_EXCLUDED_NUMBER_COUNT,
  );
  if (excludedNumbers.length <= savedNumbers.length) {
    return false;
  }
  await settingsStore.saveSettings({
    unsentUserSettings: {
      ...settingsStore.getState().unsentUserSettings,
      excludedNumbers,
    },
  });
  return true;
}
