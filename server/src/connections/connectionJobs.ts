import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database } from '../database/schema.ts';

/** Starts a delta pull from the CRM unless one is running or the user must reconnect first. */
export async function requestPull(
  transaction: Database,
  connectionId: string,
): Promise<void> {
  const startedConnection = await transaction
    .updateTable('connections')
    .set({ isPulling: true })
    .where('id', '=', connectionId)
    .where('isPulling', '=', false)
    .where('status', '<>', 'needsReauth')
    .returning('id')
    .executeTakeFirst();
  if (startedConnection) {
    await enqueueJob(transaction, 'pullPage', { connectionId });
  }
}

/** Enqueues the writes whose jobs ended without effect while the connection was unusable. */
export async function resumeWrites(
  transaction: Database,
  connectionId: string,
): Promise<void> {
  const records = await transaction
    .selectFrom('records')
    .select('id')
    .where('connectionId', '=', connectionId)
    .where('logState', '<>', 'logged')
    .where(where =>
      where('logState', '=', 'queued').or('nextAttemptAt', 'is not', null),
    )
    .orderBy('version')
    .execute();
  for (const record of records) {
    await enqueueJob(transaction, 'sendRecord', {
      connectionId,
      recordId: record.id,
    });
  }
}
