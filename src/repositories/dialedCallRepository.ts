import { subMinutes } from 'date-fns';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';

/** The longest delay between a dial and the start of its call. */
const DIAL_TIMEOUT_MINUTES = 2;

/** A number that the app passed to the dialer. It may have placed no call. */
export interface DialedCall {
  dialedAt: string;
  /** When the dialer accepted the number. On iOS that is when the user confirmed the call. */
  confirmedAt: string | null;
  contactId: string;
  phone: string;
}

export function saveDialedCall(
  database: SqlWriter,
  dialedCall: Omit<DialedCall, 'confirmedAt'>,
): Promise<void> {
  return upsertRows(
    database,
    'dialed_calls',
    ['dialedAt', 'contactId', 'phone'],
    [dialedCall],
  );
}

export function confirmDialedCall(
  database: SqlWriter,
  dialedAt: string,
  confirmedAt: Date,
): Promise<void> {
  return database.execute(
    'UPDATE dialed_calls SET confirmed_at = ? WHERE dialed_at = ?',
    [confirmedAt.toISOString(), dialedAt],
  );
}

/** Returns the last dial that can have placed a call that started at `startedAt`. */
export async function findDialedCall(
  database: SqlReader,
  startedAt: Date,
): Promise<DialedCall | null> {
  const [dialedCall] = await database.query<DialedCall>(
    `SELECT * FROM dialed_calls WHERE dialed_at <= ? AND coalesce(confirmed_at, dialed_at) >= ?
     ORDER BY dialed_at DESC LIMIT 1`,
    [
      startedAt.toISOString(),
      subMinutes(startedAt, DIAL_TIMEOUT_MINUTES).toISOString(),
    ],
  );
  return dialedCall ?? null;
}

export function deleteDialedCall(
  database: SqlWriter,
  dialedAt: string,
): Promise<void> {
  return database.execute('DELETE FROM dialed_calls WHERE dialed_at = ?', [
    dialedAt,
  ]);
}
