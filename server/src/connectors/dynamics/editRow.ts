import { compact, isEqual, pick, pickBy } from 'es-toolkit';
import { CrmError, type CrmErrorKind } from '../CrmError.ts';
import { CrmRecordDeletedError } from '../CrmRecordDeletedError.ts';
import { assignListColumns } from './assignListColumns.ts';
import { isApiError, STALE_MESSAGE } from './classifyDynamicsError.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { assertTextsFit } from './fitTexts.ts';
import type { Row, RowValues } from './odata.ts';
import {
  deleteOverflowNote,
  hasOverflowNote,
  saveOverflowNote,
} from './overflowNotes.ts';
import {
  buildPersonBinding,
  parseParentPerson,
  type PersonReference,
} from './personReferences.ts';
import type { RowDraft, RowWrite } from './RecordMapping.ts';
import { runOptionalStep } from './runOptionalStep.ts';
import {
  getOpenState,
  getParentColumn,
  getParentProperty,
  isActivityTable,
  isClosedState,
} from './tables.ts';

/** What closing an activity sets, and so what is written again after reopening it for an edit. */
const CLOSED_STATE_COLUMNS = ['statecode', 'statuscode', 'actualend'];

/** After any other failure the row was not reopened, or no further request may be sent. */
const RESTORABLE_ERROR_KINDS: CrmErrorKind[] = [
  'rejected',
  'transient',
  'unanswered',
];

interface RowEdit {
  values: RowValues;
  /** The person to detach the row from. */
  removedPerson: PersonReference | null;
  etag?: string;
}

function findStoredRow(
  { client }: DynamicsSession,
  { row, draft }: RowWrite,
): Promise<Row | undefined> {
  const isActivity = isActivityTable(row.tableName);
  return client.findRow(
    row,
    compact([
      ...(isActivity ? CLOSED_STATE_COLUMNS : []),
      (isActivity || row.tableName === 'annotation') &&
        getParentColumn(row.tableName),
      'description' in draft.values && 'description',
      ...(draft.textLists ?? []).flatMap(list => list.columns),
    ]),
  );
}

async function updateOverflowNote(
  { client }: DynamicsSession,
  { row, draft }: RowWrite,
  storedRow: Row,
): Promise<void> {
  if (draft.overflowText) {
    await saveOverflowNote(client, row, draft.overflowText);
  } else if (hasOverflowNote(storedRow)) {
    await deleteOverflowNote(client, row.id);
  }
}

async function sendEdit(
  { client }: DynamicsSession,
  { row }: RowWrite,
  { values, removedPerson, etag }: RowEdit,
): Promise<void> {
  if (removedPerson) {
    await client.clearLookup(
      row,
      getParentProperty(row.tableName, removedPerson.tableName),
    );
  }
  if (Object.keys(values).length > 0) {
    // Clearing the lookup has changed the ETag.
    await client.updateRow(row, values, removedPerson ? undefined : etag);
  }
}

/** Some versions refuse to edit a closed activity. There it is reopened, edited and closed again. */
async function sendEditOrReopen(
  session: DynamicsSession,
  write: RowWrite,
  storedRow: Row,
  edit: RowEdit,
): Promise<void> {
  const { client } = session;
  const { row } = write;
  try {
    return await sendEdit(session, write, edit);
  } catch (error) {
    const isClosedActivity =
      isActivityTable(row.tableName) &&
      isClosedState(storedRow.values.statecode);
    if (!isClosedActivity || !isApiError(error, 'readOnlyRow')) {
      throw error;
    }
  }

  const closedState = pick(storedRow.values, CLOSED_STATE_COLUMNS);
  try {
    await client.updateRow(row, getOpenState(row.tableName), edit.etag);
    await sendEdit(session, write, {
      values: { ...closedState, ...edit.values },
      removedPerson: edit.removedPerson,
    });
  } catch (error) {
    const mustStayClosed = isClosedState(
      edit.values.statecode ?? closedState.statecode,
    );
    if (
      mustStayClosed &&
      error instanceof CrmError &&
      RESTORABLE_ERROR_KINDS.includes(error.kind)
    ) {
      await runOptionalStep(session, 'closeReopenedRow', () =>
        client.updateRow(row, closedState),
      );
    }
    throw error;
  }
}

/** Makes the row equal to `write`, whatever it holds now. */
export async function overwriteRow(
  session: DynamicsSession,
  write: RowWrite,
): Promise<void> {
  const { row, draft, person, maxLengths } = write;
  const storedRow = await findStoredRow(session, write);
  if (!storedRow) {
    throw new CrmRecordDeletedError('Dynamics 365');
  }
  const values = {
    ...draft.values,
    ...assignListColumns(draft.textLists),
    ...buildPersonBinding(row.tableName, person),
    ...(!isClosedState(storedRow.values.statecode) && draft.completionValues),
  };
  assertTextsFit(values, maxLengths);
  await updateOverflowNote(session, write, storedRow);
  await sendEditOrReopen(session, write, storedRow, {
    values,
    removedPerson: person
      ? null
      : parseParentPerson(row.tableName, storedRow.values),
  });
}

interface RowUpdate {
  /** The draft of the record as it was read. */
  previousDraft: RowDraft;
  etag: string;
  isPersonRemoved: boolean;
}

function getChangedValues(
  { row, draft }: RowWrite,
  previousDraft: RowDraft,
): RowValues {
  const { linkedColumns = [], completionValues } = draft;
  const changedValues = pickBy(
    draft.values,
    (value, column) => !isEqual(value, previousDraft.values[column]),
  );
  const isStateChanged = !isEqual(
    completionValues,
    previousDraft.completionValues,
  );
  return {
    ...changedValues,
    ...(linkedColumns.some(column => column in changedValues) &&
      pick(draft.values, linkedColumns)),
    ...(isStateChanged && (completionValues ?? getOpenState(row.tableName))),
  };
}

/** Sends only the changed columns, so a status such as "In Progress" survives an edit of the subject. */
export async function updateChangedColumns(
  session: DynamicsSession,
  write: RowWrite,
  { previousDraft, etag, isPersonRemoved }: RowUpdate,
): Promise<void> {
  const { row, draft, person, maxLengths } = write;
  const storedRow = await findStoredRow(session, write);
  if (storedRow?.values['@odata.etag'] !== etag) {
    throw new CrmError('stale', STALE_MESSAGE);
  }
  const values = {
    ...getChangedValues(write, previousDraft),
    ...assignListColumns(
      draft.textLists,
      previousDraft.textLists,
      storedRow.values,
    ),
    ...buildPersonBinding(row.tableName, person),
  };
  assertTextsFit(values, maxLengths);
  if (draft.overflowText !== previousDraft.overflowText) {
    await updateOverflowNote(session, write, storedRow);
  }
  await sendEditOrReopen(session, write, storedRow, {
    values,
    removedPerson: isPersonRemoved
      ? parseParentPerson(row.tableName, storedRow.values)
      : null,
    etag,
  });
}
