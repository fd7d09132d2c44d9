import { LOGGED_DELIVERY } from '@afterdial/contracts';
import { differenceInMilliseconds } from 'date-fns';
import { findConnection } from '../connections/connectionQueries.ts';
import { openConnector } from '../connections/openConnector.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { TypedStoredRecord } from '../database/schema.ts';
import { findRecord, updateRecord } from '../records/recordQueries.ts';
import type { ServerContext } from '../ServerContext.ts';
import { LeadNotCreatedError } from './contactReferences.ts';
import { getWriter, type JobContext } from './JobContext.ts';
import { storeConnectionFailure } from './storeConnectionFailure.ts';
import { sendCreate } from './sendCreate.ts';
import { sendUpdate } from './sendUpdate.ts';
import { deferRecord, storeWriteFailure } from './writeFailures.ts';

async function sendWrite(
  job: JobContext,
  record: TypedStoredRecord,
): Promise<void> {
  if (record.crmId === null) {
    return sendCreate(job, record);
  }
  if (!record.deleted) {
    return sendUpdate(job, record, record.crmId);
  }
  await getWriter(job, record).delete(record.crmId, record.fields);
  await job.database.transaction().execute(transaction =>
    updateRecord(transaction, record, () => ({
      ...LOGGED_DELIVERY,
      unsentEdit: null,
    })),
  );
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
    const delayMs = differenceInMilliseconds(record.nextAttemptAt, now);
    return enqueueJob(context.database, 'sendRecord', payload, delayMs);
  }
  if (connection.rateLimitedUntil && connection.rateLimitedUntil > now) {
    return deferRecord(context, record, connection.rateLimitedUntil);
  }

  try {
    const connector = openConnector(context, connection);
    await sendWrite({ ...context, connection, connector }, record);
  } catch (error) {
    if (error instanceof LeadNotCreatedError) {
      return deferRecord(context, record, null);
    }
    const crmError = await storeConnectionFailure(context, connection, error);
    if (crmError) {
      await storeWriteFailure(context, record, crmError);
    }
  }
}
