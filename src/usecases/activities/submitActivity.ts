import type { ActivityFields } from '@afterdial/contracts';
import { omit } from 'es-toolkit';
import { UserError } from '../../domain/UserError';
import { findActivity } from '../../repositories/activityRepository';
import {
  queueCreate,
  queueUpdate,
  type WriteTransaction,
} from '../../sync/queueWrites';
import type { LocalActivity } from '../../types/LocalActivity';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';
import { resolveCallContact } from './resolveCallContact';

export function queuePendingActivity(
  transaction: WriteTransaction,
  activity: LocalActivity,
): Promise<void> {
  return queueCreate(
    transaction,
    'activity',
    activity.id,
    omit(activity, ['autoLogAt', 'promptedAt', 'phoneExtension']),
  );
}

/** Saves `changes` and queues the activity. If it was queued before, its CRM record is updated. */
export async function submitActivity(
  dependencies: AppDependencies,
  activityId: string,
  changes: Partial<ActivityFields>,
): Promise<void> {
  await commitWrites(dependencies, async transaction => {
    const activity = await findActivity(transaction, activityId);
    if (!activity) {
      throw new UserError('This activity was deleted.');
    }
    const isPending =
      activity.logState === 'pending' || activity.logState === 'skipped';
    const { contactId } = { ...activity, ...changes };
    const needsSubject =
      activity.kind === 'call' &&
      (isPending || contactId !== activity.contactId);
    const newValues = needsSubject
      ? { ...changes, ...(await resolveCallContact(transaction, contactId)) }
      : changes;

    if (isPending) {
      await queuePendingActivity(transaction, { ...activity, ...newValues });
    } else {
      await queueUpdate(transaction, 'activity', activityId, newValues);
    }
  });
  await dependencies.notifications.cancelNotification(activityId);
}
