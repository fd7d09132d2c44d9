import {
  applyChanges,
  getContactId,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { max } from 'date-fns';
import { compact, isEqual } from 'es-toolkit';
import type { CrmChanges, CrmRecord } from '../connectors/CrmConnector.ts';
import type { Database, StoredRecord } from '../database/schema.ts';
import {
  findRecordsByCrmId,
  listInterruptedCreates,
  lockRecords,
} from '../records/recordQueries.ts';
import {
  upsertPulledRecords,
  type PulledRecord,
} from '../records/upsertPulledRecords.ts';
import { convertToAppFields, getAppId } from './contactReferences.ts';
import { storeRemovals } from './storeRemovals.ts';

function needsUpdate(stored: StoredRecord, fields: RecordFields): boolean {
  const isLoggedActivity = stored.type === 'activity';
  const hasUnsentDelete = stored.deleted && stored.logState !== 'logged';
  const isUnchanged = !stored.deleted && isEqual(fields, stored.fields);
  return !isLoggedActivity && !hasUnsentDelete && !isUnchanged;
}

async function storeRecords(
  transaction: Database,
  connectionId: string,
  type: RecordType,
  crmRecords: CrmRecord<RecordFields>[],
): Promise<void> {
  if (crmRecords.length === 0) {
    return;
  }
  const crmIds = compact(
    crmRecords.flatMap(({ crmId, fields }) => [crmId, getContactId(fields)]),
  );
  const storedRecords = await findRecordsByCrmId(
    transaction,
    connectionId,
    crmIds,
  );

  // A page can repeat a record, and its last copy is the newest.
  const crmRecordsById = new Map(
    crmRecords.map(record => [record.crmId, record]),
  );
  // In Dynamics the app's id is the CRM id, and a refused create can leave an unfinished row.
  for (const { id } of await listInterruptedCreates(
    transaction,
    connectionId,
  )) {
    crmRecordsById.delete(id);
  }

  const changedRecords: PulledRecord[] = [];
  for (const [crmId, { fields: crmFields, updatedAt }] of crmRecordsById) {
    const stored = storedRecords.get(crmId);
    const fields = applyChanges(
      convertToAppFields(connectionId, crmFields, storedRecords),
      stored?.unsentEdit ?? null,
    );
    if (!stored || needsUpdate(stored, fields)) {
      changedRecords.push({
        id: getAppId(connectionId, crmId, storedRecords),
        type,
        crmId,
        fields,
        updatedAt: max([updatedAt, stored?.updatedAt ?? updatedAt]),
        deleted: false,
        mergedIntoId: null,
      });
    }
  }
  await upsertPulledRecords(transaction, connectionId, changedRecords);
}

/** Stores what differs from the server's copy. An unsent edit or delete from the app is kept. */
export async function storeCrmChanges(
  transaction: Database,
  connectionId: string,
  changes: CrmChanges,
): Promise<void> {
  await lockRecords(transaction, connectionId);
  await storeRecords(transaction, connectionId, 'contact', changes.contacts);
  await storeRecords(transaction, connectionId, 'task', changes.tasks);
  await storeRecords(transaction, connectionId, 'event', changes.events);
  await storeRemovals(transaction, connectionId, changes.removals);
}
