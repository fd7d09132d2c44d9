import type { RecordNotice } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';

interface StoredNotice extends RecordNotice {
  recordId: string;
}

/** A notice that is pulled again stays dismissed. */
export function saveNotice(
  transaction: SqlWriter,
  { recordId, message, createdAt }: StoredNotice,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO notices VALUES (?, ?, ?, 0)
     ON CONFLICT DO UPDATE SET message = excluded.message, created_at = excluded.created_at, is_dismissed = 0
     WHERE created_at <> excluded.created_at`,
    [recordId, message, createdAt],
  );
}

export async function findOldestOpenNotice(
  database: SqlReader,
): Promise<StoredNotice | null> {
  const [notice] = await database.query<StoredNotice>(
    'SELECT record_id, message, created_at FROM notices WHERE NOT is_dismissed ORDER BY created_at LIMIT 1',
  );
  return notice ?? null;
}

export function dismissNotice(
  database: SqlWriter,
  recordId: string,
): Promise<void> {
  return database.execute(
    'UPDATE notices SET is_dismissed = 1 WHERE record_id = ?',
    [recordId],
  );
}
