import {
  getFieldNames,
  includeLinkedFields,
  pickEdit,
  type RecordEdit,
} from '@afterdial/contracts';
import { difference, isEqual } from 'es-toolkit';
import type { UpdateAttempt } from '../database/schema.ts';

/** Sorts before every timestamp, so a value that the app wrote itself wins no conflict. */
const WRITTEN_BY_APP = '';

interface ConflictResult<Fields> {
  winningChanges: Partial<Fields>;
  lostFieldNames: string[];
  changedAt: Record<string, string>;
}

/**
 * Returns for each field the latest time at which someone else can have set its value. A CRM has
 * one `crmUpdatedAt` for the whole record, which the app's own `lastAttempt` also moves.
 */
function getChangeTimes<Fields extends object>(
  crmFields: Fields,
  crmUpdatedAt: Date,
  lastAttempt: UpdateAttempt<Fields> | null,
): Record<string, string> {
  const changedAt: Record<string, string> = { ...lastAttempt?.changedAt };
  for (const name of getFieldNames(crmFields)) {
    if (isEqual(crmFields[name], lastAttempt?.changes[name])) {
      changedAt[name] = WRITTEN_BY_APP;
    } else if (!isEqual(crmFields[name], lastAttempt?.fields[name])) {
      changedAt[name] = crmUpdatedAt.toISOString();
    }
  }
  return changedAt;
}

/** Decides which changes of `edit` reach the CRM. Where both sides changed a field, the later one wins. */
export function resolveConflict<Fields extends object>(
  edit: RecordEdit<Fields>,
  crmFields: Fields,
  crmUpdatedAt: Date,
  lastAttempt: UpdateAttempt<Fields> | null,
): ConflictResult<Fields> {
  const changedAt = getChangeTimes(crmFields, crmUpdatedAt, lastAttempt);
  const editedNames = getFieldNames(edit.changes);
  const conflictingNames = editedNames.filter(name => {
    const isChangedInCrm =
      !isEqual(crmFields[name], edit.previous[name]) &&
      !isEqual(crmFields[name], edit.changes[name]);
    return (
      isChangedInCrm && (changedAt[name] ?? '') > (edit.editedAt[name] ?? '')
    );
  });
  const lostFieldNames = includeLinkedFields(conflictingNames, editedNames);
  return {
    winningChanges:
      pickEdit(edit, difference(editedNames, lostFieldNames))?.changes ?? {},
    lostFieldNames,
    changedAt,
  };
}
