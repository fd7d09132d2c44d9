import type {
  Delivery,
  RecordEdit,
  RecordFields,
  RecordType,
} from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import type { SqlValue } from '../services/Sqlite';

const PROPERTIES = [
  'recordId',
  'recordType',
  'operation',
  'title',
  'edit',
  'revision',
  'logState',
  'error',
  'attempts',
  'nextAttemptAt',
] as const;

/** Everything about one record that the server does not have yet. */
export interface QueuedWrite extends Delivery {
  recordId: string;
  recordType: RecordType;
  operation: 'create' | 'update' | 'delete';
  title: string;
  edit: RecordEdit<RecordFields> | null;
  /** Incremented by each change, which reveals one made while the write was in flight. */
  revision: number;
}

async function selectWrites(
  database: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<QueuedWrite[]> {
  const rows = await database.query<
    Omit<QueuedWrite, 'edit'> & { edit: string }
  >(`SELECT * FROM write_queue ${clauses}`, parameters);
  return rows.map(row => ({
    ...row,
    edit: JSON.parse(row.edit) as QueuedWrite['edit'],
  }));
}

export async function findQueuedWrite(
  database: SqlReader,
  recordId: string | null,
): Promise<QueuedWrite | null> {
  const [write] = await selectWrites(database, 'WHERE record_id = ?', [
    recordId,
  ]);
  return write ?? null;
}

export function listQueuedWrites(database: SqlReader): Promise<QueuedWrite[]> {
  return selectWrites(database, 'ORDER BY rowid');
}

/** Oldest first, but people before the records that may refer to them. */
export function listDueWrites(
  database: SqlReader,
  now: Date,
): Promise<QueuedWrite[]> {
  return selectWrites(
    database,
    "WHERE next_attempt_at <= ? OR (next_attempt_at IS NULL AND log_state = 'queued') ORDER BY record_type <> 'contact', rowid",
    [now.toISOString()],
  );
}

export function saveQueuedWrite(
  transaction: SqlWriter,
  write: QueuedWrite,
): Promise<void> {
  return upsertRows(transaction, 'write_queue', PROPERTIES, [
    { ...write, edit: JSON.stringify(write.edit) },
  ]);
}

export function deleteQueuedWrite(
  transaction: SqlWriter,
  recordId: string,
): Promise<void> {
  return transaction.execute('DELETE FROM write_queue WHERE record_id = ?', [
    recordId,
  ]);
}

/** Makes every waiting write repeat its last attempt now, so that early retries never shorten its schedule. */
export function makeScheduledWritesDue(
  database: SqlWriter,
  now: Date,
): Promise<void> {
  return database.execute(
    'UPDATE write_queue SET attempts = attempts - 1, next_attempt_at = ?1 WHERE next_attempt_at > ?1',
    [now.toISOString()],
  );
}
