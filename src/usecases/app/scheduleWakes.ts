import { differenceInMilliseconds, minutesToMilliseconds } from 'date-fns';
import { getDeadlines } from '../../repositories/deadlineRepository';
import type { Wake } from '../../services/WakeScheduler';
import type { AppDependencies } from '../AppDependencies';
import { isAppReady } from './isAppReady';

/** Android's minimum. This wake finds the calls whose broadcast a battery manager has dropped. */
const PERIODIC_INTERVAL_MINUTES = 15;

/** Work that is already due is normally in progress, and its wake matters only if the process dies. */
const OVERDUE_DELAY_MS = 30_000;

/** Makes the system's scheduled wakes agree with the deadlines in the database. */
export async function scheduleWakes(
  dependencies: AppDependencies,
): Promise<void> {
  const { authStore, clock, database, wakeScheduler } = dependencies;
  const { autoLogAt, sendAt } = await getDeadlines(database, clock.getNow());

  function setWake(
    name: string,
    dueAt: string | null,
    { requiresNetwork }: Pick<Wake, 'requiresNetwork'>,
  ): Promise<void> {
    if (dueAt === null || !isAppReady(dependencies)) {
      return wakeScheduler.cancelWake(name);
    }
    const remainingMs = differenceInMilliseconds(dueAt, clock.getNow());
    return wakeScheduler.scheduleWake(name, {
      requiresNetwork,
      delayMs: remainingMs > 0 ? remainingMs : OVERDUE_DELAY_MS,
    });
  }

  await Promise.all([
    setWake('autoLog', autoLogAt, { requiresNetwork: false }),
    setWake('send', sendAt, { requiresNetwork: true }),
    // Also without an entitlement, because only a sync learns that it was renewed.
    authStore.getState().token
      ? wakeScheduler.schedulePeriodicWake(
          'periodic',
          minutesToMilliseconds(PERIODIC_INTERVAL_MINUTES),
        )
      : wakeScheduler.cancelWake('periodic'),
  ]);
}
