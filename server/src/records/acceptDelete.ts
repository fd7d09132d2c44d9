import { QUEUED_DELIVERY } from '@afterdial/contracts';
import type { Database, StoredRecord } from '../database/schema.ts';
import { buildNotice } from './buildNotice.ts';
import { updateAndEnqueue } from './recordJobs.ts';
import { findRecord } from './recordQueries.ts';
import { findDeleteViolation, type RuleViolation } from './recordRules.ts';
import type { WriteTarget } from './runWrite.ts';

/** Returns the values that a delete from the app gives `record`. A logged activity is kept. */
function applyDelete(record: StoredRecord, now: Date): Partial<StoredRecord> {
  if (record.deleted) {
    return {};
  }
  if (record.type === 'activity' && record.crmId !== null) {
    return {
      notice: buildNotice(
        record,
        'was already logged, so it wasn’t deleted.',
        now,
      ),
    };
  }
  return { ...QUEUED_DELIVERY, deleted: true, notice: null };
}

export async function acceptDelete(
  transaction: Database,
  { connection, type, id }: WriteTarget,
  now: Date,
): Promise<RuleViolation | null> {
  const key = { connectionId: connection.id, id };
  const record = await findRecord(transaction, key);
  if (record?.type !== type) {
    // A create request that timed out on the phone can still arrive.
    await transaction
      .insertInto('deletedIds')
      .values(key)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return null;
  }

  const violation = findDeleteViolation(record.fields);
  await updateAndEnqueue(
    transaction,
    record,
    violation ? {} : applyDelete(record, now),
  );
  return violation;
}
