import type { SqlReader, SqlWriter } from '../database/Database';

// A call's id is a hash, so this table reveals no number. It also holds the calls that were
// ignored or deleted, which a rescan would otherwise import.

export async function isCallSeen(
  database: SqlReader,
  id: string,
): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM seen_calls WHERE id = ?', [
    id,
  ]);
  return rows.length > 0;
}

export function markCallSeen(
  transaction: SqlWriter,
  id: string,
  startedAt: Date,
): Promise<void> {
  return transaction.execute('INSERT OR IGNORE INTO seen_calls VALUES (?, ?)', [
    id,
    startedAt.toISOString(),
  ]);
}

export async function findLastCallStart(
  database: SqlReader,
): Promise<string | null> {
  const [row] = await database.query<{ startedAt: string | null }>(
    'SELECT max(started_at) AS started_at FROM seen_calls',
  );
  return row?.startedAt ?? null;
}
