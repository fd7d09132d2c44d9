import { LOGGED_DELIVERY, type RecordFields } from '@afterdial/contracts';
import { differenceInMilliseconds } from 'date-fns';
import { findConnection } from '../connections/connectionQueries.ts';
import { openConnector } from '../connections/openConnector.ts';
import type { CrmRecordWriter } from '../connectors/CrmConnector.ts';
import { CrmRecordDeletedError } from '../connectors/CrmRecordDeletedError.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { StoredRecord, TypedStoredRecord } from '../database/schema.ts';
import { findRecord, updateRecord } from '../records/recordQueries.ts';
import type { ServerContext } from '../ServerContext.ts';
import { LeadNotCreatedError } from './contactReferences.ts';
import { recordConnectionFailure, type JobContext } from './JobContext.ts';
import { sendCreate } from './sendCreate.ts';
import {
  discardEditOfDeletedRecord,
  sendActivityUpdate,
  sendSyncedRecordUpdate,
} from './sendUpdate.ts';
import { deferRecord, recordWriteFailure } from './writeFailures.ts';

async function sendWrite<Fields extends RecordFields>(
  job: JobContext,
  record: StoredRecord<Fields>,
  writer: CrmRecordWriter<Fields>,
  sendUpdate: (crmId: string) => Promise<void>,
): Promise<void> {
  if (record.crmId === null) {
    return sendCreate(job, record, writer);
  }
  if (!record.deleted) {
    return sendUpdate(record.crmId).catch(error => {
      if (!(error instanceof CrmRecordDeletedError)) {
        throw error;
      }
      return discardEditOfDeletedRecord(job, record);
    });
  }
  await writer.delete(record.crmId, record.fields);
  await job.database.transaction().execute(transaction =>
    updateRecord(transaction, record, () => ({
      ...LOGGED_DELIVERY,
      unsentEdit: null,
    })),
  );
}

function sendTypedRecord(
  job: JobContext,
  record: TypedStoredRecord,
): Promise<void> {
  const { activities, contacts, tasks, events } = job.connector;
  switch (record.type) {
    case 'activity':
      return sendWrite(job, record, activities, crmId =>
        sendActivityUpdate(job, record, crmId),
      );
    case 'contact':
      return sendWrite(job, record, contacts, crmId =>
        sendSyncedRecordUpdate(job, record, crmId, contacts),
      );
    case 'task':
      return sendWrite(job, record, tasks, crmId =>
        sendSyncedRecordUpdate(job, record, crmId, tasks),
      );
    case 'event':
      return sendWrite(job, record, events, crmId =>
        sendSyncedRecordUpdate(job, record, crmId, events),
      );
  }
}

/** The write job. It sends the record as it is now, so a repeated or outdated job is harmless. */
export async function sendRecord(
  context: ServerContext,
  payload: JobPayloads['sendRecord'],
): Promise<void> {
  const { connectionId, recordId } = payload;
  const [connection, record] = await Promise.all([
    findConnection(context.database, connectionId),
    findRecord(context.database, { connectionId, id: recordId }),
  ]);
  if (
    connection?.status !== 'connected' ||
    !record ||
    (record.logState !== 'queued' && !record.nextAttemptAt)
  ) {
    return;
  }

  const now = context.getNow();
  if (record.nextAttemptAt && record.nextAttemptAt > now) {
    // Jobs run on PostgreSQL's clock, which can be ahead of this process's.
    return enqueueJob(
      context.database,
      'sendRecord',
      payload,
      differenceInMilliseconds(record.nextAttemptAt, now),
    );
  }
  if (connection.rateLimitedUntil && connection.rateLimitedUntil > now) {
    return deferRecord(context, record, connection.rateLimitedUntil);
  }

  try {
    const connector = openConnector(context, connection);
    await sendTypedRecord({ ...context, connection, connector }, record);
  } catch (error) {
    if (error instanceof LeadNotCreatedError) {
      return deferRecord(context, record, null);
    }
    await recordWriteFailure(
      context,
      record,
      await recordConnectionFailure(context, connection, error),
    );
  }
}
