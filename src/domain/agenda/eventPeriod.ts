import type { EventTimes } from '@afterdial/contracts';
import {
  addDays,
  addMilliseconds,
  differenceInCalendarDays,
  differenceInMilliseconds,
  isSameDay,
  parseISO,
  setHours,
  startOfDay,
  subMinutes,
} from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { formatCalendarDate } from '../formatting/formatCalendarDate';

const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;

/** An event's times as the pickers hold them. The times of day are kept while `isAllDay` hides them. */
export const periodSchema = z.object({
  isAllDay: z.boolean(),
  start: z.date(),
  end: z.date(),
});

export type EventPeriod = z.infer<typeof periodSchema>;

/** Returns the next full hour when the calendar date `day` is today, and otherwise its morning. */
export function getDefaultEventStart(day: string, now: Date): Date {
  const dayStart = parseISO(day);
  return setHours(
    dayStart,
    isSameDay(dayStart, now)
      ? Math.min(now.getHours() + 1, LAST_HOUR)
      : DEFAULT_START_HOUR,
  );
}

/** Moves the end along with the start, so that the duration stays. */
export function movePeriod(period: EventPeriod, start: Date): EventPeriod {
  const end = period.isAllDay
    ? addDays(period.end, differenceInCalendarDays(start, period.start))
    : addMilliseconds(
        period.end,
        differenceInMilliseconds(start, period.start),
      );
  return { ...period, start, end };
}

/** An end at midnight moves back by a minute, because an all-day event includes the date of its end. */
export function setAllDay(
  { start, end }: EventPeriod,
  isAllDay: boolean,
): EventPeriod {
  const endsAtMidnight = end > start && isEqual(end, startOfDay(end));
  return {
    isAllDay,
    start,
    end: isAllDay && endsAtMidnight ? subMinutes(end, 1) : end,
  };
}

export function convertToPeriod({
  isAllDay,
  start,
  end,
}: EventTimes): EventPeriod {
  return isAllDay
    ? {
        isAllDay,
        start: setHours(parseISO(start), DEFAULT_START_HOUR),
        end: setHours(parseISO(end), DEFAULT_START_HOUR + 1),
      }
    : { isAllDay, start: parseISO(start), end: parseISO(end) };
}

// `startOfMinute` works in local time and would move a time in the repeated hour of a 25-hour day.
function formatWholeMinute(time: Date): string {
  const minuteCount = Math.floor(time.getTime() / millisecondsInMinute);
  return new Date(minuteCount * millisecondsInMinute).toISOString();
}

export function convertToTimes({
  isAllDay,
  start,
  end,
}: EventPeriod): EventTimes {
  const formatBoundary = isAllDay ? formatCalendarDate : formatWholeMinute;
  return { isAllDay, start: formatBoundary(start), end: formatBoundary(end) };
}
