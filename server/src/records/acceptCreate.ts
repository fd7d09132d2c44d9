import {
  QUEUED_DELIVERY,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { mapValues } from 'es-toolkit';
import type { Database, StoredRecord } from '../database/schema.ts';
import { enqueueIfQueued } from './enqueueIfQueued.ts';
import {
  allocateVersions,
  INITIAL_RECORD_STATE,
  type RecordKey,
} from './recordQueries.ts';

interface NewRecord extends RecordKey {
  type: RecordType;
  fields: RecordFields;
  updatedAt: string;
}

/** Stores and returns a record from the app. A repeated request only makes the app pull the stored one. */
export async function acceptCreate(
  transaction: Database,
  { updatedAt, ...newRecord }: NewRecord,
): Promise<StoredRecord> {
  const version = await allocateVersions(
    transaction,
    newRecord.connectionId,
    1,
  );
  const record = await transaction
    .insertInto('records')
    .values({
      ...INITIAL_RECORD_STATE,
      ...QUEUED_DELIVERY,
      ...newRecord,
      version,
      updatedAt: new Date(updatedAt),
      acceptedEdit: {
        changes: newRecord.fields,
        previous: {},
        editedAt: mapValues(newRecord.fields, () => updatedAt),
      },
    })
    .onConflict(conflict =>
      conflict.columns(['connectionId', 'id']).doUpdateSet({ version }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueIfQueued(transaction, record);
  return record;
}
