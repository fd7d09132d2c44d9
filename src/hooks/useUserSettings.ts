import type { UserSettings } from '@afterdial/contracts';
import { useStore } from 'zustand';
import { mergeUserSettings } from '../usecases/settings/getUserSettings';
import { useAccount } from './useAccount';
import { useDependencies } from './useDependencies';

export function useUserSettings(): UserSettings {
  return mergeUserSettings(
    useAccount(),
    useStore(useDependencies().settingsStore),
  );
}
