import { formatISO } from 'date-fns';

/** Returns the local date of `time` as "yyyy-MM-dd". `parseISO` is the inverse; `new Date` would read it as UTC. */
export function formatCalendarDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}
