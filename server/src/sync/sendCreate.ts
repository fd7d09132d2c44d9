import {
  LOGGED_DELIVERY,
  QUEUED_DELIVERY,
  subtractEdit,
  type RecordFields,
} from '@afterdial/contracts';
import { addSeconds } from 'date-fns';
import type { CrmRecordWriter } from '../connectors/CrmConnector.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredRecord } from '../database/schema.ts';
import { enqueueIfQueued } from '../records/enqueueIfQueued.ts';
import {
  findRecordsByCrmId,
  listRecordsByContactId,
  setRecordValues,
  updateRecord,
  type RecordKey,
} from '../records/recordQueries.ts';
import { convertToCrmWrite } from './contactReferences.ts';
import type { JobContext } from './JobContext.ts';
import { deferRecord } from './writeFailures.ts';

/**
 * Stores the outcome of a create, then enqueues what waited for it: a later edit or delete, and the
 * writes that refer to a lead. `crmId` is null for a record that was deleted before it reached the CRM.
 */
async function completeCreate(
  { database }: JobContext,
  key: RecordKey,
  crmId: string | null,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const record = await updateRecord(transaction, key, current => {
      const unsentEdit = subtractEdit(
        current.unsentEdit,
        current.createAttempt?.edit ?? null,
      );
      const hasUnsentWrite =
        crmId !== null && (unsentEdit !== null || current.deleted);
      return {
        ...(hasUnsentWrite ? QUEUED_DELIVERY : LOGGED_DELIVERY),
        crmId,
        unsentEdit,
        createAttempt: null,
      };
    });
    await enqueueIfQueued(transaction, record);
    if (record?.type === 'contact') {
      for (const dependentRecord of await listRecordsByContactId(
        transaction,
        key.connectionId,
        key.id,
      )) {
        await enqueueIfQueued(transaction, dependentRecord);
      }
    }
  });
}

/** Links `record` to the CRM record that its last create request made. Returns whether there is one. */
export async function linkCreatedRecord<Fields extends RecordFields>(
  job: JobContext,
  record: StoredRecord<Fields>,
  writer: CrmRecordWriter<Fields>,
): Promise<boolean> {
  const { id, connectionId, createAttempt } = record;
  if (!createAttempt) {
    return false;
  }
  const candidateIds = await writer.recoverCreate(
    { id, fields: createAttempt.crmFields },
    new Date(createAttempt.firstSentAt),
  );
  const linkedRecords = await findRecordsByCrmId(
    job.database,
    connectionId,
    candidateIds,
  );
  const crmId = candidateIds.find(
    candidateId => !linkedRecords.has(candidateId),
  );
  if (crmId) {
    await completeCreate(job, record, crmId);
  }
  return crmId !== undefined;
}

/** Creates `record` in the CRM exactly once, however many earlier attempts were interrupted. */
export async function sendCreate<Fields extends RecordFields>(
  job: JobContext,
  record: StoredRecord<Fields>,
  writer: CrmRecordWriter<Fields>,
): Promise<void> {
  const now = job.getNow();
  if (await linkCreatedRecord(job, record, writer)) {
    return;
  }
  const inFlightUntil = record.createAttempt?.inFlightUntil;
  if (inFlightUntil && new Date(inFlightUntil) > now) {
    return deferRecord(job, record, new Date(inFlightUntil));
  }
  if (record.deleted) {
    return completeCreate(job, record, null);
  }

  const write = await convertToCrmWrite(job, record.id, record.fields);
  const createAttempt = {
    firstSentAt: record.createAttempt?.firstSentAt ?? now.toISOString(),
    crmFields: write.fields,
    edit: record.unsentEdit,
    inFlightUntil: addSeconds(
      now,
      job.connector.createInFlightSec,
    ).toISOString(),
    wasRejected: false,
  };
  await setRecordValues(job.database, record, { createAttempt });
  try {
    await completeCreate(job, record, await writer.create(write));
  } catch (error) {
    if (error instanceof CrmError && error.kind !== 'unanswered') {
      await setRecordValues(job.database, record, {
        createAttempt: {
          ...createAttempt,
          inFlightUntil: null,
          wasRejected: error.kind === 'rejected',
        },
      });
    }
    throw error;
  }
}
