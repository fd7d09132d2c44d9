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
  { connectionId, type, fields, unsentEdit, attempts }: StoredRecord<Fields>,
): Promise<Partial<StoredRecord<Fields>>> {
  // The job reads a contact, task or event, which pulls have skipped since the edit. It overwrites an
  // activity that was not refused at once, because an attempt without a response may have been applied.
  const needsJob = unsentEdit !== null && (type !== 'activity' || attempts > 1);
  return {
    ...(needsJob ? QUEUED_DELIVERY : LOGGED_DELIVERY),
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
