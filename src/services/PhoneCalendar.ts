import type { CalendarEvent } from '@afterdial/contracts';

export type CopiedEvent = Pick<
  CalendarEvent,
  'id' | 'title' | 'isAllDay' | 'start' | 'end' | 'location'
> & {
  /** Marks the copy's owner, because a calendar can be shared with another user of the app. */
  userId: string;
};

/** An entry in the phone's calendar that carries the id of the event that it copies. */
export interface EventCopy {
  deviceEventId: string;
  eventId: string;
}

export interface TimeRange {
  start: Date;
  end: Date;
}

/** The app's copies in the phone's calendar. No method returns or changes any other entry. */
export interface PhoneCalendar {
  /** Also false while the system's calendars cannot be read. */
  hasWritableCalendar(): Promise<boolean>;
  /** iOS reads at most four years of `range`. Both systems can report a failed read as an empty list. */
  listCopies(userId: string, range: TimeRange): Promise<EventCopy[]>;
  /** Updates the copy `deviceEventId`, or creates one if that is null or gone. Returns the copy's id. */
  saveCopy(event: CopiedEvent, deviceEventId: string | null): Promise<string>;
  /** Does nothing if the copy is gone. */
  removeCopy(copy: EventCopy): Promise<void>;
}
