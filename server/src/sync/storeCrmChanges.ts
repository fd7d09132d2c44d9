import {
  applyChanges,
  getContactId,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { max } from 'date-fns';
import { compact, isEqual } from 'es-toolkit';
import type { CrmChanges, CrmRecord } from '../connectors/CrmConnector.ts';
import type { Database } from '../database/schema.ts';
import {
  findRecordsByCrmId,
  listUnfinishedCreateIds,
  lockRecords,
} from '../records/recordQueries.ts';
import {
  upsertPulledRecords,
  type PulledRecord,
} from '../records/upsertPulledRecords.ts';
import { convertToAppFields, getAppId } from './contactReferences.ts';
import { storeRemovals } from './storeRemovals.ts';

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

  // In Dynamics the app's id is the CRM id, and a refused create can leave an unfinished row.
  const unfinishedIds = await listUnfinishedCreateIds(
    transaction,
    connectionId,
  );
  const latestRecords = [
    ...new Map(crmRecords.map(record => [record.crmId, record])).values(),
  ].filter(record => !unfinishedIds.has(record.crmId));
  const changedRecords = latestRecords.flatMap(
    ({ crmId, fields: crmFields, updatedAt }): PulledRecord[] => {
      const stored = storedRecords.get(crmId);
      const fields = applyChanges(
        convertToAppFields(connectionId, crmFields, storedRecords),
        stored?.unsentEdit ?? null,
      );
      if (stored) {
        const isLoggedActivity = stored.type === 'activity';
        const hasUnsentDelete = stored.deleted && stored.logState !== 'logged';
        const isUnchanged = !stored.deleted && isEqual(fields, stored.fields);
        if (isLoggedActivity || hasUnsentDelete || isUnchanged) {
          return [];
        }
      }
      const id = getAppId(connectionId, crmId, storedRecords);
      return [
        {
          id,
          type,
          crmId,
          fields,
          updatedAt: max([updatedAt, stored?.updatedAt ?? updatedAt]),
          deleted: false,
          mergedIntoId: null,
        },
      ];
    },
  );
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
