import { isEmailDraft } from '../../domain/activities/isEmailDraft';
import {
  findActivity,
  saveActivities,
} from '../../repositories/activityRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import { queuePendingActivity } from '../activities/submitActivity';
import type { AppDependencies } from '../AppDependencies';
import { getUserSettings } from '../settings/getUserSettings';
import { commitWrites } from '../sync/commitWrites';

/** Queues a draft that was sent. With `autoLogEmails` off, it waits under To review instead. */
export function markEmailSent(
  dependencies: AppDependencies,
  activityId: string,
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const draft = await findActivity(transaction, activityId);
    if (!draft || !isEmailDraft(draft)) {
      return;
    }
    const email: LocalActivity = { ...draft, direction: 'out' };
    if (getUserSettings(dependencies).autoLogEmails) {
      await queuePendingActivity(transaction, email);
    } else {
      await saveActivities(transaction, [email]);
    }
  });
}
