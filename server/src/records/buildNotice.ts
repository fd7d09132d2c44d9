import { getRecordTitle, type RecordNotice } from '@afterdial/contracts';
import type { StoredRecord } from '../database/schema.ts';

/** `predicate` completes a sentence whose subject is the record's title. */
export function buildNotice(
  record: StoredRecord,
  predicate: string,
  now: Date,
): RecordNotice {
  return {
    message: `“${getRecordTitle(record.fields)}” ${predicate}`,
    createdAt: now.toISOString(),
  };
}
