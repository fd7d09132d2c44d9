import { sql } from 'kysely';
import type { Database, StoredConnection } from './schema.ts';

export interface JobPayloads {
  sendRecord: { connectionId: string; recordId: string };
  pullPage: { connectionId: string };
  compareIds: { connectionId: string };
  /** Carries the credentials because it runs after the connection has been deleted. */
  revokeCredentials: { connectionId: string } & Pick<
    StoredConnection,
    'crmType' | 'encryptedCredentials'
  >;
  refreshSubscription: { subscriptionId: string; revision: number };
}

// A lower number runs first, so a first sync never holds up a call.
const JOB_PRIORITIES: Record<keyof JobPayloads, number> = {
  sendRecord: 0,
  revokeCredentials: 0,
  pullPage: 1,
  compareIds: 1,
  refreshSubscription: 1,
};

/** All subscriptions share one queue, so a store that does not answer occupies a single worker. */
function getQueueName(payload: JobPayloads[keyof JobPayloads]): string {
  return 'connectionId' in payload
    ? `connection:${payload.connectionId}`
    : 'subscriptions';
}

/** Adds a job to its serial queue, as part of `transaction`. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name],
  delayMs = 0,
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${getQueueName(payload)},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      priority => ${JOB_PRIORITIES[name]}
    )
  `.execute(transaction);
}
