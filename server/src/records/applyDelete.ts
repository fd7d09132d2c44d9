import { QUEUED_DELIVERY } from '@afterdial/contracts';
import type { StoredRecord } from '../database/schema.ts';
import { buildNotice } from './buildNotice.ts';

/** Returns the values that a delete from the app gives `record`. A logged activity is kept. */
export function applyDelete(
  record: StoredRecord,
  now: Date,
): Partial<StoredRecord> {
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
