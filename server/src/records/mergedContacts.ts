import { getContactId } from '@afterdial/contracts';
import type { Database, TypedStoredRecord } from '../database/schema.ts';
import {
  findRecord,
  listDependentRecords,
  selectRecords,
  updateRecord,
  type RecordKey,
} from './recordQueries.ts';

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

/** Points what refers to a merged or converted person at its replacement. */
export async function moveDependentRecords(
  transaction: Database,
  contactKey: RecordKey,
): Promise<void> {
  const { connectionId } = contactKey;
  for (const record of await listDependentRecords(transaction, contactKey)) {
    const fields = await followMerges(transaction, connectionId, record.fields);
    const unsentEdit = record.unsentEdit && {
      ...record.unsentEdit,
      changes: await followMerges(
        transaction,
        connectionId,
        record.unsentEdit.changes,
      ),
    };
    await updateRecord(transaction, record, () => ({ fields, unsentEdit }));
  }
}

/** Returns a contact that was merged or converted into the contact `id`. */
export function findMergedContact(
  database: Database,
  { connectionId, id }: RecordKey,
): Promise<TypedStoredRecord | undefined> {
  return selectRecords(database, connectionId)
    .where('mergedIntoId', '=', id)
    .executeTakeFirst();
}
