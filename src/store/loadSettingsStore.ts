import { settingsChangesSchema } from '@afterdial/contracts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { SettingsStorage } from '../services/SettingsStorage';

const STORAGE_KEY = 'settings';

/** The settings that belong to this phone. The account holds those that follow the user. */
const localSettingsSchema = z.object({
  hasFinishedSetup: z.boolean().default(false),
  copyContactsToPhone: z.boolean().default(false),
  copyEventsToCalendar: z.boolean().default(false),
  /** Excluded numbers that are not in the CRM. They are personal and never leave the phone. */
  privateExcludedNumbers: z.array(z.string()).default([]),
  /** Prefills the form for reconnecting. The password is never stored on the phone. */
  onPremisesAccount: z
    .object({ domain: z.string(), username: z.string(), clientId: z.string() })
    .nullable()
    .default(null),
  /** Changes to the account's settings that the server has not confirmed. */
  unsentUserSettings: settingsChangesSchema.default({}),
});
export type LocalSettings = z.infer<typeof localSettingsSchema>;

export interface SettingsStore extends Omit<
  StoreApi<LocalSettings>,
  'setState'
> {
  saveSettings(changes: Partial<LocalSettings>): Promise<void>;
  resetSettings(): Promise<void>;
}

export async function loadSettingsStore(
  storage: SettingsStorage,
): Promise<SettingsStore> {
  const storedSettings = localSettingsSchema.parse(
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'),
  );
  const store = createStore(() => storedSettings);

  function saveSettings(changes: Partial<LocalSettings>): Promise<void> {
    store.setState(changes);
    return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  return {
    ...store,
    saveSettings,
    resetSettings: () => saveSettings(localSettingsSchema.parse({})),
  };
}
