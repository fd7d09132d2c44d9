import type { CalendarEvent } from '@afterdial/contracts';
import { addDays, parseISO, startOfDay } from 'date-fns';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import { formatCalendarDate } from '../domain/formatting/formatCalendarDate';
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

/** Equals the bound of the index events_long. */
const LONG_EVENT_DAYS = 14;
/** The UTC date of an instant differs from its local date by less than this. */
const TIME_ZONE_MARGIN_DAYS = 2;

type EventRow = Omit<CalendarEvent, 'isAllDay'> & { isAllDay: number };

function parseRow(row: EventRow): CalendarEvent {
  return { ...row, isAllDay: row.isAllDay === 1 };
}

export async function findEvent(
  database: SqlReader,
  id: string | null,
): Promise<CalendarEvent | null> {
  const [row] = await database.query<EventRow>(
    'SELECT * FROM events WHERE id = ?',
    [id],
  );
  return row ? parseRow(row) : null;
}

/** Returns the events that take up any part of the local calendar date `day`, by start. */
export async function listDayEvents(
  database: SqlReader,
  day: string,
): Promise<CalendarEvent[]> {
  const dayStart = parseISO(day);
  const dayEnd = startOfDay(addDays(dayStart, 1));
  // An event either started shortly before `day` or is one of the few long ones, so neither part reads the whole table.
  const rows = await database.query<EventRow>(
    `SELECT * FROM (
       SELECT * FROM events INDEXED BY events_by_start WHERE start >= ?1 AND start < ?2
       UNION ALL
       SELECT * FROM events INDEXED BY events_long
       WHERE julianday("end") - julianday(start) > ${LONG_EVENT_DAYS} AND "end" >= ?1 AND start < ?1
     )
     WHERE CASE WHEN is_all_day THEN ?3 BETWEEN start AND "end"
                ELSE start < ?5 AND ("end" > ?4 OR start >= ?4) END
     ORDER BY start, "end" DESC, title, id`,
    [
      formatCalendarDate(
        addDays(dayStart, -LONG_EVENT_DAYS - TIME_ZONE_MARGIN_DAYS),
      ),
      formatCalendarDate(addDays(dayStart, TIME_ZONE_MARGIN_DAYS)),
      day,
      dayStart.toISOString(),
      dayEnd.toISOString(),
    ],
  );
  return rows.map(parseRow);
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
