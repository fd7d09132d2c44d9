import type { Delivery, RecordType } from '@afterdial/contracts';
import type { SqlReader } from '../database/Database';

/** A write that the CRM does not have yet, whether the phone or the server holds it. */
export interface UnsentItem extends Delivery {
  recordId: string;
  recordType: RecordType;
  operation: 'save' | 'delete';
  title: string;
  /** Null for a delete, and for a record that is not in the CRM. */
  crmId: string | null;
}

const DELIVERY_COLUMNS = 'log_state, error, attempts, next_attempt_at';
const IS_UNSENT = "log_state IN ('queued', 'failed')";

const UNSENT_ITEMS = `
  SELECT record_id, record_type, operation, title, NULL AS crm_id, ${DELIVERY_COLUMNS} FROM write_queue WHERE operation = 'delete'
  UNION ALL SELECT id, 'activity', 'save', subject, crm_id, ${DELIVERY_COLUMNS} FROM activities WHERE ${IS_UNSENT}
  UNION ALL SELECT id, 'contact', 'save', trim(first_name || ' ' || last_name), crm_id, ${DELIVERY_COLUMNS} FROM contacts WHERE ${IS_UNSENT}
  UNION ALL SELECT id, 'task', 'save', subject, crm_id, ${DELIVERY_COLUMNS} FROM tasks WHERE ${IS_UNSENT}
  UNION ALL SELECT id, 'event', 'save', title, crm_id, ${DELIVERY_COLUMNS} FROM events WHERE ${IS_UNSENT}`;

export function listUnsentItems(
  database: SqlReader,
  limit: number,
): Promise<UnsentItem[]> {
  return database.query(`${UNSENT_ITEMS} ORDER BY log_state, title LIMIT ?`, [
    limit,
  ]);
}

export interface UnsentCounts {
  /** Queued and failed writes. */
  unsentCount: number;
  /** Failed writes that wait for the user. */
  permanentFailureCount: number;
  /** Activities that the user has neither saved nor skipped. */
  pendingCount: number;
}

export async function countUnsentItems(
  database: SqlReader,
): Promise<UnsentCounts> {
  const [counts] = await database.query<UnsentCounts>(
    `SELECT count(*) AS unsent_count,
            count(*) FILTER (WHERE log_state = 'failed' AND next_attempt_at IS NULL) AS permanent_failure_count,
            (SELECT count(*) FROM activities WHERE log_state = 'pending') AS pending_count
     FROM (${UNSENT_ITEMS})`,
  );
  return (
    counts ?? { unsentCount: 0, permanentFailureCount: 0, pendingCount: 0 }
  );
}

/** Counts the queued writes and pending activities, of which the server has no copy. */
export async function countPhoneOnlyItems(
  database: SqlReader,
): Promise<number> {
  const [row] = await database.query<{ itemCount: number }>(
    `SELECT (SELECT count(*) FROM write_queue)
          + (SELECT count(*) FROM activities WHERE log_state = 'pending') AS item_count`,
  );
  return row?.itemCount ?? 0;
}

/** True when a retry, on the phone or on the server, was scheduled between `since` and `now`. */
export async function hasDueRetry(
  database: SqlReader,
  since: Date,
  now: Date,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM (${UNSENT_ITEMS}) WHERE next_attempt_at > ? AND next_attempt_at <= ? LIMIT 1`,
    [since.toISOString(), now.toISOString()],
  );
  return rows.length > 0;
}
