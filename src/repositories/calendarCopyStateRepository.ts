import type { SqlReader, SqlWriter } from '../database/Database';

interface CalendarCopyState {
  /** Identifies the last comparison of the stored copies with the phone's calendar. Null when one is due. */
  scanKey: string | null;
  /** Set by the triggers on `events`, so that checking for changes reads no event. */
  hasChangedEvents: boolean;
}

export async function getCalendarCopyState(
  database: SqlReader,
): Promise<CalendarCopyState> {
  const [row] = await database.query<{
    scanKey: string | null;
    hasChangedEvents: number;
  }>('SELECT * FROM calendar_copy_state');
  return {
    scanKey: row?.scanKey ?? null,
    hasChangedEvents: row?.hasChangedEvents === 1,
  };
}

export function resetCalendarCopyState(database: SqlWriter): Promise<void> {
  return database.execute(
    'REPLACE INTO calendar_copy_state (rowid, scan_key, has_changed_events) VALUES (1, NULL, 0)',
  );
}

/** Has no effect if the database was cleared after `resetCalendarCopyState`, so the scan then stays due. */
export function saveCalendarScanKey(
  database: SqlWriter,
  scanKey: string,
): Promise<void> {
  return database.execute('UPDATE calendar_copy_state SET scan_key = ?', [
    scanKey,
  ]);
}
