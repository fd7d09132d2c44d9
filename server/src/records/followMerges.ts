import { getContactId } from '@afterdial/contracts';
import type { Database } from '../database/schema.ts';
import { findRecord } from './recordQueries.ts';

const MAX_MERGE_DEPTH = 10;

/** Replaces a merged contact or converted lead in `fields.contactId` with the person that replaced it. */
export async function followMerges<Fields extends object>(
  transaction: Database,
  connectionId: string,
  fields: Fields,
  remainingDepth = MAX_MERGE_DEPTH,
): Promise<Fields> {
  const id = getContactId(fields);
  const contact = id
    ? await findRecord(transaction, { connectionId, id })
    : undefined;
  if (!contact?.mergedIntoId || remainingDepth === 0) {
    return fields;
  }
  return followMerges(
    transaction,
    connectionId,
    { ...fields, contactId: contact.mergedIntoId },
    remainingDepth - 1,
  );
}
