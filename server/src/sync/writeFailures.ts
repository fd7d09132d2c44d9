import { getNextAttemptAt, QUEUED_DELIVERY } from '@afterdial/contracts';
import { addHours, addSeconds, differenceInMilliseconds } from 'date-fns';
import type { CrmError } from '../connectors/CrmError.ts';
import { enqueueJob } from '../database/enqueueJob.ts';
import type { StoredRecord } from '../database/schema.ts';
import { buildNotice } from '../records/buildNotice.ts';
import { updateRecord, type RecordKey } from '../records/recordQueries.ts';
import type { ServerContext } from '../ServerContext.ts';

const DELETED_CREATE_RETRY_HOURS = 2;

/** Updates a record and, when that gives it a `nextAttemptAt`, adds the job for that time. */
async function updateAndSchedule(
  { database, getNow }: ServerContext,
  key: RecordKey,
  getNewValues: (record: StoredRecord) => Partial<StoredRecord>,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const record = await updateRecord(transaction, key, getNewValues);
    if (record.nextAttemptAt) {
      const delayMs = differenceInMilliseconds(record.nextAttemptAt, getNow());
      await enqueueJob(
        transaction,
        'sendRecord',
        { connectionId: key.connectionId, recordId: key.id },
        delayMs,
      );
    }
  });
}

/** Postpones a write without using an attempt. With a null `nextAttemptAt`, another job must enqueue it. */
export function deferRecord(
  context: ServerContext,
  key: RecordKey,
  nextAttemptAt: Date | null,
): Promise<void> {
  return updateAndSchedule(context, key, () => ({
    logState: 'queued',
    error: null,
    nextAttemptAt,
  }));
}

function getFailureValues(
  record: StoredRecord,
  error: CrmError,
  now: Date,
): Partial<StoredRecord> {
  const attempts = record.attempts + 1;
  const nextAttemptAt =
    error.kind === 'rejected' ? null : getNextAttemptAt(attempts, now);
  if (nextAttemptAt && error.kind === 'stale') {
    return { logState: 'queued', attempts, nextAttemptAt: now };
  }
  if (nextAttemptAt || !record.deleted) {
    return {
      logState: 'failed',
      error: error.message,
      attempts,
      nextAttemptAt,
    };
  }
  if (record.crmId === null) {
    // Its create may have reached the CRM, and the app offers no Retry for a deleted record.
    return {
      attempts,
      nextAttemptAt: addHours(now, DELETED_CREATE_RETRY_HOURS),
    };
  }
  // The record is still in the CRM, so it returns to the app.
  return {
    ...QUEUED_DELIVERY,
    deleted: false,
    notice: buildNotice(record, `couldn’t be deleted. ${error.message}`, now),
    nextAttemptAt: now,
  };
}

/** Stores what `error` means for `sentRecord`, and schedules its next attempt if it gets one. */
export async function storeWriteFailure(
  context: ServerContext,
  sentRecord: StoredRecord,
  error: CrmError,
): Promise<void> {
  const now = context.getNow();
  if (error.kind === 'needsReauth' || error.kind === 'connection') {
    // `resumeWrites` enqueues the record again once the connection works.
    return;
  }
  if (error.kind === 'rateLimited') {
    return deferRecord(
      context,
      sentRecord,
      addSeconds(now, error.retryAfterSec),
    );
  }
  await updateAndSchedule(context, sentRecord, record => {
    // A write that arrived during the request has its own job, and may be the correction.
    const hasNewerWrite =
      record.version !== sentRecord.version && record.logState === 'queued';
    return hasNewerWrite ? {} : getFailureValues(record, error, now);
  });
}
