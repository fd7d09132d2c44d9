import { QUEUED_DELIVERY } from '@afterdial/contracts';
import { compact, uniqBy } from 'es-toolkit';
import type { CrmRemoval } from '../connectors/CrmConnector.ts';
import type { Database } from '../database/schema.ts';
import { updateAndEnqueue } from '../records/recordJobs.ts';
import { moveDependentRecords } from '../records/mergedContacts.ts';
import { findRecordsByCrmId } from '../records/recordQueries.ts';
import { upsertPulledRecords } from '../records/upsertPulledRecords.ts';
import { getAppId } from './contactReferences.ts';

/** Marks removed records as deleted; the caller holds the connection's lock. */
export async function storeRemovals(
  transaction: Database,
  connectionId: string,
  removals: CrmRemoval[],
): Promise<void> {
  if (removals.length === 0) {
    return;
  }
  const storedRecords = await findRecordsByCrmId(
    transaction,
    connectionId,
    compact(
      removals.flatMap(({ crmId, mergedIntoCrmId }) => [
        crmId,
        mergedIntoCrmId,
      ]),
    ),
  );

  const removedRecords = uniqBy(removals, removal => removal.crmId).flatMap(
    ({ crmId, mergedIntoCrmId }) => {
      const stored = storedRecords.get(crmId);
      if (!stored || stored.type === 'activity') {
        return [];
      }
      const mergedIntoId = mergedIntoCrmId
        ? getAppId(connectionId, mergedIntoCrmId, storedRecords)
        : stored.mergedIntoId;
      if (stored.deleted && stored.mergedIntoId === mergedIntoId) {
        return [];
      }
      // `deleted` on a record with an unsent write would be sent to the CRM as the user's delete.
      const deleted = stored.deleted || stored.logState === 'logged';
      return [{ ...stored, deleted, mergedIntoId }];
    },
  );
  await upsertPulledRecords(transaction, connectionId, removedRecords);

  for (const record of removedRecords) {
    if (record.mergedIntoId) {
      await moveDependentRecords(transaction, record);
    }
    if (!record.deleted) {
      // The job of its edit finds the record gone, tells the user and marks it deleted.
      await updateAndEnqueue(transaction, record, QUEUED_DELIVERY);
    }
  }
}
