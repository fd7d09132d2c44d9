import { QUEUED_DELIVERY } from '@afterdial/contracts';
import type { Database } from '../database/schema.ts';
import { updateAndEnqueue } from './recordJobs.ts';
import { lockRecords, selectRecords } from './recordQueries.ts';

/** Restarts the retry schedule of one failed record, or of all when `recordId` is undefined. */
export async function retryFailedRecords(
  transaction: Database,
  connectionId: string,
  recordId: string | undefined,
): Promise<void> {
  await lockRecords(transaction, connectionId);
  let query = selectRecords(transaction, connectionId)
    .where('logState', '=', 'failed')
    .orderBy('version');
  if (recordId) {
    query = query.where('id', '=', recordId);
  }
  for (const record of await query.execute()) {
    await updateAndEnqueue(transaction, record, QUEUED_DELIVERY);
  }
}
