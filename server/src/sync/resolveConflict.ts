import {
  getFieldNames,
  includeLinkedFields,
  pickEdit,
  type RecordEdit,
} from '@afterdial/contracts';
import { difference, isEqual } from 'es-toolkit';

interface ConflictResult<Fields> {
  winningChanges: Partial<Fields>;
  lostFieldNames: string[];
}

/** Decides which changes of `edit` reach the CRM. Where both sides changed a field, the later one wins. */
export function resolveConflict<Fields extends object>(
  edit: RecordEdit<Fields>,
  crmFields: Fields,
  crmUpdatedAt: Date,
): ConflictResult<Fields> {
  const editedNames = getFieldNames(edit.changes);
  const conflictingNames = editedNames.filter(name => {
    const isChangedInCrm =
      !isEqual(crmFields[name], edit.previous[name]) &&
      !isEqual(crmFields[name], edit.changes[name]);
    return (
      isChangedInCrm && crmUpdatedAt.toISOString() > (edit.editedAt[name] ?? '')
    );
  });
  const lostFieldNames = includeLinkedFields(conflictingNames, editedNames);
  return {
    winningChanges:
      pickEdit(edit, difference(editedNames, lostFieldNames))?.changes ?? {},
    lostFieldNames,
  };
}
