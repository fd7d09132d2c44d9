import { subDays } from 'date-fns';
import { getAccountState } from '../../repositories/accountStateRepository';
import {
  listPendingCalls,
  saveActivities,
} from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import type { AppDependencies } from '../AppDependencies';
import { findSingleMatch } from './findSingleMatch';
import { listCallCandidates } from './listCallCandidates';

const UNKNOWN_CALL_LIFETIME_DAYS = 7;

/**
 * Matches the pending calls that have no contact, or whose contact was deleted, against the current
 * contacts. They still wait for a tap. A call that matches nobody for seven days is skipped.
 */
export function rematchPendingCalls({
  database,
}: AppDependencies): Promise<void> {
  return database.runTransaction(async transaction => {
    const { account, lastSyncedAt } = await getAccountState(transaction);
    if (!account || !lastSyncedAt) {
      return;
    }
    // The time of the last response, so that no call expires offline or on a clock that is ahead.
    const expiredBefore = subDays(
      account.serverTime,
      UNKNOWN_CALL_LIFETIME_DAYS,
    ).toISOString();
    for (const call of await listPendingCalls(transaction)) {
      if (await findContact(transaction, call.contactId)) {
        continue;
      }
      const contactId = (await findSingleMatch(transaction, call))?.id ?? null;
      if (contactId !== call.contactId) {
        await saveActivities(transaction, [
          { ...call, contactId, autoLogAt: null },
        ]);
      } else if (
        call.promptedAt &&
        call.promptedAt <= expiredBefore &&
        (await listCallCandidates(transaction, call.phone)).length === 0
      ) {
        await saveActivities(transaction, [{ ...call, logState: 'skipped' }]);
      }
    }
  });
}
