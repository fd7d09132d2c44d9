import { addMilliseconds } from 'date-fns';
import type { WriteTransaction } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from './runSyncCycle';

/** Runs `work` in one transaction, then starts sending what it has queued. It does not wait for the network. */
export async function commitWrites<Result>(
  dependencies: AppDependencies,
  work: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const { authStore, clock, database } = dependencies;
  const serverNow = addMilliseconds(
    clock.getNow(),
    authStore.getState().clockOffsetMs,
  );
  const result = await database.runTransaction(transaction =>
    work({ ...transaction, serverNow }),
  );
  syncWithServer(dependencies).catch(dependencies.reportError);
  return result;
}
