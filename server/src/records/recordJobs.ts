import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { updateRecord, type RecordKey } from './recordQueries.ts';

/** Adds the job that sends `record` to the CRM, when it has something to send. */
export async function enqueueIfQueued(
  transaction: Database,
  { connectionId, id, logState }: StoredRecord,
): Promise<void> {
  if (logState === 'queued') {
    await enqueueJob(transaction, 'sendRecord', { connectionId, recordId: id });
  }
}

/** The caller has held the connection's lock since it read what `values` depends on. */
export async function updateAndEnqueue(
  transaction: Database,
  key: RecordKey,
  values: Partial<StoredRecord>,
): Promise<void> {
  await enqueueIfQueued(
    transaction,
    await updateRecord(transaction, key, () => values),
  );
}
