import { differenceInSeconds } from 'date-fns';
import { findOpenVisit, saveVisit } from '../../repositories/visitRepository';
import { queueUpdate, type WriteTransaction } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

/** A longer visit is a forgotten check-out, and its real duration is unknown. */
const MAX_VISIT_DURATION_SEC = 12 * 3600;

export type CheckOutResult =
  | { status: 'recorded'; durationSec: number }
  | { status: 'noOpenVisit' | 'tooLong' };

export async function closeOpenVisit(
  transaction: WriteTransaction,
  now: Date,
): Promise<CheckOutResult> {
  const visit = await findOpenVisit(transaction);
  if (!visit) {
    return { status: 'noOpenVisit' };
  }
  await saveVisit(transaction, { ...visit, checkOutAt: now.toISOString() });
  const durationSec = Math.max(0, differenceInSeconds(now, visit.checkInAt));
  if (durationSec > MAX_VISIT_DURATION_SEC) {
    return { status: 'tooLong' };
  }
  await queueUpdate(transaction, 'activity', visit.activityId, { durationSec });
  return { status: 'recorded', durationSec };
}

/** Closes the open visit and adds its duration to the activity that the check-in logged. */
export function checkOut(
  dependencies: AppDependencies,
): Promise<CheckOutResult> {
  return commitWrites(dependencies, transaction =>
    closeOpenVisit(transaction, dependencies.clock.getNow()),
  );
}
