import type { CrmChanges } from '../connectors/CrmConnector.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredRecord } from '../database/schema.ts';
import { listInterruptedCreates } from '../records/recordQueries.ts';
import type { JobContext } from './JobContext.ts';
import { linkCreatedRecord } from './sendCreate.ts';

/** True for a failure that would stop every pull. The record's own job reports it. */
function isPersistentFailure(error: unknown, record: StoredRecord): boolean {
  const kind = error instanceof CrmError ? error.kind : 'transient';
  const hasFailedRetry = record.attempts > 1;
  return (
    kind === 'rejected' ||
    (hasFailedRetry && (kind === 'transient' || kind === 'unanswered'))
  );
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
  const records = await listInterruptedCreates(job.database, job.connection.id);
  for (const record of records) {
    try {
      await linkCreatedRecord(job, record);
    } catch (error) {
      if (!isPersistentFailure(error, record)) {
        throw error;
      }
    }
  }
}
