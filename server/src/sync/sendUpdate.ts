import {
  applyChanges,
  CRM_NAMES,
  getContactId,
  LOGGED_DELIVERY,
  QUEUED_DELIVERY,
  subtractEdit,
  type ActivityFields,
  type RecordFields,
} from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import type { CrmSyncedRecordClient } from '../connectors/CrmConnector.ts';
import type { StoredRecord } from '../database/schema.ts';
import { buildNotice } from '../records/buildNotice.ts';
import { findRecordsByCrmId, updateRecord } from '../records/recordQueries.ts';
import { convertToAppFields, convertToCrmWrite } from './contactReferences.ts';
import type { JobContext } from './JobContext.ts';
import { resolveConflict } from './resolveConflict.ts';

/** Marks the edit of `sentRecord` as sent. A write that arrived meanwhile has its own job. */
async function completeUpdate(
  { database }: JobContext,
  sentRecord: StoredRecord,
  outcome: Partial<StoredRecord>,
): Promise<void> {
  await database.transaction().execute(transaction =>
    updateRecord(transaction, sentRecord, current => {
      const unsentEdit = subtractEdit(
        current.unsentEdit,
        sentRecord.unsentEdit,
      );
      return {
        ...(unsentEdit || current.deleted ? QUEUED_DELIVERY : LOGGED_DELIVERY),
        ...outcome,
        fields: applyChanges(outcome.fields ?? current.fields, unsentEdit),
        unsentEdit,
      };
    }),
  );
}

export async function sendActivityUpdate(
  job: JobContext,
  record: StoredRecord<ActivityFields>,
  crmId: string,
): Promise<void> {
  await job.connector.activities.overwrite(
    crmId,
    await convertToCrmWrite(job, record.id, record.fields),
  );
  await completeUpdate(job, record, {});
}

/** Sends the edit of a contact, task or event, after resolving it against the CRM's current values. */
export async function sendSyncedRecordUpdate<Fields extends RecordFields>(
  job: JobContext,
  record: StoredRecord<Fields>,
  crmId: string,
  client: CrmSyncedRecordClient<Fields>,
): Promise<void> {
  const { connectionId, unsentEdit } = record;
  if (!unsentEdit) {
    return completeUpdate(job, record, {});
  }
  const crmName = CRM_NAMES[job.connection.crmType];
  const [crmRecord] = await client.read([crmId]);
  if (!crmRecord) {
    const notice = buildNotice(
      record,
      `is no longer in ${crmName}, so your change wasn’t saved.`,
      job.getNow(),
    );
    return completeUpdate(job, record, { deleted: true, notice });
  }

  const contacts = await findRecordsByCrmId(
    job.database,
    connectionId,
    compact([getContactId(crmRecord.fields)]),
  );
  const currentFields = convertToAppFields(
    connectionId,
    crmRecord.fields,
    contacts,
  );
  const { winningChanges, lostFieldNames } = resolveConflict(
    unsentEdit,
    currentFields,
    crmRecord.updatedAt,
  );
  const write = await convertToCrmWrite(job, record.id, winningChanges);
  await client.update(crmRecord, {
    ...write,
    fields: { ...crmRecord.fields, ...write.fields },
  });

  await completeUpdate(job, record, {
    fields: { ...currentFields, ...winningChanges },
    notice:
      lostFieldNames.length > 0
        ? buildNotice(
            record,
            `was changed later in ${crmName}, so that change was kept instead of yours.`,
            job.getNow(),
          )
        : null,
  });
}
