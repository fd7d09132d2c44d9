import type { AppDependencies } from '../AppDependencies';
import { clearLocalSession } from './signOut';

/** The phone keeps its data unless the server confirms the deletion. */
export async function deleteAccount(
  dependencies: AppDependencies,
): Promise<void> {
  await dependencies.backend.deleteAccount();
  await clearLocalSession(dependencies);
}
