import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import type {
  CopiedEvent,
  EventCopy,
  TimeRange,
} from '../services/PhoneCalendar';

/** The values of an event that its copy shows. */
const EVENT_CONTENT = 'json_array(title, is_all_day, start, "end", location)';

interface StoredEventCopy extends EventCopy {
  /** What was last written to the copy; absent when that is unknown. */
  content?: string;
}

/** An event whose copy is missing or out of date. */
interface UncopiedEvent extends Omit<CopiedEvent, 'userId'> {
  deviceEventId: string | null;
  content: string;
}

export function listEventCopies(database: SqlReader): Promise<EventCopy[]> {
  return database.query('SELECT device_event_id, event_id FROM event_copies');
}

/** Returns the copies of deleted events, and each copy after an event's first. */
export function listObsoleteEventCopies(
  database: SqlReader,
): Promise<EventCopy[]> {
  return database.query(
    `SELECT device_event_id, event_id FROM event_copies
     WHERE rowid NOT IN (SELECT min(event_copies.rowid) FROM event_copies JOIN events ON id = event_id GROUP BY event_id)`,
  );
}

/** An event outside `range` gets no new copy, but the one that it has is kept up to date. */
export async function listUncopiedEvents(
  database: SqlReader,
  range: TimeRange,
): Promise<UncopiedEvent[]> {
  const rows = await database.query<
    Omit<UncopiedEvent, 'isAllDay'> & { isAllDay: number }
  >(
    `SELECT id, title, is_all_day, start, "end", location, device_event_id, ${EVENT_CONTENT} AS content
     FROM events LEFT JOIN event_copies ON event_id = id
     WHERE event_copies.content IS NOT ${EVENT_CONTENT}
       AND (device_event_id IS NOT NULL OR ("end" > ? AND start < ?))`,
    [range.start.toISOString(), range.end.toISOString()],
  );
  return rows.map(row => ({ ...row, isAllDay: row.isAllDay === 1 }));
}

export function saveEventCopies(
  database: SqlWriter,
  copies: StoredEventCopy[],
): Promise<void> {
  return upsertRows(
    database,
    'event_copies',
    ['deviceEventId', 'eventId', 'content'],
    copies,
  );
}

export function deleteEventCopy(
  database: SqlWriter,
  deviceEventId: string | null,
): Promise<void> {
  return database.execute(
    'DELETE FROM event_copies WHERE device_event_id = ?',
    [deviceEventId],
  );
}
