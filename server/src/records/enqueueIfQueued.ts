import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database, StoredRecord } from '../database/schema.ts';

/** Adds the job that sends `record` to the CRM, when it has something to send. */
export async function enqueueIfQueued(
  transaction: Database,
  record: StoredRecord | undefined,
): Promise<void> {
  if (record?.logState === 'queued') {
    await enqueueJob(transaction, 'sendRecord', {
      connectionId: record.connectionId,
      recordId: record.id,
    });
  }
}
