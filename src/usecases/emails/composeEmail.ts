import { PENDING_DELIVERY } from '@afterdial/contracts';
import { buildActivityFields } from '../../domain/activities/buildActivityFields';
import { saveActivities } from '../../repositories/activityRepository';
import type { ComposeResult, EmailMessage } from '../../services/MailComposer';
import { deleteActivity } from '../activities/deleteActivity';
import type { AppDependencies } from '../AppDependencies';
import { markEmailSent } from './markEmailSent';

interface EmailDraft extends EmailMessage {
  activityId: string;
  contactId: string | null;
}

/**
 * Opens `draft` in the user's mail app. It is saved first, because the system may end this app
 * meanwhile. After the result "unknown" it stays pending until the user says whether it was sent.
 */
export async function composeEmail(
  dependencies: AppDependencies,
  draft: EmailDraft,
): Promise<ComposeResult> {
  const { clock, database, mailComposer } = dependencies;
  const { activityId, contactId, ...message } = draft;
  const now = clock.getNow();
  await saveActivities(database, [
    {
      ...buildActivityFields(now, {
        ...message,
        kind: 'email',
        contactId,
        body: message.body || null,
      }),
      ...PENDING_DELIVERY,
      id: activityId,
      crmId: null,
      updatedAt: now.toISOString(),
    },
  ]);

  let result: ComposeResult;
  try {
    result = await mailComposer.composeEmail(message);
  } catch (error) {
    await deleteActivity(dependencies, activityId);
    throw error;
  }
  if (result === 'sent') {
    await markEmailSent(dependencies, activityId);
  } else if (result === 'cancelled') {
    await deleteActivity(dependencies, activityId);
  }
  return result;
}
