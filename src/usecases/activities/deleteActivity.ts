import { UserError } from '../../domain/UserError';
import { findActivity } from '../../repositories/activityRepository';
import { deleteRecords } from '../../repositories/recordRepository';
import { queueDelete } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export function deleteActivity(
  dependencies: AppDependencies,
  activityId: string,
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const activity = await findActivity(transaction, activityId);
    if (activity?.crmId) {
      throw new UserError('This is already logged, so it can only be edited.');
    }
    if (activity?.logState === 'queued' || activity?.logState === 'failed') {
      await queueDelete(transaction, 'activity', activityId);
    } else {
      await deleteRecords(transaction, 'activity', [activityId]);
    }
  });
}
