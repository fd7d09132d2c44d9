import { tz } from '@date-fns/tz';
import {
  addHours,
  format,
  isEqual,
  parseISO,
  roundToNearestMinutes,
  startOfDay,
  subDays,
} from 'date-fns';
import { formatTimestamp } from './odata.ts';

// The app keeps due dates and all-day events as "yyyy-MM-dd"; Dynamics stores them as instants.

/** Midnight at any offset from UTC-10:00 to UTC+13:00, plus this, falls on its own date in UTC. */
const MIDNIGHT_SHIFT_HOURS = 13.5;

function getLocalTimestamp(
  date: string,
  time: string,
  timeZone: string,
): string {
  return formatTimestamp(parseISO(`${date}T${time}`, { in: tz(timeZone) }));
}

export function formatLocalDate(time: Date, timeZone: string): string {
  return format(time, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Uses noon, so that colleagues up to 12 hours away see the same date. */
export function getDueTimestamp(dueDate: string, timeZone: string): string {
  return getLocalTimestamp(dueDate, '12:00', timeZone);
}

export function getAllDayTimestamps(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): [start: string, end: string] {
  return [
    getLocalTimestamp(firstDate, '00:00', timeZone),
    getLocalTimestamp(lastDate, '23:59', timeZone),
  ];
}

/** `midnight` is in the time zone of the appointment's creator, which need not be `timeZone`. */
function getDateStartingAt(midnight: Date, timeZone: string): string {
  return isEqual(midnight, startOfDay(midnight, { in: tz(timeZone) }))
    ? formatLocalDate(midnight, timeZone)
    : formatLocalDate(addHours(midnight, MIDNIGHT_SHIFT_HOURS), 'UTC');
}

/** `end` is 23:59 of the last day or the midnight after it. */
export function getAllDayDates(
  start: Date,
  end: Date,
  timeZone: string,
): [firstDate: string, lastDate: string] {
  const firstDate = getDateStartingAt(start, timeZone);
  const dateAfterEnd = getDateStartingAt(
    roundToNearestMinutes(end, { nearestTo: 15 }),
    timeZone,
  );
  const lastDate = formatLocalDate(
    subDays(dateAfterEnd, 1, { in: tz('UTC') }),
    'UTC',
  );
  return [firstDate, lastDate < firstDate ? firstDate : lastDate];
}
