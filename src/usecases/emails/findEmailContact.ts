import type { Contact } from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import { listContactsByEmail } from '../../repositories/contactRepository';

/**
 * Returns the contact of the first recipient that certainly has one: the only contact with that
 * address, or among several the one with `chosenContactId`.
 */
export async function findEmailContact(
  database: SqlReader,
  recipients: string[],
  chosenContactId: string | null,
): Promise<Contact | null> {
  for (const recipient of recipients) {
    const contacts = await listContactsByEmail(database, recipient);
    const contact = contacts.find(
      ({ id }) => contacts.length === 1 || id === chosenContactId,
    );
    if (contact) {
      return contact;
    }
  }
  return null;
}
