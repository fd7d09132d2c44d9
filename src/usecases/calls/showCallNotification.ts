import { getFullName } from '@afterdial/contracts';
import { AUTO_LOG_DELAY_MINUTES } from '../../domain/activities/callRules';
import { findContact } from '../../repositories/contactRepository';
import type { LocalActivity } from '../../types/LocalActivity';
import type { AppDependencies } from '../AppDependencies';

/** Shows the prompt's notification for one call, and a single summary for a backlog. */
export async function showCallNotification(
  { database, notifications, platform }: AppDependencies,
  newCalls: LocalActivity[],
): Promise<void> {
  const [call] = newCalls;
  if (newCalls.length > 1) {
    await notifications.showNotification({
      id: 'new-calls',
      title: `${newCalls.length} new calls`,
      body: 'Tap to add notes or choose what to log.',
      activityId: null,
    });
  } else if (call) {
    const contact = await findContact(database, call.contactId);
    const autoLogText =
      platform === 'ios'
        ? 'Logs automatically.'
        : `Logs in ${AUTO_LOG_DELAY_MINUTES} minutes.`;
    await notifications.showNotification({
      id: call.id,
      title: contact ? `Call with ${getFullName(contact)}` : 'Log this call?',
      body: call.autoLogAt
        ? `${autoLogText} Tap to add a note.`
        : 'Nothing is logged until you save it.',
      activityId: call.id,
    });
  }
}
