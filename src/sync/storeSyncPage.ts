import type {
  RecordOf,
  RecordType,
  SyncedRecordMetadata,
  SyncPage,
} from '@afterdial/contracts';
import { partition, pick } from 'es-toolkit';
import type { SqlWriter } from '../database/Database';
import { getAccountState } from '../repositories/accountStateRepository';
import { replaceContactReferences } from '../repositories/contactRepository';
import { saveNotice } from '../repositories/noticeRepository';
import { deleteRecords, saveRecords } from '../repositories/recordRepository';
import {
  deleteQueuedWrite,
  listQueuedWrites,
  type QueuedWrite,
} from '../repositories/writeQueueRepository';

type WritesByRecordId = Map<string, QueuedWrite>;

/** Stores pulled records. An unsent edit or delete is applied on top of them, never overwritten. */
async function storeRecords<Type extends RecordType>(
  transaction: SqlWriter,
  type: Type,
  records: (RecordOf<Type> & SyncedRecordMetadata)[],
  writes: WritesByRecordId,
): Promise<void> {
  const [deletedRecords, liveRecords] = partition(
    records,
    record => record.deleted,
  );
  const recordsToSave = liveRecords
    .filter(record => writes.get(record.id)?.operation !== 'delete')
    .map(record => {
      const write = writes.get(record.id);
      if (!write) {
        return record;
      }
      const updatedAt = [
        record.updatedAt,
        ...Object.values(write.edit?.editedAt ?? {}),
      ].reduce((latest, time) => (time > latest ? time : latest));
      return {
        ...record,
        ...write.edit?.changes,
        ...pick(write, ['logState', 'error', 'attempts', 'nextAttemptAt']),
        updatedAt,
      };
    });
  await saveRecords<Type>(transaction, type, recordsToSave);
  await deleteRecords(
    transaction,
    type,
    deletedRecords.map(record => record.id),
  );
}

/** Discards the unsent writes to events that have become read-only, which the server would refuse. */
async function discardReadOnlyWrites(
  transaction: SqlWriter,
  page: SyncPage,
  writes: WritesByRecordId,
): Promise<void> {
  for (const { id, readOnlyReason } of page.events) {
    const write = writes.get(id);
    if (write && readOnlyReason) {
      writes.delete(id);
      await deleteQueuedWrite(transaction, id);
      await saveNotice(transaction, {
        recordId: id,
        message: `“${write.title}” can now only be changed in your CRM, so your change wasn’t saved.`,
        createdAt: page.account.serverTime,
      });
    }
  }
}

/** Applies what a pulled record means for other rows: its notice, its unsent write and its replacement. */
async function updateRelatedRows(
  transaction: SqlWriter,
  page: SyncPage,
  writes: WritesByRecordId,
): Promise<void> {
  const { captureEnabledAt, clockOffsetMs } =
    await getAccountState(transaction);
  const installedAtMs = Date.parse(captureEnabledAt ?? '') + clockOffsetMs;

  for (const { id, deleted, mergedIntoId, notice } of [
    ...page.contacts,
    ...page.activities,
    ...page.tasks,
    ...page.events,
  ]) {
    // An older notice was meant for an earlier installation.
    if (notice && Date.parse(notice.createdAt) >= installedAtMs) {
      await saveNotice(transaction, { ...notice, recordId: id });
    }
    const write = writes.get(id);
    if (deleted && write) {
      await deleteQueuedWrite(transaction, id);
    }
    if (deleted && write?.edit) {
      await saveNotice(transaction, {
        recordId: id,
        message: `“${write.title}” was deleted in your CRM, so your change wasn’t saved.`,
        createdAt: page.account.serverTime,
      });
    }
    if (mergedIntoId) {
      await replaceContactReferences(transaction, id, mergedIntoId);
    }
  }
}

export async function storeSyncPage(
  transaction: SqlWriter,
  page: SyncPage,
): Promise<void> {
  const writes = new Map(
    (await listQueuedWrites(transaction)).map(write => [write.recordId, write]),
  );
  await discardReadOnlyWrites(transaction, page, writes);
  await storeRecords(transaction, 'contact', page.contacts, writes);
  await storeRecords(transaction, 'activity', page.activities, writes);
  await storeRecords(transaction, 'task', page.tasks, writes);
  await storeRecords(transaction, 'event', page.events, writes);
  await updateRelatedRows(transaction, page, writes);
}
