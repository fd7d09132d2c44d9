import { subDays } from 'date-fns';

const HISTORY_DAYS = 90;

/** Completed tasks and past events are in the sync scope from this time on. */
export function getHistoryStart(now: Date): Date {
  return subDays(now, HISTORY_DAYS);
}
