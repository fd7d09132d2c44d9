import {
  getFieldNames,
  mergeEdits,
  pickEdit,
  QUEUED_DELIVERY,
  type RecordEdit,
} from '@afterdial/contracts';
import { max } from 'date-fns';
import { isEqual } from 'es-toolkit';
import type { StoredRecord } from '../database/schema.ts';

/** Returns the values that an edit from the app gives `record`. Repeated and older changes are ignored. */
export function applyEdit<Fields extends object>(
  record: StoredRecord<Fields>,
  edit: RecordEdit<Fields>,
): Partial<StoredRecord<Fields>> {
  const { acceptedEdit } = record;
  const newerNames = getFieldNames(edit.changes).filter(
    name => (edit.editedAt[name] ?? '') > (acceptedEdit?.editedAt[name] ?? ''),
  );
  const newEdit = pickEdit(edit, newerNames);
  if (!newEdit) {
    return {};
  }

  // After a lost response the app does not know that its last value was stored. That value must
  // count as the previous one, or it would look like someone else's change in the CRM.
  for (const name of newerNames) {
    if (isEqual(record.fields[name], acceptedEdit?.changes[name])) {
      newEdit.previous[name] = record.fields[name];
    }
  }

  return {
    ...QUEUED_DELIVERY,
    fields: { ...record.fields, ...newEdit.changes },
    updatedAt: max([record.updatedAt, ...Object.values(newEdit.editedAt)]),
    unsentEdit: mergeEdits(record.unsentEdit, newEdit),
    acceptedEdit: { ...mergeEdits(acceptedEdit, newEdit), previous: {} },
  };
}
