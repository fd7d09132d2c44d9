import { e164Schema, MAX_EXCLUDED_NUMBER_COUNT } from '@afterdial/contracts';
import { toMerged, without } from 'es-toolkit';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { listCallCandidates } from './listCallCandidates';

function moveNumberToAccount(
  { settingsStore }: AppDependencies,
  phone: string,
): Promise<void> {
  const { privateExcludedNumbers, unsentUserSettings } =
    settingsStore.getState();
  return settingsStore.saveSettings({
    privateExcludedNumbers: without(privateExcludedNumbers, phone),
    unsentUserSettings: toMerged(unsentUserSettings, {
      isExcludedByNumber: { [phone]: true },
    }),
  });
}

/**
 * Moves this phone's excluded numbers to the account's settings once the CRM has them, so that
 * they survive a reinstall. The server learns no other number. Returns whether any was moved.
 */
export async function queueCrmExclusions(
  dependencies: AppDependencies,
): Promise<boolean> {
  const { database, settingsStore } = dependencies;
  let hasMovedNumber = false;
  for (const phone of settingsStore.getState().privateExcludedNumbers) {
    if (
      e164Schema.safeParse(phone).success &&
      (await listCallCandidates(database, phone)).length > 0 &&
      getUserSettings(dependencies).excludedNumbers.length <
        MAX_EXCLUDED_NUMBER_COUNT
    ) {
      await moveNumberToAccount(dependencies, phone);
      hasMovedNumber = true;
    }
  }
  return hasMovedNumber;
}
