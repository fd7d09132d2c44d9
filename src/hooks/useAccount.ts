import { CRM_NAMES, type Account } from '@afterdial/contracts';
import { useStore } from 'zustand';
import { useDependencies } from './useDependencies';

/** Null while nobody is signed in, which a screen also sees briefly during sign-out. */
export function useAccount(): Account | null {
  return useStore(useDependencies().authStore, state => state.account);
}

/** Returns the name of the user's CRM, for use in a sentence. */
export function useCrmName(): string {
  const crmType = useStore(
    useDependencies().authStore,
    state => state.account?.connection?.crmType,
  );
  return crmType ? CRM_NAMES[crmType] : 'your CRM';
}
