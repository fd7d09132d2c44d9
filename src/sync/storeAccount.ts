import type { Account } from '@afterdial/contracts';
import { addMilliseconds, max } from 'date-fns';
import { clearDatabase } from '../database/clearDatabase';
import { hasEntitlementEnded } from '../domain/account/getAccessState';
import { updateAccountState } from '../repositories/accountStateRepository';
import { findLastCallStart } from '../repositories/seenCallRepository';
import type { SyncDependencies } from './SyncDependencies';

/**
 * Stores an account from the server; the caller holds the sync lock. Local data belongs to one user
 * and one CRM connection, and is cleared when either changes. Returns whether it was cleared.
 */
export async function storeAccount(
  { database, clock, authStore, settingsStore }: SyncDependencies,
  account: Account,
): Promise<boolean> {
  const now = clock.getNow();
  const previous = authStore.getState().account;
  const isNewUser = previous?.user.id !== account.user.id;
  const isNewOwner =
    isNewUser || previous.connection?.id !== account.connection?.id;
  const clockOffsetMs = Date.parse(account.serverTime) - now.getTime();

  if (isNewUser) {
    await settingsStore.resetSettings();
  }
  await database.runTransaction(async transaction => {
    // After the clock is set back, earlier calls are dated later than `now`.
    const lastCallStart = (await findLastCallStart(transaction)) ?? 0;
    const captureStart = max([now, addMilliseconds(lastCallStart, 1)]);
    if (isNewOwner) {
      await clearDatabase(transaction);
    }
    // Calls from a time without a subscription are not imported afterwards.
    if (
      isNewOwner ||
      hasEntitlementEnded(previous.entitlement, new Date(account.serverTime))
    ) {
      await updateAccountState(transaction, {
        captureEnabledAt: captureStart.toISOString(),
      });
    }
    await updateAccountState(transaction, { account, clockOffsetMs });
  });
  authStore.setState({ account, clockOffsetMs });
  return isNewOwner;
}
