import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';

/** A number that the app handed to the dialer. The user may have cancelled the call. */
export interface DialedCall {
  dialedAt: string;
  contactId: string;
  phone: string;
}

export function saveDialedCall(
  database: SqlWriter,
  dialedCall: DialedCall,
): Promise<void> {
  return upsertRows(
    database,
    'dialed_calls',
    ['dialedAt', 'contactId', 'phone'],
    [dialedCall],
  );
}

export async function findLastDialedCall(
  database: SqlReader,
  from: Date,
  to: Date,
): Promise<DialedCall | null> {
  const [dialedCall] = await database.query<DialedCall>(
    'SELECT * FROM dialed_calls WHERE dialed_at BETWEEN ? AND ? ORDER BY dialed_at DESC LIMIT 1',
    [from.toISOString(), to.toISOString()],
  );
  return dialedCall ?? null;
}

export function listDialedCalls(
  database: SqlReader,
  dialedUntil: Date,
): Promise<DialedCall[]> {
  return database.query('SELECT * FROM dialed_calls WHERE dialed_at <= ?', [
    dialedUntil.toISOString(),
  ]);
}

export async function deleteDialedCalls(
  database: SqlWriter,
  dialedCalls: DialedCall[],
): Promise<void> {
  for (const { dialedAt } of dialedCalls) {
    await database.execute('DELETE FROM dialed_calls WHERE dialed_at = ?', [
      dialedAt,
    ]);
  }
}
