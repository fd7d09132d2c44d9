import {
  applyChanges,
  CRM_NAMES,
  getContactId,
  LOGGED_DELIVERY,
  QUEUED_DELIVERY,
  subtractEdit,
  type RecordFields,
} from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import type { CrmSyncedRecordClient } from '../connectors/CrmConnector.ts';
import { CrmRecordDeletedError } from '../connectors/CrmRecordDeletedError.ts';
import type { StoredRecord, TypedStoredRecord } from '../database/schema.ts';
import { buildNotice } from '../records/buildNotice.ts';
import {
  findRecordsByCrmId,
  setRecordValues,
  updateRecord,
} from '../records/recordQueries.ts';
import { convertToAppFields, convertToCrmWrite } from './contactReferences.ts';
import { CLIENT_NAMES, type JobContext } from './JobContext.ts';
import { resolveConflict } from './resolveConflict.ts';

/** Marks the edit of `sentRecord` as sent. A write that arrived meanwhile has its own job. */
async function completeUpdate(
  { database }: JobContext,
  sentRecord: StoredRecord,
  values: Partial<StoredRecord>,
): Promise<void> {
  await database.transaction().execute(transaction =>
    updateRecord(transaction, sentRecord, current => {
      const unsentEdit = subtractEdit(
        current.unsentEdit,
        sentRecord.unsentEdit,
      );
      return {
        ...(unsentEdit || current.deleted ? QUEUED_DELIVERY : LOGGED_DELIVERY),
        ...values,
        fields: applyChanges(values.fields ?? current.fields, unsentEdit),
        unsentEdit,
      };
    }),
  );
}

/** Also discards a write that arrived meanwhile, whose job would treat `deleted` as the user's delete. */
async function discardEditOfDeletedRecord(
  { database, connection, getNow }: JobContext,
  record: StoredRecord,
): Promise<void> {
  const notice = buildNotice(
    record,
    `is no longer in ${CRM_NAMES[connection.crmType]}, so your change wasn’t saved.`,
    getNow(),
  );
  await database.transaction().execute(transaction =>
    updateRecord(transaction, record, () => ({
      ...LOGGED_DELIVERY,
      deleted: true,
      unsentEdit: null,
      notice,
    })),
  );
}

/** Sends the edit of a contact, task or event, after resolving it against the CRM's current values. */
async function sendSyncedRecordUpdate<Fields extends RecordFields>(
  job: JobContext,
  record: StoredRecord<Fields>,
  crmId: string,
  client: CrmSyncedRecordClient<Fields>,
): Promise<void> {
  const { connectionId } = record;
  const [crmRecord] = await client.read([crmId]);
  if (!crmRecord) {
    return discardEditOfDeletedRecord(job, record);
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
  if (!record.unsentEdit) {
    // Pulls have skipped the record, for example while its refused delete was unsent.
    return completeUpdate(job, record, { fields: currentFields });
  }

  const { winningChanges, lostFieldNames, changedAt } = resolveConflict(
    record.unsentEdit,
    currentFields,
    crmRecord.updatedAt,
    record.updateAttempt,
  );
  const write = await convertToCrmWrite(job, record.id, winningChanges);
  const updateAttempt = {
    fields: currentFields,
    changedAt,
    changes: winningChanges,
  };
  await setRecordValues(job.database, record, { updateAttempt });
  await client.update(crmRecord, {
    ...write,
    fields: { ...crmRecord.fields, ...write.fields },
  });

  const fields = { ...currentFields, ...winningChanges };
  await completeUpdate(job, record, {
    fields,
    updateAttempt: { ...updateAttempt, fields },
    ...(lostFieldNames.length > 0 && {
      notice: buildNotice(
        record,
        `was changed later in ${CRM_NAMES[job.connection.crmType]}, so that change was kept instead of yours.`,
        job.getNow(),
      ),
    }),
  });
}

export async function sendUpdate(
  job: JobContext,
  record: TypedStoredRecord,
  crmId: string,
): Promise<void> {
  const { connector } = job;
  const { id, type, fields } = record;
  try {
    if (type === 'activity') {
      await connector.activities.overwrite(
        crmId,
        await convertToCrmWrite(job, id, fields),
      );
      await completeUpdate(job, record, {});
    } else {
      await sendSyncedRecordUpdate<RecordFields>(
        job,
        record,
        crmId,
        connector[CLIENT_NAMES[type]],
      );
    }
  } catch (error) {
    if (!(error instanceof CrmRecordDeletedError)) {
      throw error;
    }
    await discardEditOfDeletedRecord(job, record);
  }
}
