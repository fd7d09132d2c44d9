import { UserError } from '../../domain/UserError';
import {
  findActivity,
  saveActivities,
} from '../../repositories/activityRepository';
import type { AppDependencies } from '../AppDependencies';

/** Marks a pending activity as skipped, so that it is never sent. */
export async function skipActivity(
  { database, notifications }: AppDependencies,
  activityId: string,
): Promise<void> {
  await database.runTransaction(async transaction => {
    const activity = await findActivity(transaction, activityId);
    if (!activity || activity.logState === 'skipped') {
      return;
    }
    if (activity.logState !== 'pending') {
      throw new UserError('This was already sent to your CRM.');
    }
    await saveActivities(transaction, [
      { ...activity, logState: 'skipped', autoLogAt: null },
    ]);
  });
  await notifications.cancelNotification(activityId);
}

/** Returns a skipped activity to To review. */
export function unskipActivity(
  { database }: AppDependencies,
  activityId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const activity = await findActivity(transaction, activityId);
    if (activity?.logState === 'skipped') {
      await saveActivities(transaction, [{ ...activity, logState: 'pending' }]);
    }
  });
}
