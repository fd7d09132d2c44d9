import { getFullName, type Contact } from '@afterdial/contracts';
import { buildSubject } from '../../domain/activities/buildSubject';
import { UserError } from '../../domain/UserError';
import { findActivity } from '../../repositories/activityRepository';
import {
  findContact,
  listLinkedRecords,
  replaceContactReferences,
} from '../../repositories/contactRepository';
import {
  queueDelete,
  queueUpdate,
  type WriteTransaction,
} from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { queueNote } from '../notes/createNote';
import { commitWrites } from '../sync/commitWrites';

/** Renames a subject that the app has built, such as "Call with Amara Lindqvist". */
async function renameActivity(
  transaction: WriteTransaction,
  activityId: string,
  lead: Contact,
  replacement: Contact,
): Promise<void> {
  const activity = await findActivity(transaction, activityId);
  const nameSuffix = ` ${getFullName(lead)}`;
  if (activity?.kind !== 'email' && activity?.subject.endsWith(nameSuffix)) {
    const prefix = activity.subject.slice(0, -nameSuffix.length);
    await queueUpdate(transaction, 'activity', activityId, {
      subject: buildSubject(prefix, replacement),
    });
  }
}

async function moveRecords(
  transaction: WriteTransaction,
  lead: Contact,
  replacement: Contact,
): Promise<void> {
  for (const { type, id } of await listLinkedRecords(transaction, lead.id)) {
    await queueUpdate(transaction, type, id, { contactId: replacement.id });
    if (type === 'activity') {
      await renameActivity(transaction, id, lead, replacement);
    }
  }
  await replaceContactReferences(transaction, lead.id, replacement.id);
  if (lead.notes) {
    await queueNote(transaction, replacement, lead.notes);
  }
}

/** Deletes a lead that the CRM has refused. Its activities, tasks, events and notes move to `replacementId`. */
export function discardLead(
  dependencies: AppDependencies,
  leadId: string,
  replacementId: string | null,
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const lead = await findContact(transaction, leadId);
    if (!lead) {
      return;
    }
    if (lead.crmId !== null) {
      throw new UserError('This lead has reached your CRM, so it was kept.');
    }
    const replacement = await findContact(transaction, replacementId);
    if (replacement && replacement.id !== leadId) {
      await moveRecords(transaction, lead, replacement);
    } else if (
      replacementId !== null ||
      (await listLinkedRecords(transaction, leadId)).length > 0
    ) {
      throw new UserError('Choose another contact for this lead’s activity.');
    }
    await queueDelete(transaction, 'contact', leadId);
  });
}
