import { resumeWrites } from '../connections/connectionJobs.ts';
import { updateUnlessReconnected } from '../connections/connectionQueries.ts';
import type { CrmPullPage } from '../connectors/CrmConnector.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { ServerContext } from '../ServerContext.ts';
import { startDueIdComparisons } from './idComparisonQueries.ts';
import type { JobContext } from './JobContext.ts';
import { linkInterruptedCreates } from './linkInterruptedCreates.ts';
import { endPull, runPullJob } from './runPullJob.ts';
import { storeCrmChanges } from './storeCrmChanges.ts';

/** Stores a page and its cursor in one transaction, so an interrupted pull skips nothing. */
async function storePage(job: JobContext, page: CrmPullPage): Promise<void> {
  const { database, connection, getNow } = job;
  const connectionId = connection.id;
  await database.transaction().execute(async transaction => {
    await storeCrmChanges(transaction, connectionId, page);
    await transaction
      .updateTable('connections')
      .set({
        pullCursor: page.cursor,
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
    } else if (await startDueIdComparisons(transaction, job)) {
      await enqueueJob(transaction, 'compareIds', { connectionId });
    } else {
      await endPull(transaction, connectionId);
    }
  });
}

/** The pull job. It handles one page, so writes can run between pages. */
export function pullPage(
  context: ServerContext,
  { connectionId }: JobPayloads['pullPage'],
): Promise<void> {
  return runPullJob(context, connectionId, async job => {
    const page = await job.connector.pullPage(job.connection.pullCursor);
    await linkInterruptedCreates(job, page);
    await storePage(job, page);
  });
}
