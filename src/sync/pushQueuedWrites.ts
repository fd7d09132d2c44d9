import {
  getContactId,
  getNextAttemptAt,
  QUEUED_DELIVERY,
  subtractEdit,
  type Delivery,
} from '@afterdial/contracts';
import { hasBackendErrorKind, type BackendError } from '../api/BackendError';
import { saveNotice } from '../repositories/noticeRepository';
import {
  findRecord,
  setRecordDelivery,
} from '../repositories/recordRepository';
import {
  deleteQueuedWrite,
  findQueuedWrite,
  listDueWrites,
  saveQueuedWrite,
  type QueuedWrite,
} from '../repositories/writeQueueRepository';
import { setWriteDelivery } from './setWriteDelivery';
import type { SyncDependencies } from './SyncDependencies';

/** Removes from the queue what `sentWrite` has delivered. The record stays "queued" until the CRM has it. */
function completeWrite(
  { database }: SyncDependencies,
  sentWrite: QueuedWrite,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const write = await findQueuedWrite(transaction, sentWrite.recordId);
    if (write?.revision === sentWrite.revision) {
      await deleteQueuedWrite(transaction, write.recordId);
      await setRecordDelivery(
        transaction,
        write.recordType,
        write.recordId,
        QUEUED_DELIVERY,
      );
    } else if (write && write.operation !== 'delete') {
      await saveQueuedWrite(transaction, {
        ...write,
        operation: 'update',
        edit: subtractEdit(write.edit, sentWrite.edit),
      });
    }
  });
}

async function sendWrite(
  dependencies: SyncDependencies,
  crmConnectionId: string,
  write: QueuedWrite,
): Promise<void> {
  const { backend, database } = dependencies;
  const { recordType, recordId, operation, edit } = write;
  const record = await findRecord(database, recordType, recordId);
  const contactWrite = await findQueuedWrite(
    database,
    record && getContactId(record),
  );
  if (contactWrite?.operation === 'create') {
    // The server does not know the lead yet. This write stays due and uses no attempt.
    return;
  }

  if (operation === 'delete') {
    await backend.deleteRecord(crmConnectionId, recordType, recordId);
  }
  if (operation === 'create' && record) {
    await backend.createRecord(crmConnectionId, recordType, record);
  }
  // Also after a create: if an earlier attempt was stored, the server has ignored this one.
  if (edit && record) {
    await backend.updateRecord(crmConnectionId, recordType, recordId, edit);
  }
  await completeWrite(dependencies, write);
}

function getFailureDelivery(
  write: QueuedWrite,
  error: BackendError,
  now: Date,
): Delivery {
  const attempts = write.attempts + 1;
  const nextAttemptAt =
    error.kind === 'rejected' ? null : getNextAttemptAt(attempts, now);
  return {
    logState:
      error.kind === 'unreachable' && nextAttemptAt ? 'queued' : 'failed',
    error: error.message,
    attempts,
    nextAttemptAt: nextAttemptAt?.toISOString() ?? null,
  };
}

function recordFailedAttempts(
  { database, clock }: SyncDependencies,
  failedWrites: QueuedWrite[],
  error: BackendError,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const { recordId, revision } of failedWrites) {
      const write = await findQueuedWrite(transaction, recordId);
      if (write?.revision !== revision) {
        continue;
      }
      if (write.operation === 'delete' && error.kind === 'rejected') {
        // There is nothing to correct, and the next pull restores the record.
        await deleteQueuedWrite(transaction, recordId);
        await saveNotice(transaction, {
          recordId,
          message: `“${write.title}” can only be deleted in your CRM.`,
          createdAt: clock.getNow().toISOString(),
        });
      } else {
        await setWriteDelivery(
          transaction,
          write,
          getFailureDelivery(write, error, clock.getNow()),
        );
      }
    }
  });
}

/** Sends the writes that are due; the caller holds the sync lock. Throws when no further request can succeed. */
export async function pushQueuedWrites(
  dependencies: SyncDependencies,
  crmConnectionId: string,
): Promise<void> {
  const dueWrites = await listDueWrites(
    dependencies.database,
    dependencies.clock.getNow(),
  );
  for (const [index, write] of dueWrites.entries()) {
    try {
      await sendWrite(dependencies, crmConnectionId, write);
    } catch (error) {
      if (hasBackendErrorKind(error, ['transient', 'rejected'])) {
        await recordFailedAttempts(dependencies, [write], error);
        continue;
      }
      // The remaining writes share the attempt instead of each waiting for its own timeout.
      if (
        hasBackendErrorKind(error, ['unreachable']) &&
        (await dependencies.network.isOnline())
      ) {
        await recordFailedAttempts(dependencies, dueWrites.slice(index), error);
      }
      throw error;
    }
  }
}
