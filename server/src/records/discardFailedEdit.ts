import {
  hasDiscardableEdit,
  LOGGED_DELIVERY,
  QUEUED_DELIVERY,
} from '@afterdial/contracts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';
import { followMerges } from './mergedContacts.ts';
import { updateAndEnqueue } from './recordJobs.ts';
import { findRecord, lockRecords, type RecordKey } from './recordQueries.ts';

async function getValuesWithoutEdit<Fields extends object>(
  transaction: Database,
  { connectionId, type, fields, unsentEdit }: StoredRecord<Fields>,
): Promise<Partial<StoredRecord<Fields>>> {
  return {
    // Pulls have skipped a contact, task or event since the edit, so its job reads it from the CRM.
    ...(type === 'activity' ? LOGGED_DELIVERY : QUEUED_DELIVERY),
    fields: await followMerges(transaction, connectionId, {
      ...fields,
      ...unsentEdit?.previous,
    }),
    unsentEdit: null,
  };
}

/** The record gets a new version in any case, because the failed edit can also be on the phone. */
export async function discardFailedEdit(
  transaction: Database,
  key: RecordKey,
): Promise<void> {
  await lockRecords(transaction, key.connectionId);
  const record: StoredRecord | undefined = await findRecord(transaction, key);
  if (!record) {
    throw new HttpError(
      404,
      'notFound',
      `recordId: no record has the id "${key.id}".`,
      'recordId',
    );
  }
  await updateAndEnqueue(
    transaction,
    key,
    hasDiscardableEdit(record)
      ? await getValuesWithoutEdit(transaction, record)
      : {},
  );
}
