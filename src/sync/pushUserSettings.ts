import { storeAccount } from './storeAccount';
import type { SyncDependencies } from './SyncDependencies';

/** Sends changed account settings; the caller holds the sync lock. */
export async function pushUserSettings(
  dependencies: SyncDependencies,
): Promise<void> {
  const { backend, settingsStore } = dependencies;
  const sentSettings = settingsStore.getState().unsentUserSettings;
  if (Object.keys(sentSettings).length === 0) {
    return;
  }
  await storeAccount(dependencies, await backend.updateSettings(sentSettings));
  if (settingsStore.getState().unsentUserSettings === sentSettings) {
    await settingsStore.saveSettings({ unsentUserSettings: {} });
  }
}
