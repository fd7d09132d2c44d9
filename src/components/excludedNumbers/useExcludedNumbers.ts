import { union } from 'es-toolkit';
import { useStore } from 'zustand';
import { useDependencies } from '../../hooks/useDependencies';
import { useUserSettings } from '../../hooks/useUserSettings';

/** Returns the excluded numbers of the account and of this phone. */
export function useExcludedNumbers(): string[] {
  const { privateExcludedNumbers } = useStore(useDependencies().settingsStore);
  return union(
    useUserSettings().excludedNumbers,
    privateExcludedNumbers,
  ).sort();
}
