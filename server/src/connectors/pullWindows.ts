import { subDays, subMinutes } from 'date-fns';

const HISTORY_DAYS = 90;
const DELTA_OVERLAP_MINUTES = 10;

/** Completed tasks and past events are in the sync scope from this time on. */
export function getHistoryStart(now: Date): Date {
  return subDays(now, HISTORY_DAYS);
}

/** A delta pull overlaps the previous pull, because a row can become visible after its timestamp. */
export function getDeltaStart(previousPullStartedAt: string): Date {
  return subMinutes(previousPullStartedAt, DELTA_OVERLAP_MINUTES);
}
