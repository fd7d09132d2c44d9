import { addMinutes } from 'date-fns';
import type { SqlReader } from '../../database/Database';
import { buildSubject } from '../../domain/activities/buildSubject';
import { AUTO_LOG_DELAY_MINUTES } from '../../domain/activities/callRules';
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

async function listDueCalls(
  database: SqlReader,
  dueBy: Date,
): Promise<LocalActivity[]> {
  return (await listPendingCalls(database)).filter(
    call => call.autoLogAt && new Date(call.autoLogAt) <= dueBy,
  );
}

/** Queues and returns the calls whose `autoLogAt` is up to `dueBy`. One that no longer qualifies moves to To review. */
async function queueDueCalls(
  dependencies: AppDependencies,
  dueBy: Date,
): Promise<LocalActivity[]> {
  if (
    !isAppReady(dependencies) ||
    (await listDueCalls(dependencies.database, dueBy)).length === 0
  ) {
    return [];
  }
  return commitWrites(dependencies, async transaction => {
    const calls = await listDueCalls(transaction, dueBy);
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
}

/** Queues each ignored call whose `autoLogAt` has passed. */
export async function queueOverdueCalls(
  dependencies: AppDependencies,
): Promise<void> {
  const overdueCalls = await queueDueCalls(
    dependencies,
    dependencies.clock.getNow(),
  );
  await Promise.all(
    overdueCalls.map(call =>
      dependencies.notifications.cancelNotification(call.id),
    ),
  );
}

/** Queues each call that is counting down. Its notification stays, so that the user can still add a note. */
export async function queueUnansweredPrompts(
  dependencies: AppDependencies,
): Promise<void> {
  await queueDueCalls(
    dependencies,
    addMinutes(dependencies.clock.getNow(), AUTO_LOG_DELAY_MINUTES),
  );
}
