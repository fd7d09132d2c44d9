import {
  getExtensionMatchKey,
  getPhoneMatchKey,
  type Contact,
} from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import { listContactsByPhone } from '../../repositories/contactRepository';
import type { LocalActivity } from '../../types/LocalActivity';

type CallNumber = Pick<LocalActivity, 'phone' | 'phoneExtension'>;

/** A hidden number, or one that did not parse, has no candidates. */
export async function listCallCandidates(
  database: SqlReader,
  phone: string | null,
): Promise<Contact[]> {
  return phone?.startsWith('+') ? listContactsByPhone(database, phone) : [];
}

function getLineKey(e164: string, extension?: string | null): string {
  return `${getPhoneMatchKey(e164)};${getExtensionMatchKey(extension ?? '')}`;
}

/**
 * Returns the one contact that a number and its extension can belong to, or null. Where the
 * extensions differ, or only one side has one, it may be anyone behind the same switchboard.
 */
export async function findSingleMatch(
  database: SqlReader,
  { phone, phoneExtension }: CallNumber,
): Promise<Contact | null> {
  const candidates = await listCallCandidates(database, phone);
  if (!phone || (!phoneExtension && candidates.length > 1)) {
    return null;
  }
  const lineKey = getLineKey(phone, phoneExtension);
  const [match, ...otherMatches] = candidates.filter(contact =>
    contact.phones.some(
      ({ e164, extension }) => e164 && getLineKey(e164, extension) === lineKey,
    ),
  );
  return match && otherMatches.length === 0 ? match : null;
}
