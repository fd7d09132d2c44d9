import type { ActivityFields } from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import { buildSubject } from '../../domain/activities/buildSubject';
import { UserError } from '../../domain/UserError';
import { findCurrentContact } from '../../repositories/contactRepository';

/** Returns the fields that depend on a call's contact. A lead can be converted while the form is open. */
export async function resolveCallContact(
  database: SqlReader,
  contactId: string | null,
): Promise<Pick<ActivityFields, 'contactId' | 'subject'>> {
  const contact = await findCurrentContact(database, contactId);
  if (!contact) {
    throw new UserError('Choose who this call was with.');
  }
  return { contactId: contact.id, subject: buildSubject('Call with', contact) };
}
