import { pick } from 'es-toolkit';
import { CrmError, type CrmErrorKind } from '../CrmError.ts';
import { isPossibleRejection } from './classifyDynamicsError.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import type { Row, RowReference, RowValues } from './odata.ts';
import type { PersonReference } from './personReferences.ts';
import {
  addReopenedRow,
  closeReopenedRows,
  removeReopenedRow,
} from './reopenedRows.ts';
import {
  getOpenState,
  getParentProperty,
  isActivityTable,
  isClosedState,
} from './tables.ts';

/** What closing an activity sets, and so what is written again after reopening it for an edit. */
export const CLOSED_STATE_COLUMNS = ['statecode', 'statuscode', 'actualend'];

/** The failures after which the row is closed at once. Others allow no request before the retry. */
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

async function sendEdit(
  { client }: DynamicsSession,
  row: RowReference,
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

/**
 * Some versions refuse to edit a closed activity, and their error codes for it differ. After any
 * refusal it is reopened, edited and closed again.
 */
export async function sendEditOrReopen(
  session: DynamicsSession,
  row: RowReference,
  storedRow: Row,
  edit: RowEdit,
): Promise<void> {
  const { client } = session;
  try {
    return await sendEdit(session, row, edit);
  } catch (error) {
    const isClosedActivity =
      isActivityTable(row.tableName) &&
      isClosedState(storedRow.values.statecode);
    if (!isClosedActivity || !isPossibleRejection(error)) {
      throw error;
    }
  }

  const closedState = pick(storedRow.values, CLOSED_STATE_COLUMNS);
  if (isClosedState(edit.values.statecode ?? closedState.statecode)) {
    await addReopenedRow(session, { row, closedState });
  }
  try {
    await client.updateRow(row, getOpenState(row.tableName), edit.etag);
    await sendEdit(session, row, {
      values: { ...closedState, ...edit.values },
      removedPerson: edit.removedPerson,
    });
  } catch (error) {
    if (error instanceof CrmError && error.kind === 'stale') {
      // The row was not reopened by this edit, but the newer change may have reopened it.
      await removeReopenedRow(session, row.id);
    }
    if (
      error instanceof CrmError &&
      RESTORABLE_ERROR_KINDS.includes(error.kind)
    ) {
      await closeReopenedRows(session, [row.id]);
    }
    throw error;
  }
  await removeReopenedRow(session, row.id);
}
