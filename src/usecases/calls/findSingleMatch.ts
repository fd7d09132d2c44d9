import {
  getExtensionMatchKey,
  getPhoneMatchKey,
  type Contact,
} from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import type { LocalActivity } from '../../types/LocalActivity';
import { listCallCandidates } from './listCallCandidates';

type CallNumber = Pick<LocalActivity, 'phone' | 'phoneExtension'>;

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
