import { compact, isEqual, pick, pickBy } from 'es-toolkit';
import { CrmError } from '../CrmError.ts';
import { CrmRecordDeletedError } from '../CrmRecordDeletedError.ts';
import { assignListColumns } from './assignListColumns.ts';
import { STALE_MESSAGE } from './classifyDynamicsError.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { assertTextsFit } from './fitTexts.ts';
import type { Row, RowValues } from './odata.ts';
import {
  deleteOverflowNote,
  hasOverflowNote,
  saveOverflowNote,
} from './overflowNotes.ts';
import { buildPersonBinding, parseParentPerson } from './personReferences.ts';
import type { RowDraft, RowWrite } from './RecordMapping.ts';
import { closeReopenedRows } from './reopenedRows.ts';
import { CLOSED_STATE_COLUMNS, sendEditOrReopen } from './sendEditOrReopen.ts';
import {
  ACTIVITY_STATES,
  getOpenState,
  getParentColumn,
  isActivityTable,
} from './tables.ts';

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

/** Makes the row equal to `write`, whatever it holds now. A cancelled activity stays cancelled. */
export async function overwriteRow(
  session: DynamicsSession,
  write: RowWrite,
): Promise<void> {
  const { row, draft, person, maxLengths } = write;
  await closeReopenedRows(session, [row.id]);
  const storedRow = await findStoredRow(session, write);
  if (!storedRow) {
    throw new CrmRecordDeletedError('Dynamics 365');
  }
  const { statecode, statuscode } = storedRow.values;
  const needsCompletion =
    statecode !== ACTIVITY_STATES.cancelled &&
    statuscode !== draft.completionValues?.statuscode;
  const values = {
    ...draft.values,
    ...assignListColumns(draft.textLists),
    ...buildPersonBinding(row.tableName, person),
    ...(needsCompletion && draft.completionValues),
  };
  assertTextsFit(values, maxLengths);
  await updateOverflowNote(session, write, storedRow);
  await sendEditOrReopen(session, row, storedRow, {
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
  await sendEditOrReopen(session, row, storedRow, {
    values,
    removedPerson: isPersonRemoved
      ? parseParentPerson(row.tableName, storedRow.values)
      : null,
    etag,
  });
}
