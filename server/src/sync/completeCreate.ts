import {
  LOGGED_DELIVERY,
  mergeEdits,
  QUEUED_DELIVERY,
  subtractEdit,
} from '@afterdial/contracts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { enqueueIfQueued } from '../records/recordJobs.ts';
import { moveDependentRecords } from '../records/mergedContacts.ts';
import {
  findRecord,
  listDependentRecords,
  updateRecord,
} from '../records/recordQueries.ts';
import { deriveAppId } from './contactReferences.ts';

/** Deletes and returns the copy of `record` that a pull has stored under `crmId`, if there is one. */
async function deletePulledCopy(
  transaction: Database,
  record: StoredRecord,
  crmId: string,
): Promise<StoredRecord | null> {
  const { connectionId } = record;
  const copy = await findRecord(transaction, {
    connectionId,
    id: deriveAppId(connectionId, crmId),
  });
  if (!copy) {
    return null;
  }
  const deletedCopy = await updateRecord(transaction, copy, () => ({
    ...LOGGED_DELIVERY,
    crmId: null,
    deleted: true,
    mergedIntoId: record.type === 'contact' ? record.id : null,
  }));
  await moveDependentRecords(transaction, copy);
  return deletedCopy;
}

/**
 * Stores the outcome of a create, then enqueues what waited for it: a later edit or delete, and the
 * writes that refer to a lead. `crmId` is null for a record that was deleted before it reached the CRM.
 */
export function completeCreate(
  database: Database,
  record: StoredRecord,
  crmId: string | null,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const copy = crmId
      ? await deletePulledCopy(transaction, record, crmId)
      : null;
    // The update job sends the copy's edit and reads the values that only the copy has received.
    const replacesCopy = copy?.type === record.type;
    const linkedRecord = await updateRecord(transaction, record, current => {
      const laterEdit = subtractEdit(
        current.unsentEdit,
        current.createAttempt?.edit ?? null,
      );
      const needsJob =
        crmId !== null &&
        (laterEdit !== null || current.deleted || replacesCopy);
      return {
        ...(needsJob ? QUEUED_DELIVERY : LOGGED_DELIVERY),
        crmId,
        unsentEdit:
          replacesCopy && copy.unsentEdit
            ? mergeEdits(laterEdit, copy.unsentEdit)
            : laterEdit,
        createAttempt: null,
      };
    });

    const dependentRecords =
      record.type === 'contact'
        ? await listDependentRecords(transaction, record)
        : [];
    for (const waitingRecord of [linkedRecord, ...dependentRecords]) {
      await enqueueIfQueued(transaction, waitingRecord);
    }
  });
}
