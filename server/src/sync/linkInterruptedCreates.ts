import type { CrmChanges } from '../connectors/CrmConnector.ts';
import type { TypedStoredRecord } from '../database/schema.ts';
import type { JobContext } from './JobContext.ts';
import { linkCreatedRecord } from './sendCreate.ts';

/** Run before storing `changes`: a record whose create response was lost would be stored twice. */
export async function linkInterruptedCreates(
  job: JobContext,
  changes: CrmChanges,
): Promise<void> {
  const records = await job.database
    .selectFrom('records')
    .selectAll()
    .where('connectionId', '=', job.connection.id)
    .where('logState', '<>', 'logged')
    .where('createAttempt', 'is not', null)
    .$castTo<TypedStoredRecord>()
    .execute();

  for (const record of records) {
    if (record.type === 'contact' && changes.contacts.length > 0) {
      await linkCreatedRecord(job, record, job.connector.contacts);
    } else if (record.type === 'task' && changes.tasks.length > 0) {
      await linkCreatedRecord(job, record, job.connector.tasks);
    } else if (record.type === 'event' && changes.events.length > 0) {
      await linkCreatedRecord(job, record, job.connector.events);
    }
  }
}
