import { clearDatabase } from '../../database/clearDatabase';
import { updateAccountState } from '../../repositories/accountStateRepository';
import { countPhoneOnlyItems } from '../../repositories/unsentItemRepository';
import { makeScheduledWritesDue } from '../../repositories/writeQueueRepository';
import { pushQueuedWrites } from '../../sync/pushQueuedWrites';
import {
  hasUnsentSettings,
  pushUserSettings,
} from '../../sync/pushUserSettings';
import { updateDeviceIntegrations } from '../app/updateDeviceIntegrations';
import type { AppDependencies } from '../AppDependencies';

/**
 * Tries to send the queue and the settings, and returns how many items a sign-out would still
 * discard. Changed settings count as one item.
 */
export async function prepareSignOut(
  dependencies: AppDependencies,
): Promise<number> {
  const { authStore, clock, database, network } = dependencies;
  const connection = authStore.getState().account?.connection;
  if (connection && (await network.isOnline())) {
    await makeScheduledWritesDue(database, clock.getNow());
    // A write that fails stays in the queue, and the count tells the user.
    await Promise.allSettled([
      dependencies.runWithSyncLock(() =>
        pushQueuedWrites(dependencies, connection.id),
      ),
      dependencies.runWithSyncLock(() => pushUserSettings(dependencies)),
    ]);
  }
  const itemCount = await countPhoneOnlyItems(database);
  return hasUnsentSettings(dependencies) ? itemCount + 1 : itemCount;
}

/** Ends the session on this phone and removes everything that it stored. */
export function clearLocalSession(
  dependencies: AppDependencies,
): Promise<void> {
  const { authStore, database, settingsStore, tokenStorage } = dependencies;
  return dependencies.runWithSyncLock(async () => {
    // If the process dies before the end, the next sign-in must not import the calls made meanwhile.
    await updateAccountState(database, { account: null });
    await tokenStorage.clearToken();
    authStore.setState({ token: null, account: null });
    await settingsStore.resetSettings();
    // Before the database is cleared, because it records which copies the app has made.
    await updateDeviceIntegrations(dependencies);
    await database.runTransaction(clearDatabase);
  });
}

export async function signOut(dependencies: AppDependencies): Promise<void> {
  // Signing out must work offline. The server's session then expires unused.
  await Promise.allSettled([dependencies.backend.deleteSession()]);
  await clearLocalSession(dependencies);
}
