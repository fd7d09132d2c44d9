import { isEqual, pick } from 'es-toolkit';

/** Changed fields with the value that each had before and the time of each change. */
export interface RecordEdit<Fields> {
  changes: Partial<Fields>;
  previous: Partial<Fields>;
  /** By field name, on the server's clock. */
  editedAt: Record<string, string>;
}

type FieldName<Fields> = Extract<keyof Fields, string>;

export const EVENT_TIME_FIELDS = ['isAllDay', 'start', 'end'];

/** `Object.keys` with the key type of `fields`. */
export function getFieldNames<Fields extends object>(
  fields: Fields,
): FieldName<Fields>[] {
  return Object.keys(fields).filter(
    (name): name is FieldName<Fields> => name in fields,
  );
}

/** Adds the rest of an event's time fields when `names` has one, because they count as one field. */
export function includeLinkedFields<Name extends string>(
  names: Name[],
  candidateNames: Name[],
): Name[] {
  const hasTimeField = names.some(name => EVENT_TIME_FIELDS.includes(name));
  return candidateNames.filter(
    name =>
      names.includes(name) ||
      (hasTimeField && EVENT_TIME_FIELDS.includes(name)),
  );
}

function pickFields<Fields extends object>(
  fields: Partial<Fields>,
  names: FieldName<Fields>[],
): Partial<Fields> {
  const pickedFields: Partial<Fields> = {};
  for (const name of names) {
    pickedFields[name] = fields[name];
  }
  return pickedFields;
}

/** Returns the part of `edit` for the fields in `names`, or null when `names` is empty. */
export function pickEdit<Fields extends object>(
  edit: RecordEdit<Fields>,
  names: FieldName<Fields>[],
): RecordEdit<Fields> | null {
  if (names.length === 0) {
    return null;
  }
  return {
    changes: pickFields(edit.changes, names),
    previous: pickFields(edit.previous, names),
    editedAt: pick(edit.editedAt, names),
  };
}

/** Returns the edit that gives `fields` the values of `newValues`, or null when it has them already. */
export function createEdit<Fields extends object>(
  fields: Fields,
  newValues: Partial<Fields>,
  editedAt: string,
): RecordEdit<Fields> | null {
  const changes = { ...fields, ...newValues };
  const allNames = getFieldNames(fields);
  const changedNames = allNames.filter(
    name => !isEqual(fields[name], changes[name]),
  );
  return pickEdit<Fields>(
    {
      changes,
      previous: fields,
      editedAt: Object.fromEntries(allNames.map(name => [name, editedAt])),
    },
    includeLinkedFields(changedNames, allNames),
  );
}

/** Combines two unsent edits: the newer values, and the values from before the older edit. */
export function mergeEdits<Fields>(
  olderEdit: RecordEdit<Fields> | null,
  newerEdit: RecordEdit<Fields>,
): RecordEdit<Fields> {
  return {
    changes: { ...olderEdit?.changes, ...newerEdit.changes },
    previous: { ...newerEdit.previous, ...olderEdit?.previous },
    editedAt: { ...olderEdit?.editedAt, ...newerEdit.editedAt },
  };
}

/** Returns what was merged into `currentEdit` while `sentEdit` was in flight, or null. */
export function subtractEdit<Fields extends object>(
  currentEdit: RecordEdit<Fields> | null,
  sentEdit: RecordEdit<Fields> | null,
): RecordEdit<Fields> | null {
  if (!currentEdit || !sentEdit) {
    return currentEdit;
  }
  const unsentNames = getFieldNames(currentEdit.changes).filter(
    name => currentEdit.editedAt[name] !== sentEdit.editedAt[name],
  );
  return pickEdit(
    {
      ...currentEdit,
      previous: { ...currentEdit.previous, ...sentEdit.changes },
    },
    unsentNames,
  );
}

export function applyChanges<Fields>(
  fields: Fields,
  edit: RecordEdit<Fields> | null,
): Fields {
  return { ...fields, ...edit?.changes };
}
