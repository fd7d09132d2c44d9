import type { SyncPage } from '@afterdial/contracts';
import {
  getAccountState,
  updateAccountState,
} from '../repositories/accountStateRepository';
import { storeAccount } from './storeAccount';
import { storeSyncPage } from './storeSyncPage';
import type { SyncDependencies } from './SyncDependencies';

/** Pulls one page and stores it with its cursor in one transaction; the caller holds the sync lock. */
export async function pullChanges(
  dependencies: SyncDependencies,
): Promise<Pick<SyncPage, 'hasMore' | 'isCrmBusy'>> {
  const { backend, database, clock } = dependencies;
  const page = await backend.getSyncPage(
    (await getAccountState(database)).cursor,
  );
  const wasCleared = await storeAccount(dependencies, page.account);
  if (wasCleared) {
    // The page answered the cursor of another connection.
    return { hasMore: true, isCrmBusy: page.isCrmBusy };
  }

  await database.runTransaction(async transaction => {
    await storeSyncPage(transaction, page);
    const isComplete = !page.hasMore && page.account.connection?.lastSyncAt;
    await updateAccountState(transaction, {
      cursor: page.cursor,
      ...(isComplete && { lastSyncedAt: clock.getNow().toISOString() }),
    });
  });
  return page;
}
