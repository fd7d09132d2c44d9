import type { CrmChanges } from '../connectors/CrmConnector.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { TypedStoredRecord } from '../database/schema.ts';
import type { JobContext } from './JobContext.ts';
import { linkCreatedRecord } from './sendCreate.ts';

function linkTypedRecord(
  job: JobContext,
  record: TypedStoredRecord,
): Promise<boolean> {
  switch (record.type) {
    case 'activity':
      return linkCreatedRecord(job, record, job.connector.activities);
    case 'contact':
      return linkCreatedRecord(job, record, job.connector.contacts);
    case 'task':
      return linkCreatedRecord(job, record, job.connector.tasks);
    case 'event':
      return linkCreatedRecord(job, record, job.connector.events);
  }
}

/**
 * Run before storing `changes`. A record whose create response was lost would otherwise be stored
 * twice, or its removal be missed. That includes an activity, which a CRM can return as a task.
 */
export async function linkInterruptedCreates(
  job: JobContext,
  { contacts, tasks, events, removals }: CrmChanges,
): Promise<void> {
  if ([contacts, tasks, events, removals].every(list => list.length === 0)) {
    return;
  }
  const records = await job.database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', job.connection.id)
    .where('logState', '<>', 'logged')
    .where('createAttempt', 'is not', null)
    .$castTo<TypedStoredRecord>()
    .execute();

  for (const record of records.filter(
    ({ createAttempt }) => !createAttempt?.wasRejected,
  )) {
    try {
      await linkTypedRecord(job, record);
    } catch (error) {
      // The record's own job reports a rejection. It must not stop the pull.
      if (!(error instanceof CrmError && error.kind === 'rejected')) {
        throw error;
      }
    }
  }
}
