import { differenceInMilliseconds } from 'date-fns';
import { findLastVisitChangeTime } from '../../repositories/visitRepository';
import type { AppDependencies } from '../AppDependencies';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Check in and Check out replace each other on the screen, so the second tap of a double tap would hit the other. */
export async function hasRecentVisitChange({
  clock,
  database,
}: AppDependencies): Promise<boolean> {
  const now = clock.getNow();
  const changedAt = await findLastVisitChangeTime(database);
  return (
    changedAt !== null &&
    Math.abs(differenceInMilliseconds(now, changedAt)) < DOUBLE_TAP_INTERVAL_MS
  );
}
