import type { UserSettings } from '@afterdial/contracts';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from '../sync/runSyncCycle';

/** Applies `changes` at once, also offline, and sends them with the next sync. */
export async function updateUserSettings(
  dependencies: AppDependencies,
  changes: Partial<UserSettings>,
): Promise<void> {
  const { settingsStore } = dependencies;
  await settingsStore.saveSettings({
    unsentUserSettings: {
      ...settingsStore.getState().unsentUserSettings,
      ...changes,
    },
  });
  // The sync would do this too, but only after its requests.
  updateDeviceIntegrations(dependencies).catch(dependencies.reportError);
  syncWithServer(dependencies).catch(dependencies.reportError);
}
