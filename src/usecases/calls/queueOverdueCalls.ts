import type { SqlReader } from '../../database/Database';
import { buildSubject } from '../../domain/callRules';
import {
  listPendingCalls,
  saveActivities,
} from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import { queuePendingActivity } from '../activities/submitActivity';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { commitWrites } from '../sync/commitWrites';
import { isNumberExcluded } from './isNumberExcluded';

async function listOverdueCalls(
  database: SqlReader,
  now: Date,
): Promise<LocalActivity[]> {
  return (await listPendingCalls(database)).filter(
    call => call.autoLogAt && new Date(call.autoLogAt) <= now,
  );
}

/** Queues each ignored call whose `autoLogAt` has passed. One that no longer qualifies moves to To review. */
export async function queueOverdueCalls(
  dependencies: AppDependencies,
): Promise<void> {
  const now = dependencies.clock.getNow();
  if (
    !isAppReady(dependencies) ||
    (await listOverdueCalls(dependencies.database, now)).length === 0
  ) {
    return;
  }
  const overdueCalls = await commitWrites(dependencies, async transaction => {
    const calls = await listOverdueCalls(transaction, now);
    for (const call of calls) {
      const contact = await findContact(transaction, call.contactId);
      if (
        contact &&
        getUserSettings(dependencies).autoLogCalls &&
        !isNumberExcluded(dependencies, call.phone)
      ) {
        await queuePendingActivity(transaction, {
          ...call,
          subject: buildSubject('Call with', contact),
        });
      } else {
        await saveActivities(transaction, [{ ...call, autoLogAt: null }]);
      }
    }
    return calls;
  });
  await Promise.all(
    overdueCalls.map(call =>
      dependencies.notifications.cancelNotification(call.id),
    ),
  );
}
