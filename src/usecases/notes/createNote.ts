import type { Contact } from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import { buildActivityFields } from '../../domain/activities/buildActivityFields';
import { buildSubject } from '../../domain/activities/buildSubject';
import { UserError } from '../../domain/UserError';
import { findCurrentContact } from '../../repositories/contactRepository';
import { queueCreate, type WriteTransaction } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export function queueNote(
  transaction: WriteTransaction,
  contact: Contact,
  body: string,
): Promise<void> {
  return queueCreate(
    transaction,
    'activity',
    uuidv4(),
    buildActivityFields(transaction.serverNow, {
      kind: 'note',
      subject: buildSubject('Note about', contact),
      contactId: contact.id,
      body,
    }),
  );
}

export function createNote(
  dependencies: AppDependencies,
  { contactId, body }: { contactId: string | null; body: string },
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const contact = await findCurrentContact(transaction, contactId);
    if (!contact) {
      throw new UserError('Choose who this note is about.');
    }
    await queueNote(transaction, contact, body);
  });
}
