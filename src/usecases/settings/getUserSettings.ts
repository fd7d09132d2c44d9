import {
  applySettingsChanges,
  DEFAULT_USER_SETTINGS,
  type Account,
  type UserSettings,
} from '@afterdial/contracts';
import type { LocalSettings } from '../../store/loadSettingsStore';
import type { AppDependencies } from '../AppDependencies';

export function mergeUserSettings(
  account: Account | null,
  { unsentUserSettings }: LocalSettings,
): UserSettings {
  return applySettingsChanges(
    account?.user.settings ?? DEFAULT_USER_SETTINGS,
    unsentUserSettings,
  );
}

/** Returns the account's settings with the unsent changes applied. */
export function getUserSettings({
  authStore,
  settingsStore,
}: AppDependencies): UserSettings {
  return mergeUserSettings(
    authStore.getState().account,
    settingsStore.getState(),
  );
}
