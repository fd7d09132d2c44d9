import { getPhoneMatchKey, type Contact } from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import { listContactsByPhone } from '../../repositories/contactRepository';
import type { LocalActivity } from '../../types/LocalActivity';

type CallNumber = Pick<LocalActivity, 'phone' | 'phoneExtension'>;

export async function listCallCandidates(
  database: SqlReader,
  phone: string | null,
): Promise<Contact[]> {
  return phone ? listContactsByPhone(database, phone) : [];
}

/** Returns the one contact that a number and its extension can belong to, or null. */
export async function findSingleMatch(
  database: SqlReader,
  { phone, phoneExtension }: CallNumber,
): Promise<Contact | null> {
  const candidates = await listCallCandidates(database, phone);
  const filterByExtension = (extension: string | null): Contact[] =>
    candidates.filter(contact =>
      contact.phones.some(
        ({ e164, extension: storedExtension }) =>
          storedExtension === extension &&
          e164 &&
          phone &&
          getPhoneMatchKey(e164) === getPhoneMatchKey(phone),
      ),
    );

  // An extension that no contact has belongs to someone else behind the same switchboard.
  const [match, ...otherMatches] = phoneExtension
    ? filterByExtension(phoneExtension)
    : candidates;
  return match && otherMatches.length === 0 ? match : null;
}
