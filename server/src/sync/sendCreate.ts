import type { RecordFields } from '@afterdial/contracts';
import { addSeconds } from 'date-fns';
import { CrmError } from '../connectors/CrmError.ts';
import { UnfinishedCreateError } from '../connectors/UnfinishedCreateError.ts';
import { enqueueJob } from '../database/enqueueJob.ts';
import type {
  CreateAttempt,
  Database,
  StoredRecord,
} from '../database/schema.ts';
import {
  findRecordsByCrmId,
  setRecordValues,
} from '../records/recordQueries.ts';
import { completeCreate } from './completeCreate.ts';
import { convertToCrmWrite, deriveAppId } from './contactReferences.ts';
import { getWriter, type JobContext } from './JobContext.ts';
import { deferRecord } from './writeFailures.ts';

/** Links `record` to the CRM record that its last create request made. Returns whether there is one. */
export async function linkCreatedRecord(
  job: JobContext,
  record: StoredRecord,
): Promise<boolean> {
  const { id, connectionId, createAttempt } = record;
  if (!createAttempt) {
    return false;
  }
  const candidateIds = await getWriter(job, record).recoverCreate(
    { id, fields: createAttempt.crmFields, deleted: record.deleted },
    new Date(createAttempt.firstSentAt),
  );
  const linkedRecords = await findRecordsByCrmId(
    job.database,
    connectionId,
    candidateIds,
  );
  // A candidate can also be the result of another create with the same values.
  const crmId = candidateIds.find(candidateId => {
    const linkedRecord = linkedRecords.get(candidateId);
    const isPulledCopy =
      linkedRecord?.id === deriveAppId(connectionId, candidateId) &&
      !linkedRecord.deleted;
    return !linkedRecord || isPulledCopy;
  });
  if (crmId) {
    await completeCreate(job.database, record, crmId);
  }
  return crmId !== undefined;
}

/** Commits `createAttempt`. Returns false when `record` was deleted or sent after it was read. */
async function claimCreate(
  database: Database,
  record: StoredRecord,
  createAttempt: CreateAttempt<RecordFields>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('records')
    .set({ createAttempt })
    .where('connectionId', '=', record.connectionId)
    .where('id', '=', record.id)
    .where('deleted', '=', false)
    .where('crmId', 'is', null)
    .where('createAttempt', 'is not distinct from', record.createAttempt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Creates `record` in the CRM exactly once, however many earlier attempts were interrupted. */
export async function sendCreate(
  job: JobContext,
  record: StoredRecord,
): Promise<void> {
  const { database, connector, getNow } = job;
  const lookupStartedAt = getNow();
  if (await linkCreatedRecord(job, record)) {
    return;
  }
  const inFlightUntil = record.createAttempt?.inFlightUntil;
  if (inFlightUntil && new Date(inFlightUntil) > lookupStartedAt) {
    return deferRecord(job, record, new Date(inFlightUntil));
  }
  if (record.deleted) {
    return completeCreate(database, record, null);
  }

  const write = await convertToCrmWrite(job, record.id, record.fields);
  const createAttempt = {
    firstSentAt: record.createAttempt?.firstSentAt ?? getNow().toISOString(),
    crmFields: write.fields,
    edit: record.unsentEdit,
    inFlightUntil: addSeconds(
      getNow(),
      connector.createInFlightSec,
    ).toISOString(),
  };
  if (!(await claimCreate(database, record, createAttempt))) {
    // The competing claim can come from a killed process, which has no other job for this record.
    return enqueueJob(database, 'sendRecord', {
      connectionId: record.connectionId,
      recordId: record.id,
    });
  }
  try {
    await completeCreate(
      database,
      record,
      await getWriter(job, record).create(write),
    );
  } catch (error) {
    if (error instanceof CrmError && error.kind !== 'unanswered') {
      const hasCreatedNothing =
        error.kind === 'rejected' && !(error instanceof UnfinishedCreateError);
      await setRecordValues(database, record, {
        // An earlier attempt can have left an unfinished row, so that attempt is restored.
        createAttempt: hasCreatedNothing
          ? record.createAttempt
          : { ...createAttempt, inFlightUntil: null },
      });
    }
    throw error;
  }
}
