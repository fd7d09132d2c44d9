import { subHours } from 'date-fns';
import type {
  Database,
  IdComparison,
  StoredRecord,
} from '../database/schema.ts';
import type { JobContext } from './JobContext.ts';

const COMPARED_TYPES = ['contact', 'task', 'event'] as const;
const COMPARISON_INTERVAL_HOURS = 24;
/** The most ids that Dynamics returns in one page. */
const MAX_SHORT_LIST_ID_COUNT = 5000;

/**
 * Restarts each comparison that is a day old or was interrupted, and for a CRM that reports no
 * deletes each one whose list is short. Returns whether there is one.
 */
export async function startDueIdComparisons(
  transaction: Database,
  { connection, connector, getNow }: JobContext,
): Promise<boolean> {
  const connectionId = connection.id;
  if (connection.lastSyncAt === null) {
    // The first pull has just read every record.
    await transaction
      .insertInto('idComparisons')
      .values(
        COMPARED_TYPES.map(recordType => ({
          connectionId,
          recordType,
          listedAt: getNow(),
          idCount: 0,
          ignoredIds: [],
        })),
      )
      .execute();
    return false;
  }

  const { lastVersion } = await transaction
    .selectFrom('connections')
    .select('lastVersion')
    .where('id', '=', connectionId)
    .executeTakeFirstOrThrow();
  const { numUpdatedRows } = await transaction
    .updateTable('idComparisons')
    .set({
      progress: {
        step: 'list',
        startVersion: lastVersion,
        pageToken: null,
        listedIds: [],
      },
    })
    .where('connectionId', '=', connectionId)
    .where(where => {
      const isOverdue = where(
        'listedAt',
        '<=',
        subHours(getNow(), COMPARISON_INTERVAL_HOURS),
      ).or('progress', 'is not', null);
      return connector.reportsDeletes
        ? isOverdue
        : isOverdue.or('idCount', '<=', MAX_SHORT_LIST_ID_COUNT);
    })
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function listRunningIdComparisons(
  database: Database,
  connectionId: string,
): Promise<IdComparison[]> {
  return database
    .selectFrom('idComparisons')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .where('progress', 'is not', null)
    .orderBy('recordType')
    .execute();
}

export async function updateIdComparison(
  database: Database,
  { connectionId, recordType }: IdComparison,
  values: Partial<IdComparison>,
): Promise<void> {
  await database
    .updateTable('idComparisons')
    .set(values)
    .where('connectionId', '=', connectionId)
    .where('recordType', '=', recordType)
    .execute();
}

/** Lists the compared records that have a `crmId`, and the activities, which a CRM lists as tasks or events. */
export function listLinkedRecords(
  database: Database,
  { connectionId, recordType }: IdComparison,
): Promise<(Pick<StoredRecord, 'type' | 'version'> & { crmId: string })[]> {
  return database
    .selectFrom('records')
    .select(['crmId', 'type', 'version'])
    .where('connectionId', '=', connectionId)
    .where('type', 'in', [recordType, 'activity'])
    .where('deleted', '=', false)
    .where('crmId', 'is not', null)
    .$narrowType<{ crmId: string }>()
    .execute();
}
