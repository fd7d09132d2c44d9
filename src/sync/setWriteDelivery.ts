import type { Delivery } from '@afterdial/contracts';
import type { SqlWriter } from '../database/Database';
import { setRecordDelivery } from '../repositories/recordRepository';
import {
  saveQueuedWrite,
  type QueuedWrite,
} from '../repositories/writeQueueRepository';

/** Stores `delivery` on the queue row, which schedules the write, and on the record, which shows it. */
export async function setWriteDelivery(
  transaction: SqlWriter,
  write: QueuedWrite,
  delivery: Delivery,
): Promise<void> {
  await saveQueuedWrite(transaction, { ...write, ...delivery });
  await setRecordDelivery(
    transaction,
    write.recordType,
    write.recordId,
    delivery,
  );
}
