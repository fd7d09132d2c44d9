import { difference, pickBy, union } from 'es-toolkit';
import { storeAccount } from './storeAccount';
import type { SyncDependencies } from './SyncDependencies';

export function hasUnsentSettings({
  settingsStore,
}: SyncDependencies): boolean {
  return Object.keys(settingsStore.getState().unsentUserSettings).length > 0;
}

/** Sends changed account settings; the caller holds the sync lock. */
export async function pushUserSettings(
  dependencies: SyncDependencies,
): Promise<void> {
  if (!hasUnsentSettings(dependencies)) {
    return;
  }
  const { backend, settingsStore } = dependencies;
  const sentChanges = settingsStore.getState().unsentUserSettings;
  const account = await backend.updateSettings(sentChanges);
  await storeAccount(dependencies, account);

  // Another phone can have filled the account's list. The omitted numbers stay excluded on this one.
  const omittedNumbers = difference(
    Object.keys(pickBy(sentChanges.isExcludedByNumber ?? {}, Boolean)),
    account.user.settings.excludedNumbers,
  );
  const { privateExcludedNumbers, unsentUserSettings } =
    settingsStore.getState();
  if (unsentUserSettings === sentChanges) {
    await settingsStore.saveSettings({
      unsentUserSettings: {},
      privateExcludedNumbers: union(privateExcludedNumbers, omittedNumbers),
    });
  }
}
