import type { Delivery, RecordOf, RecordType } from '@afterdial/contracts';
import type { SqlReader, SqlWriter } from '../database/Database';
import { findActivity, saveActivities } from './activityRepository';
import { findContact, saveContacts } from './contactRepository';
import { findTask, saveTasks } from './crmTaskRepository';
import { findEvent, saveEvents } from './eventRepository';

interface RecordTable<Type extends RecordType> {
  name: string;
  findRecord(database: SqlReader, id: string): Promise<RecordOf<Type> | null>;
  saveRecords(transaction: SqlWriter, records: RecordOf<Type>[]): Promise<void>;
}

const TABLES: { [Type in RecordType]: RecordTable<Type> } = {
  activity: {
    name: 'activities',
    findRecord: findActivity,
    saveRecords: saveActivities,
  },
  contact: {
    name: 'contacts',
    findRecord: findContact,
    saveRecords: saveContacts,
  },
  task: { name: 'tasks', findRecord: findTask, saveRecords: saveTasks },
  event: { name: 'events', findRecord: findEvent, saveRecords: saveEvents },
};

export function findRecord<Type extends RecordType>(
  database: SqlReader,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  return TABLES[type].findRecord(database, id);
}

export async function saveRecords<Type extends RecordType>(
  transaction: SqlWriter,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  if (records.length > 0) {
    await TABLES[type].saveRecords(transaction, records);
  }
}

export async function deleteRecords(
  transaction: SqlWriter,
  type: RecordType,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await transaction.execute(
      `DELETE FROM ${TABLES[type].name} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }
}

export function setRecordDelivery(
  transaction: SqlWriter,
  type: RecordType,
  id: string,
  delivery: Delivery,
): Promise<void> {
  return transaction.execute(
    `UPDATE ${TABLES[type].name} SET log_state = ?, error = ?, attempts = ?, next_attempt_at = ? WHERE id = ?`,
    [
      delivery.logState,
      delivery.error,
      delivery.attempts,
      delivery.nextAttemptAt,
      id,
    ],
  );
}
