import { addDays } from 'date-fns';
import { v4 as uuidv4 } from 'uuid';
import { buildSubject } from '../../domain/activities/buildSubject';
import { formatCalendarDate } from '../../domain/formatting/formatCalendarDate';
import { UserError } from '../../domain/UserError';
import { findActivity } from '../../repositories/activityRepository';
import { findContact } from '../../repositories/contactRepository';
import {
  findFollowUpTaskId,
  saveFollowUpTaskId,
} from '../../repositories/followUpRepository';
import { queueCreate, queueUpdate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export type FollowUp = 'none' | 'tomorrow' | 'nextWeek';

const DUE_IN_DAYS = { tomorrow: 1, nextWeek: 7 };

/** Creates the follow-up task of a saved call, or reschedules the one that the call has. */
export async function saveFollowUpTask(
  dependencies: AppDependencies,
  callId: string,
  followUp: FollowUp,
): Promise<void> {
  if (followUp === 'none') {
    return;
  }
  await commitWrites(dependencies, async transaction => {
    const call = await findActivity(transaction, callId);
    const contact = await findContact(transaction, call?.contactId ?? null);
    if (!contact) {
      throw new UserError('Choose who to follow up with.');
    }
    const fields = {
      subject: buildSubject('Follow up with', contact),
      dueDate: formatCalendarDate(
        addDays(dependencies.clock.getNow(), DUE_IN_DAYS[followUp]),
      ),
      status: 'open',
      contactId: contact.id,
    } as const;

    const existingTaskId = await findFollowUpTaskId(transaction, callId);
    if (existingTaskId) {
      await queueUpdate(transaction, 'task', existingTaskId, fields);
      return;
    }
    const taskId = uuidv4();
    await queueCreate(transaction, 'task', taskId, {
      ...fields,
      priority: 'normal',
    });
    await saveFollowUpTaskId(transaction, callId, taskId);
  });
}
