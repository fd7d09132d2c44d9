import type { CalendarEvent } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import { METADATA_PROPERTIES } from './metadataProperties';

const PROPERTIES = [
  ...METADATA_PROPERTIES,
  'title',
  'isAllDay',
  'start',
  'end',
  'location',
  'contactId',
  'readOnlyReason',
] as const;

type EventRow = Omit<CalendarEvent, 'isAllDay'> & { isAllDay: number };

function parseRow(row: EventRow): CalendarEvent {
  return { ...row, isAllDay: row.isAllDay === 1 };
}

export async function findEvent(
  database: SqlReader,
  id: string,
): Promise<CalendarEvent | null> {
  const [row] = await database.query<EventRow>(
    'SELECT * FROM events WHERE id = ?',
    [id],
  );
  return row ? parseRow(row) : null;
}

export function saveEvents(
  database: SqlWriter,
  events: CalendarEvent[],
): Promise<void> {
  return upsertRows(
    database,
    'events',
    PROPERTIES,
    events.map(event => ({ ...event, isAllDay: Number(event.isAllDay) })),
  );
}
