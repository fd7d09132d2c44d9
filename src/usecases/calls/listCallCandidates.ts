import type { Contact } from '@afterdial/contracts';
import type { SqlReader } from '../../database/Database';
import { listContactsByPhone } from '../../repositories/contactRepository';

/** A hidden number, or one that did not parse, has no candidates. */
export async function listCallCandidates(
  database: SqlReader,
  phone: string | null,
): Promise<Contact[]> {
  return phone?.startsWith('+') ? listContactsByPhone(database, phone) : [];
}
