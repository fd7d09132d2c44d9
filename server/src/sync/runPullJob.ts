import { differenceInMilliseconds } from 'date-fns';
import {
  findConnection,
  updateUnlessReconnected,
} from '../connections/connectionQueries.ts';
import { openConnector } from '../connections/openConnector.ts';
import { enqueueJob } from '../database/enqueueJob.ts';
import type { Database, StoredConnection } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import type { JobContext } from './JobContext.ts';
import { storeConnectionFailure } from './storeConnectionFailure.ts';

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

/** A rate limit postpones the pull, and any other failure ends it. */
async function storePullFailure(
  context: ServerContext,
  connection: StoredConnection,
  error: unknown,
): Promise<void> {
  const crmError = await storeConnectionFailure(context, connection, error);
  if (!crmError) {
    return;
  }
  await context.database.transaction().execute(async transaction => {
    await updateUnlessReconnected(transaction, connection, {
      error: crmError.message,
    });
    if (crmError.kind === 'rateLimited') {
      await enqueueJob(transaction, 'pullPage', {
        connectionId: connection.id,
      });
    } else {
      await endPull(transaction, connection.id);
    }
  });
}

/** Runs one job of a pull. `runStep` enqueues the next job or ends the pull. */
export async function runPullJob(
  context: ServerContext,
  connectionId: string,
  runStep: (job: JobContext) => Promise<void>,
): Promise<void> {
  const { database } = context;
  const connection = await findConnection(database, connectionId);
  if (!connection || connection.status === 'needsReauth') {
    return endPull(database, connectionId);
  }
  const now = context.getNow();
  if (connection.rateLimitedUntil && connection.rateLimitedUntil > now) {
    const delayMs = differenceInMilliseconds(connection.rateLimitedUntil, now);
    return enqueueJob(database, 'pullPage', { connectionId }, delayMs);
  }

  try {
    const connector = openConnector(context, connection);
    await runStep({ ...context, connection, connector });
  } catch (error) {
    await storePullFailure(context, connection, error);
  }
}
