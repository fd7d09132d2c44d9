import { QUEUED_DELIVERY } from '@afterdial/contracts';
import type { Database } from '../database/schema.ts';
import { updateAndEnqueue } from './recordJobs.ts';
import { lockRecords } from './recordQueries.ts';

/** Restarts the retry schedule of one failed record, or of all when `recordId` is undefined. */
export async function retryFailedRecords(
  transaction: Database,
  connectionId: string,
  recordId: string | undefined,
): Promise<void> {
  await lockRecords(transaction, connectionId);
  const failedRecords = transaction
    .selectFrom('records')
    .select(['connectionId', 'id'])
    .where('connectionId', '=', connectionId)
    .where('logState', '=', 'failed')
    .orderBy('version');
  const keys = await (
    recordId ? failedRecords.where('id', '=', recordId) : failedRecords
  ).execute();
  for (const key of keys) {
    await updateAndEnqueue(transaction, key, QUEUED_DELIVERY);
  }
}
