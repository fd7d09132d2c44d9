import { QUEUED_DELIVERY } from '@afterdial/contracts';
import {
  findQueuedWrite,
  listQueuedWrites,
} from '../../repositories/writeQueueRepository';
import { setWriteDelivery } from '../../sync/setWriteDelivery';
import type { AppDependencies } from '../AppDependencies';
import { syncWithServer } from './runSyncCycle';

/** Restarts the retry schedule of one write, on the phone or on the server, whichever holds it. */
export async function retryWrite(
  dependencies: AppDependencies,
  recordId: string,
): Promise<void> {
  const isOnPhone = await dependencies.database.runTransaction(
    async transaction => {
      const write = await findQueuedWrite(transaction, recordId);
      if (write) {
        await setWriteDelivery(transaction, write, QUEUED_DELIVERY);
      }
      return write !== null;
    },
  );
  if (!isOnPhone) {
    await dependencies.backend.retryWrites({ recordId });
  }
  await syncWithServer(dependencies);
}

export async function retryAllWrites(
  dependencies: AppDependencies,
): Promise<void> {
  await dependencies.database.runTransaction(async transaction => {
    for (const write of await listQueuedWrites(transaction)) {
      await setWriteDelivery(transaction, write, QUEUED_DELIVERY);
    }
  });
  try {
    await dependencies.backend.retryWrites({});
  } finally {
    await syncWithServer(dependencies);
  }
}
