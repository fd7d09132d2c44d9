import { UnfinishedCreateError } from '../UnfinishedCreateError.ts';
import { assignListColumns } from './assignListColumns.ts';
import { isPossibleRejection } from './classifyDynamicsError.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { overwriteRow } from './editRow.ts';
import { assertTextsFit } from './fitTexts.ts';
import { saveOverflowNote } from './overflowNotes.ts';
import { buildPersonBinding } from './personReferences.ts';
import type { RowWrite } from './RecordMapping.ts';
import { runOptionalStep } from './runOptionalStep.ts';

/**
 * Sends the requests that follow the insert; each can be repeated. When Dynamics refuses one,
 * the unfinished row is deleted, so that a failed record leaves nothing in the CRM.
 */
export async function finishRow(
  session: DynamicsSession,
  { row, draft }: RowWrite,
): Promise<void> {
  const { client } = session;
  try {
    if (draft.overflowText) {
      await saveOverflowNote(client, row, draft.overflowText);
    }
    if (draft.completionValues) {
      await client.updateRow(row, draft.completionValues);
    }
  } catch (error) {
    if (!isPossibleRejection(error)) {
      throw error;
    }
    await runOptionalStep(session, 'deleteUnfinishedRow', () =>
      client.deleteRow(row),
    );
    throw new UnfinishedCreateError(error.kind, error.message);
  }
}

/** The row's key is the app's id, so a repeated create can never add a second row. */
export async function createRow(
  session: DynamicsSession,
  write: RowWrite,
): Promise<void> {
  const { row, draft, person, maxLengths } = write;
  const values = {
    ...draft.values,
    ...draft.initialValues,
    ...assignListColumns(draft.textLists),
    ...buildPersonBinding(row.tableName, person),
  };
  assertTextsFit(values, maxLengths);
  if (await session.client.insertRow(row, values)) {
    return finishRow(session, write);
  }
  // An assignment rule can have moved the row of an earlier attempt out of the user's view.
  if (!(await session.client.isRowHidden(row))) {
    await overwriteRow(session, write);
  }
}
