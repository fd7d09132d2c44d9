import type { UserSettings } from '@afterdial/contracts';
import { xor } from 'es-toolkit';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';
import { getUserSettings } from './getUserSettings';

/** Applies the given settings at once, also offline, and sends them with the next sync. */
export async function updateUserSettings(
  dependencies: AppDependencies,
  { excludedNumbers, ...values }: Partial<UserSettings>,
): Promise<void> {
  const { settingsStore } = dependencies;
  const changes = { ...settingsStore.getState().unsentUserSettings, ...values };
  if (excludedNumbers) {
    const previousNumbers = getUserSettings(dependencies).excludedNumbers;
    changes.isExcludedByNumber = { ...changes.isExcludedByNumber };
    for (const number of xor(previousNumbers, excludedNumbers)) {
      changes.isExcludedByNumber[number] = excludedNumbers.includes(number);
    }
  }
  await settingsStore.saveSettings({ unsentUserSettings: changes });
  // The sync would do this too, but only after its requests.
  updateDeviceIntegrations(dependencies).catch(dependencies.reportError);
  syncWithServer(dependencies).catch(dependencies.reportError);
}
