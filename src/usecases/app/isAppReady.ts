import { getAccessState } from '../../domain/account/getAccessState';
import type { AppDependencies } from '../AppDependencies';

/** True while a user is signed in, entitled and connected to a CRM. */
export function isAppReady({ authStore, clock }: AppDependencies): boolean {
  return getAccessState(authStore.getState(), clock.getNow()) === 'ready';
}
