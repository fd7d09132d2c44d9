import { secondsToMilliseconds } from 'date-fns';
import { requestPull } from '../connections/connectionJobs.ts';
import {
  findConnection,
  updateUnlessReconnected,
} from '../connections/connectionQueries.ts';
import { openConnector } from '../connections/openConnector.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { Database } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import { recordConnectionFailure, type JobContext } from './JobContext.ts';

/** The next `POST /crm/pull` continues from the stored cursor. */
export async function endPull(
  database: Database,
  connectionId: string,
): Promise<void> {
  await database
    .updateTable('connections')
    .set({ isPulling: false })
    .where('id', '=', connectionId)
    .execute();
}

/** Runs one job of a pull. `runStep` enqueues the next job or ends the pull; a failure ends it too. */
export async function runPullJob(
  context: ServerContext,
  connectionId: string,
  runStep: (job: JobContext) => Promise<void>,
): Promise<void> {
  const { database } = context;
  const connection = await findConnection(database, connectionId);
  if (!connection) {
    return;
  }
  if (
    connection.status === 'needsReauth' ||
    (connection.rateLimitedUntil &&
      connection.rateLimitedUntil > context.getNow())
  ) {
    return endPull(database, connectionId);
  }

  try {
    const connector = openConnector(context, connection);
    await runStep({ ...context, connection, connector });
  } catch (error) {
    const { kind, message, retryAfterSec } = await recordConnectionFailure(
      context,
      connection,
      error,
    );
    await database.transaction().execute(async transaction => {
      await updateUnlessReconnected(transaction, connection, {
        error: message,
      });
      await endPull(transaction, connectionId);
      if (kind === 'rateLimited') {
        await enqueueJob(
          transaction,
          'resumePull',
          { connectionId },
          secondsToMilliseconds(retryAfterSec + 1),
        );
      }
    });
  }
}

/** The job that restarts a pull one second after the rate limit that ended it. */
export function resumePull(
  { database }: ServerContext,
  { connectionId }: JobPayloads['resumePull'],
): Promise<void> {
  return database
    .transaction()
    .execute(transaction => requestPull(transaction, connectionId));
}
