import type { DynamicsSession } from './DynamicsSession.ts';
import type { ReopenedRow } from './metadata.ts';
import { runOptionalStep } from './runOptionalStep.ts';
import { isClosedState } from './tables.ts';

// Reopening and editing an activity are separate requests. Its closed state is saved first, so that
// the retry of an interrupted edit does not treat the open state as a change made in the CRM.

export function addReopenedRow(
  session: DynamicsSession,
  reopenedRow: ReopenedRow,
): Promise<void> {
  return session.saveReopenedRows([...session.getReopenedRows(), reopenedRow]);
}

export function removeReopenedRow(
  session: DynamicsSession,
  rowId: string,
): Promise<void> {
  return session.saveReopenedRows(
    session.getReopenedRows().filter(({ row }) => row.id !== rowId),
  );
}

/** Restores the closed state of each of `rowIds` that an unfinished edit has left open. */
export async function closeReopenedRows(
  session: DynamicsSession,
  rowIds: string[],
): Promise<void> {
  const { client } = session;
  const reopenedRows = session
    .getReopenedRows()
    .filter(({ row }) => rowIds.includes(row.id));
  for (const { row, closedState } of reopenedRows) {
    await runOptionalStep(session, 'closeReopenedRow', async () => {
      const storedRow = await client.findRow(row, ['statecode']);
      if (storedRow && !isClosedState(storedRow.values.statecode)) {
        await client.updateRow(row, closedState);
      }
    });
    await removeReopenedRow(session, row.id);
  }
}
