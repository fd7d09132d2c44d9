import {
  createEdit,
  getContactId,
  getRecordTitle,
  mergeEdits,
  QUEUED_DELIVERY,
  type FieldsByRecordType,
  type RecordFields,
  type RecordOf,
  type RecordType,
} from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { UserError } from '../domain/UserError';
import { findCurrentContact } from '../repositories/contactRepository';
import {
  deleteRecords,
  findRecord,
  saveRecords,
} from '../repositories/recordRepository';
import {
  findQueuedWrite,
  saveQueuedWrite,
  type QueuedWrite,
} from '../repositories/writeQueueRepository';

/** A transaction in which records change together with their queue rows. */
export interface WriteTransaction extends SqlWriter {
  /** The current time on the server's clock, so that a wrong device clock decides no conflict. */
  serverNow: Date;
}

async function mergeIntoQueue(
  transaction: SqlWriter,
  recordType: RecordType,
  record: RecordFields & { id: string },
  { operation, edit }: Pick<QueuedWrite, 'operation' | 'edit'>,
): Promise<void> {
  const queuedWrite = await findQueuedWrite(transaction, record.id);
  await saveQueuedWrite(transaction, {
    ...QUEUED_DELIVERY,
    recordId: record.id,
    recordType,
    title: getRecordTitle(record),
    operation:
      operation === 'update'
        ? (queuedWrite?.operation ?? operation)
        : operation,
    edit: edit && mergeEdits(queuedWrite?.edit ?? null, edit),
    revision: (queuedWrite?.revision ?? 0) + 1,
  });
}

/** A lead can be converted, merged or discarded while a form that refers to it is open. */
async function resolveContactId<Fields extends object>(
  database: SqlReader,
  fields: Fields,
): Promise<Fields> {
  const contact = await findCurrentContact(database, getContactId(fields));
  return contact ? { ...fields, contactId: contact.id } : fields;
}

export async function queueCreate<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  id: string,
  fields: FieldsByRecordType[Type],
): Promise<void> {
  const record: RecordOf<Type> = {
    ...(await resolveContactId(transaction, fields)),
    ...QUEUED_DELIVERY,
    id,
    crmId: null,
    updatedAt: transaction.serverNow.toISOString(),
  };
  await saveRecords(transaction, type, [record]);
  await mergeIntoQueue(transaction, type, record, {
    operation: 'create',
    edit: null,
  });
}

/** Pass only the fields that the user changed: any other would undo a change pulled meanwhile. */
export async function queueUpdate<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  id: string,
  newValues: Partial<FieldsByRecordType[Type]>,
): Promise<void> {
  const record = await findRecord(transaction, type, id);
  if (!record) {
    throw new UserError(
      'This was deleted in your CRM, so your change wasn’t saved.',
    );
  }
  // The server ignores an edit that is not later than the previous one, even if the clock went back.
  const updatedAt = new Date(
    Math.max(transaction.serverNow.getTime(), Date.parse(record.updatedAt) + 1),
  ).toISOString();
  const edit = createEdit<FieldsByRecordType[Type]>(
    record,
    await resolveContactId(transaction, newValues),
    updatedAt,
  );
  if (!edit) {
    return;
  }
  const editedRecord = {
    ...record,
    ...edit.changes,
    ...QUEUED_DELIVERY,
    updatedAt,
  };
  await saveRecords<Type>(transaction, type, [editedRecord]);
  await mergeIntoQueue(transaction, type, editedRecord, {
    operation: 'update',
    edit,
  });
}

export async function queueDelete(
  transaction: WriteTransaction,
  type: RecordType,
  id: string,
): Promise<void> {
  const record = await findRecord(transaction, type, id);
  if (record) {
    await deleteRecords(transaction, type, [id]);
    // Also replaces an unsent create, which the server may have stored before its response was lost.
    await mergeIntoQueue(transaction, type, record, {
      operation: 'delete',
      edit: null,
    });
  }
}
