import {
  findConnection,
  updateUnlessReconnected,
} from '../connections/connectionQueries.ts';
import { resumeWrites } from '../connections/connectionJobs.ts';
import { openConnector } from '../connections/openConnector.ts';
import type { CrmPullPage } from '../connectors/CrmConnector.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { StoredConnection } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import { recordConnectionFailure, type JobContext } from './JobContext.ts';
import { linkInterruptedCreates } from './linkInterruptedCreates.ts';
import { storeCrmChanges } from './storeCrmChanges.ts';

/** Stores a page and its cursor in one transaction, so an interrupted pull skips nothing. */
async function storePage(
  { database, connection, getNow }: JobContext,
  page: CrmPullPage,
): Promise<void> {
  const connectionId = connection.id;
  await database.transaction().execute(async transaction => {
    await storeCrmChanges(transaction, connectionId, page);
    await transaction
      .updateTable('connections')
      .set({
        pullCursor: page.cursor,
        isPulling: page.hasMore,
        expectedContactCount: page.expectedContactCount,
        lastSyncAt: page.hasMore ? undefined : getNow(),
      })
      .where('id', '=', connectionId)
      .execute();
    if (connection.error !== null) {
      await updateUnlessReconnected(transaction, connection, {
        status: 'connected',
        error: null,
      });
    }
    if (connection.status === 'error') {
      await resumeWrites(transaction, connectionId);
    }
    if (page.hasMore) {
      await enqueueJob(transaction, 'pullPage', { connectionId });
    }
  });
}

/** The next `POST /crm/pull` continues from the stored cursor. */
async function abortPull(
  { database }: ServerContext,
  connection: StoredConnection,
): Promise<void> {
  await database
    .updateTable('connections')
    .set({ isPulling: false })
    .where('id', '=', connection.id)
    .execute();
}

/** The pull job. It handles one page, so writes can run between pages. */
export async function pullPage(
  context: ServerContext,
  { connectionId }: JobPayloads['pullPage'],
): Promise<void> {
  const connection = await findConnection(context.database, connectionId);
  if (!connection) {
    return;
  }
  if (
    connection.status === 'needsReauth' ||
    (connection.rateLimitedUntil &&
      connection.rateLimitedUntil > context.getNow())
  ) {
    return abortPull(context, connection);
  }

  const job = {
    ...context,
    connection,
    connector: openConnector(context, connection),
  };
  try {
    const page = await job.connector.pullPage(connection.pullCursor);
    await linkInterruptedCreates(job, page);
    await storePage(job, page);
  } catch (error) {
    const { message } = await recordConnectionFailure(job, error);
    await updateUnlessReconnected(context.database, connection, {
      error: message,
    });
    await abortPull(context, connection);
  }
}
