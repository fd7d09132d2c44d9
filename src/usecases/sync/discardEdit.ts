import {
  deleteQueuedWrite,
  findQueuedWrite,
} from '../../repositories/writeQueueRepository';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from './runSyncCycle';

/** Discards a record's failed edit on the server and on the phone. The pull then restores the record. */
export async function discardEdit(
  dependencies: AppDependencies,
  recordId: string,
): Promise<void> {
  const { backend, database } = dependencies;
  // A pull between the two steps would apply the phone's edit on top of the restored record.
  await dependencies.runWithSyncLock(async () => {
    await backend.discardEdit({ recordId });
    await database.runTransaction(async transaction => {
      const write = await findQueuedWrite(transaction, recordId);
      if (write?.logState === 'failed') {
        await deleteQueuedWrite(transaction, recordId);
      }
    });
  });
  await syncWithServer(dependencies);
}
