import type { ActivityFields } from '@afterdial/contracts';
import { omit } from 'es-toolkit';
import type { SqlReader } from '../../database/Database';
import { buildSubject } from '../../domain/callRules';
import { UserError } from '../../domain/UserError';
import { findActivity } from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import {
  queueCreate,
  queueUpdate,
  type WriteTransaction,
} from '../../sync/queueWrites';
import type { LocalActivity } from '../../types/LocalActivity';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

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

export async function buildCallSubject(
  database: SqlReader,
  contactId: string | null,
): Promise<string> {
  const contact = await findContact(database, contactId);
  if (!contact) {
    throw new UserError('Choose who this call was with.');
  }
  return buildSubject('Call with', contact);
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
    const newValues = { ...changes };
    const isPending =
      activity.logState === 'pending' || activity.logState === 'skipped';
    const { contactId } = { ...activity, ...changes };
    if (
      activity.kind === 'call' &&
      (isPending || contactId !== activity.contactId)
    ) {
      newValues.subject = await buildCallSubject(transaction, contactId);
    }

    if (isPending) {
      await queuePendingActivity(transaction, { ...activity, ...newValues });
    } else {
      await queueUpdate(transaction, 'activity', activityId, newValues);
    }
  });
  await dependencies.notifications.cancelNotification(activityId);
}
