import type { UserSettings } from '@afterdial/contracts';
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
  syncWithServer(dependencies).catch(dependencies.reportError);
}
