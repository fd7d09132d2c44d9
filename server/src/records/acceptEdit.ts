import type { RecordEdit, RecordFields } from '@afterdial/contracts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';
import { applyEdit } from './applyEdit.ts';
import { buildNotice } from './buildNotice.ts';
import { updateAndEnqueue } from './recordJobs.ts';
import { followMerges } from './mergedContacts.ts';
import { findRecord } from './recordQueries.ts';
import { findEditViolation, type RuleViolation } from './recordRules.ts';
import type { WriteTarget } from './runWrite.ts';

export async function acceptEdit(
  transaction: Database,
  { connection, type, id }: WriteTarget,
  edit: RecordEdit<RecordFields>,
  now: Date,
): Promise<RuleViolation | null> {
  const connectionId = connection.id;
  const record: StoredRecord | undefined = await findRecord(transaction, {
    connectionId,
    id,
  });
  if (record?.type !== type) {
    throw new HttpError(
      404,
      'notFound',
      `id: no ${type} has the id "${id}".`,
      'id',
    );
  }
  if (record.deleted) {
    await updateAndEnqueue(transaction, record, {
      notice: buildNotice(
        record,
        'was deleted, so your change wasn’t saved.',
        now,
      ),
    });
    return null;
  }

  const changes = await followMerges(transaction, connectionId, edit.changes);
  const violation = findEditViolation(
    record.fields,
    changes,
    connection.crmType,
  );
  await updateAndEnqueue(
    transaction,
    record,
    violation ? {} : applyEdit(record, { ...edit, changes }),
  );
  return violation;
}
