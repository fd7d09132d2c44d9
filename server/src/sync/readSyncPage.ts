import type { SyncedRecordMetadata, SyncPage } from '@afterdial/contracts';
import { sql } from 'kysely';
import type { SessionConnection } from '../auth/findSession.ts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { selectRecords } from '../records/recordQueries.ts';

const PAGE_SIZE = 1000;

type RecordPage = Omit<SyncPage, 'account'>;

export const EMPTY_PAGE: RecordPage = {
  activities: [],
  contacts: [],
  tasks: [],
  events: [],
  cursor: 0,
  hasMore: false,
  isCrmBusy: false,
};

function serializeRecord<Fields>(
  record: StoredRecord<Fields>,
): Fields & SyncedRecordMetadata {
  return {
    ...record.fields,
    id: record.id,
    crmId: record.crmId,
    updatedAt: record.updatedAt.toISOString(),
    deleted: record.deleted,
    mergedIntoId: record.mergedIntoId,
    notice: record.notice,
    logState: record.logState,
    error: record.error,
    attempts: record.attempts,
    nextAttemptAt: record.nextAttemptAt?.toISOString() ?? null,
  };
}

/** A write that waits for its lead is not due: the lead may stay refused until the user corrects it. */
async function hasDueWrite(
  database: Database,
  connectionId: string,
  now: Date,
): Promise<boolean> {
  const record = await database
    .selectFrom('records')
    .select('id')
    .where('connectionId', '=', connectionId)
    .where('logState', '<>', 'logged')
    .where(where =>
      where('nextAttemptAt', '<=', now).or(
        where('logState', '=', 'queued').and('nextAttemptAt', 'is', null),
      ),
    )
    .where(
      sql<boolean>`(deleted or not exists (
        select from records as lead
        where lead.connection_id = records.connection_id
          and lead.id = (records.fields ->> 'contactId')::uuid
          and lead.crm_id is null and lead.log_state <> 'logged'
      ))`,
    )
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

/** Returns the records whose version is above `since`, oldest change first. */
export async function readSyncPage(
  database: Database,
  connection: SessionConnection,
  since: number,
  now: Date,
): Promise<RecordPage> {
  const isRateLimited =
    connection.rateLimitedUntil !== null && connection.rateLimitedUntil > now;
  // Read before the records, so that `isCrmBusy: false` means that the page has every result.
  const isCrmBusy =
    (connection.isPulling && !isRateLimited) ||
    (connection.status === 'connected' &&
      (await hasDueWrite(database, connection.id, now)));
  const records = await selectRecords(database, connection.id)
    .where('version', '>', since)
    .orderBy('version')
    .limit(PAGE_SIZE)
    .execute();

  return {
    activities: records
      .filter(record => record.type === 'activity')
      .map(record => ({
        ...serializeRecord(record),
        userId: connection.userId,
      })),
    contacts: records
      .filter(record => record.type === 'contact')
      .map(serializeRecord),
    tasks: records
      .filter(record => record.type === 'task')
      .map(serializeRecord),
    events: records
      .filter(record => record.type === 'event')
      .map(serializeRecord),
    cursor: records.at(-1)?.version ?? since,
    hasMore: records.length === PAGE_SIZE,
    isCrmBusy,
  };
}
