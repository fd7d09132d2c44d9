import type { SettingsChanges } from '@afterdial/contracts';
import { toMerged } from 'es-toolkit';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';

/** Applies `changes` at once, also offline, and sends them with the next sync. */
export async function updateUserSettings(
  dependencies: AppDependencies,
  changes: SettingsChanges,
): Promise<void> {
  const { settingsStore } = dependencies;
  await settingsStore.saveSettings({
    unsentUserSettings: toMerged(
      settingsStore.getState().unsentUserSettings,
      changes,
    ),
  });
  // The sync would do this too, but only after its requests.
  updateDeviceIntegrations(dependencies).catch(dependencies.reportError);
  syncWithServer(dependencies).catch(dependencies.reportError);
}
