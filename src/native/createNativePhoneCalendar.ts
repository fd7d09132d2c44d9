import { endOfDay, parseISO, startOfSecond } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type CalendarEvents from 'react-native-calendar-events';
import type {
  CalendarEventReadable,
  CalendarEventWritable,
} from 'react-native-calendar-events';
import type { PlatformName } from '../services/DeviceServices';
import type {
  CopiedEvent,
  EventCopy,
  PhoneCalendar,
} from '../services/PhoneCalendar';

// Calendar servers can add text around a note.
const MARKER_PATTERN = /afterdial:([\w-]+):([0-9a-f-]{36})/;

/** The note's marker identifies a copy after a reinstall. */
function buildNote({ userId, id }: CopiedEvent): string {
  return `Copied by Afterdial. Make changes there or in your CRM.\nafterdial:${userId}:${id}`;
}

/** Returns no ids for an entry that lacks the marker or is in a read-only calendar. */
function parseMarker({ calendar, notes, description }: CalendarEventReadable): {
  userId?: string;
  eventId?: string;
} {
  const [, userId, eventId] =
    MARKER_PATTERN.exec(notes ?? description ?? '') ?? [];
  return calendar?.allowsModifications ? { userId, eventId } : {};
}

function convertTimes(
  { isAllDay, start, end }: CopiedEvent,
  platform: PlatformName,
): CalendarEventWritable {
  if (!isAllDay) {
    return { allDay: false, startDate: start, endDate: end };
  }
  if (platform === 'ios') {
    // iOS needs local time and an end within the last day.
    return {
      allDay: true,
      startDate: parseISO(start).toISOString(),
      endDate: startOfSecond(endOfDay(parseISO(end))).toISOString(),
    };
  }
  // Android needs midnight UTC and an end after the last day.
  return {
    allDay: true,
    startDate: new Date(start).toISOString(),
    endDate: new Date(Date.parse(end) + millisecondsInDay).toISOString(),
    timeZone: 'UTC',
  };
}

export function createNativePhoneCalendar(
  library: typeof CalendarEvents,
  platform: PlatformName,
): PhoneCalendar {
  async function findWritableCalendarId(): Promise<string | undefined> {
    const calendars = (await library.findCalendars()).filter(
      calendar => calendar.allowsModifications,
    );
    return (calendars.find(calendar => calendar.isPrimary) ?? calendars[0])?.id;
  }

  /** Checks the note, because after a restore from backup an id can belong to one of the user's own entries. */
  async function findEntry({
    deviceEventId,
    eventId,
  }: EventCopy): Promise<CalendarEventReadable | null> {
    const entry = await library.findEventById(deviceEventId);
    return entry && parseMarker(entry).eventId === eventId ? entry : null;
  }

  async function removeEntry({ id }: CalendarEventReadable): Promise<void> {
    if (!(await library.removeEvent(id))) {
      throw new Error(`removeEvent returned false for id "${id}"`);
    }
  }

  return {
    hasWritableCalendar: async () =>
      (await findWritableCalendarId()) !== undefined,

    async listCopies(userId, { start, end }) {
      const entries = await library.fetchAllEvents(
        start.toISOString(),
        end.toISOString(),
      );
      return entries.flatMap(entry => {
        const marker = parseMarker(entry);
        return marker.eventId && marker.userId === userId
          ? [{ deviceEventId: entry.id, eventId: marker.eventId }]
          : [];
      });
    },

    async saveCopy(event, deviceEventId) {
      const details = {
        ...convertTimes(event, platform),
        location: event.location ?? '',
        [platform === 'ios' ? 'notes' : 'description']: buildNote(event),
      };
      // Android reports success for an update of a deleted entry, so look it up first.
      const entry =
        deviceEventId &&
        (await findEntry({ deviceEventId, eventId: event.id }));
      if (entry && entry.allDay === event.isAllDay) {
        return library.saveEvent(event.title, { ...details, id: entry.id });
      }
      // The library sets the dates before `allDay`, so an entry whose kind changes is replaced.
      if (entry) {
        await removeEntry(entry);
      }
      const calendarId = await findWritableCalendarId();
      if (calendarId === undefined) {
        throw new Error('findCalendars returned no writable calendar');
      }
      return library.saveEvent(event.title, { ...details, calendarId });
    },

    async removeCopy(copy) {
      const entry = await findEntry(copy);
      if (entry) {
        await removeEntry(entry);
      }
    },
  };
}
