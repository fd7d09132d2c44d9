import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database } from '../database/schema.ts';

/** Deletes the user's connection with all its records, and revokes its credentials. */
export async function deleteConnection(
  transaction: Database,
  userId: string,
): Promise<void> {
  const connection = await transaction
    .deleteFrom('connections')
    .where('userId', '=', userId)
    .returning(['id as connectionId', 'crmType', 'encryptedCredentials'])
    .executeTakeFirst();
  if (connection) {
    await enqueueJob(transaction, 'revokeCredentials', connection);
  }
}
