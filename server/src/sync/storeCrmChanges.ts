import {
  applyChanges,
  getContactId,
  type RecordFields,
  type RecordType,
} from '@afterdial/contracts';
import { max } from 'date-fns';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import type {
  CrmChanges,
  CrmRecord,
  CrmRemoval,
} from '../connectors/CrmConnector.ts';
import type { Database } from '../database/schema.ts';
import {
  allocateVersions,
  findRecordsByCrmId,
  listRecordsByContactId,
} from '../records/recordQueries.ts';
import {
  upsertPulledRecords,
  type PulledRecord,
} from '../records/upsertPulledRecords.ts';
import { convertToAppFields, getAppId } from './contactReferences.ts';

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

  const latestRecords = [
    ...new Map(crmRecords.map(record => [record.crmId, record])).values(),
  ];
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

async function storeRemovals(
  transaction: Database,
  connectionId: string,
  removals: CrmRemoval[],
): Promise<void> {
  if (removals.length === 0) {
    return;
  }
  const crmIds = compact(
    removals.flatMap(({ crmId, mergedIntoCrmId }) => [crmId, mergedIntoCrmId]),
  );
  const storedRecords = await findRecordsByCrmId(
    transaction,
    connectionId,
    crmIds,
  );

  const removedRecords = uniqBy(removals, removal => removal.crmId).flatMap(
    ({ crmId, mergedIntoCrmId }): PulledRecord[] => {
      const stored = storedRecords.get(crmId);
      const mergedIntoId =
        mergedIntoCrmId &&
        getAppId(connectionId, mergedIntoCrmId, storedRecords);
      if (
        !stored ||
        stored.type === 'activity' ||
        (stored.deleted && stored.mergedIntoId === mergedIntoId)
      ) {
        return [];
      }
      // The job of a queued edit finds the record gone, tells the user and marks it deleted.
      const hasQueuedEdit =
        stored.unsentEdit !== null && stored.logState === 'queued';
      return [
        { ...stored, deleted: stored.deleted || !hasQueuedEdit, mergedIntoId },
      ];
    },
  );
  await upsertPulledRecords(transaction, connectionId, removedRecords);

  for (const { id, mergedIntoId } of removedRecords.filter(
    record => record.mergedIntoId,
  )) {
    const dependentRecords = await listRecordsByContactId(
      transaction,
      connectionId,
      id,
    );
    await upsertPulledRecords(
      transaction,
      connectionId,
      dependentRecords.map(record => ({
        ...record,
        fields: { ...record.fields, contactId: mergedIntoId },
      })),
    );
  }
}

/** Stores what differs from the server's copy. An unsent edit or delete from the app is kept. */
export async function storeCrmChanges(
  transaction: Database,
  connectionId: string,
  changes: CrmChanges,
): Promise<void> {
  // Takes the connection's lock before any record is read.
  await allocateVersions(transaction, connectionId, 0);
  await storeRecords(transaction, connectionId, 'contact', changes.contacts);
  await storeRecords(transaction, connectionId, 'task', changes.tasks);
  await storeRecords(transaction, connectionId, 'event', changes.events);
  await storeRemovals(transaction, connectionId, changes.removals);
}
