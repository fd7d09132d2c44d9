import { difference, intersection } from 'es-toolkit';
import type { CrmChanges } from '../connectors/CrmConnector.ts';
import { enqueueJob, type JobPayloads } from '../database/enqueueJob.ts';
import type { IdComparison } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';
import {
  listLinkedRecords,
  listRunningIdComparisons,
  updateIdComparison,
} from './idComparisonQueries.ts';
import { CLIENT_NAMES, type JobContext } from './JobContext.ts';
import { linkInterruptedCreates } from './linkInterruptedCreates.ts';
import { endPull, runPullJob } from './runPullJob.ts';
import { storeCrmChanges } from './storeCrmChanges.ts';

const READ_BATCH_SIZE = 100;
const NO_CHANGES: CrmChanges = {
  contacts: [],
  tasks: [],
  events: [],
  removals: [],
};

interface StepResult {
  changes: CrmChanges;
  values: Partial<IdComparison> & Pick<IdComparison, 'progress'>;
}

function getReadProgress(unreadIds: string[]): IdComparison['progress'] {
  return unreadIds.length > 0 ? { step: 'read', unreadIds } : null;
}

/** Fetches one page of ids. After the last one, removes the records that are not listed. */
async function listNextPage(
  { connector, database, getNow }: JobContext,
  comparison: IdComparison,
  progress: Extract<IdComparison['progress'], { step: 'list' }>,
): Promise<StepResult> {
  const client = connector[CLIENT_NAMES[comparison.recordType]];
  const { crmIds, nextPageToken } = await client.listIds(progress.pageToken);
  const listedIds = [...progress.listedIds, ...crmIds];
  if (nextPageToken !== null) {
    return {
      changes: NO_CHANGES,
      values: {
        progress: { ...progress, pageToken: nextPageToken, listedIds },
      },
    };
  }

  const records = await listLinkedRecords(database, comparison);
  // A record that was written between two pages can be missing from the list although it exists.
  const expectedIds = records
    .filter(
      ({ type, version }) =>
        type === comparison.recordType && version <= progress.startVersion,
    )
    .map(record => record.crmId);
  const unknownIds = difference(
    listedIds,
    records.map(record => record.crmId),
  );
  return {
    changes: {
      ...NO_CHANGES,
      removals: difference(expectedIds, listedIds).map(crmId => ({
        crmId,
        mergedIntoCrmId: null,
      })),
    },
    values: {
      listedAt: getNow(),
      idCount: listedIds.length,
      ignoredIds: intersection(unknownIds, comparison.ignoredIds),
      progress: getReadProgress(difference(unknownIds, comparison.ignoredIds)),
    },
  };
}

/** Reads one batch of the listed records that are not stored. */
async function readNextBatch(
  { connector }: JobContext,
  { recordType, ignoredIds }: IdComparison,
  unreadIds: string[],
): Promise<StepResult> {
  const clientName = CLIENT_NAMES[recordType];
  const batchIds = unreadIds.slice(0, READ_BATCH_SIZE);
  const crmRecords = await connector[clientName].read(batchIds);
  // An omitted record enters the scope only through a change, which the delta pull delivers.
  const omittedIds = difference(
    batchIds,
    crmRecords.map(record => record.crmId),
  );
  return {
    changes: { ...NO_CHANGES, [clientName]: crmRecords },
    values: {
      ignoredIds: [...ignoredIds, ...omittedIds],
      progress: getReadProgress(unreadIds.slice(READ_BATCH_SIZE)),
    },
  };
}

/**
 * The job that finds what a delta pull cannot: records that were deleted without a trace, or whose
 * visibility has changed. It handles one page, so writes can run between pages.
 */
export function compareIds(
  context: ServerContext,
  { connectionId }: JobPayloads['compareIds'],
): Promise<void> {
  return runPullJob(context, connectionId, async job => {
    const [comparison, nextComparison] = await listRunningIdComparisons(
      job.database,
      connectionId,
    );
    if (!comparison?.progress) {
      return endPull(job.database, connectionId);
    }
    const { progress } = comparison;
    const { changes, values } =
      progress.step === 'list'
        ? await listNextPage(job, comparison, progress)
        : await readNextBatch(job, comparison, progress.unreadIds);

    await linkInterruptedCreates(job, changes);
    await job.database.transaction().execute(async transaction => {
      await storeCrmChanges(transaction, connectionId, changes);
      await updateIdComparison(transaction, comparison, values);
      if (values.progress || nextComparison) {
        await enqueueJob(transaction, 'compareIds', { connectionId });
      } else {
        await endPull(transaction, connectionId);
      }
    });
  });
}
