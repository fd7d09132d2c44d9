import { getContactId, type RecordFields } from '@afterdial/contracts';
import type { CrmRecord, CrmRecordWriter, CrmWrite } from '../CrmConnector.ts';
import { UnfinishedCreateError } from '../UnfinishedCreateError.ts';
import { isRejection } from './classifyDynamicsError.ts';
import { createRow, finishRow } from './createRow.ts';
import type { DynamicsSession } from './DynamicsSession.ts';
import { overwriteRow, updateChangedColumns } from './editRow.ts';
import { resolvePerson } from './personReferences.ts';
import type { RowWrite, WriteMapping } from './RecordMapping.ts';
import { isClosedState } from './tables.ts';

/** Converts `write` to a row within the organization's length limits, and passes it to `sendRow`. */
async function runRowWrite<Fields extends RecordFields>(
  session: DynamicsSession,
  mapping: WriteMapping<Fields>,
  { id, fields, contactKind }: CrmWrite<Fields>,
  sendRow: (rowWrite: RowWrite) => Promise<void>,
): Promise<void> {
  const tableName = mapping.getTableName(fields);
  const personId = getContactId(fields);
  const person =
    personId && contactKind
      ? await resolvePerson(session.client, {
          tableName: contactKind,
          id: personId,
        })
      : null;
  await session.runWithMaxLengths(tableName, maxLengths =>
    sendRow({
      row: { tableName, id },
      draft: mapping.buildDraft(fields, {
        ...session.context,
        maxLengths,
        person,
      }),
      person,
      maxLengths,
    }),
  );
}

export function createRecordWriter<Fields extends RecordFields>(
  session: DynamicsSession,
  mapping: WriteMapping<Fields>,
): CrmRecordWriter<Fields> {
  return {
    async create(write) {
      await runRowWrite(session, mapping, write, rowWrite =>
        createRow(session, rowWrite),
      );
      return write.id;
    },

    async recoverCreate({ id, fields, deleted }) {
      const tableName = mapping.getTableName(fields);
      try {
        const storedRow = await session.client.findRow(
          { tableName, id },
          tableName === 'annotation' ? [] : ['statecode'],
        );
        if (
          storedRow &&
          !deleted &&
          !isClosedState(storedRow.values.statecode)
        ) {
          await runRowWrite(
            session,
            mapping,
            { id, fields, contactKind: null },
            rowWrite => finishRow(session, rowWrite),
          );
        }
        return storedRow ? [id] : [];
      } catch (error) {
        // The `create` that follows sends the user's corrections, or reports the refusal again.
        if (isRejection(error) || error instanceof UnfinishedCreateError) {
          return [];
        }
        throw error;
      }
    },

    delete: (crmId, fields) =>
      session.client.deleteRow({
        tableName: mapping.getTableName(fields),
        id: crmId,
      }),
  };
}

export function overwriteRecord<Fields extends RecordFields>(
  session: DynamicsSession,
  mapping: WriteMapping<Fields>,
  crmId: string,
  write: CrmWrite<Fields>,
): Promise<void> {
  return runRowWrite(session, mapping, { ...write, id: crmId }, rowWrite =>
    overwriteRow(session, rowWrite),
  );
}

export function updateRecord<Fields extends RecordFields>(
  session: DynamicsSession,
  mapping: WriteMapping<Fields>,
  current: CrmRecord<Fields>,
  write: CrmWrite<Fields>,
): Promise<void> {
  return runRowWrite(
    session,
    mapping,
    { ...write, id: current.crmId },
    rowWrite =>
      updateChangedColumns(session, rowWrite, {
        previousDraft: mapping.buildDraft(current.fields, {
          ...session.context,
          maxLengths: rowWrite.maxLengths,
          person: null,
        }),
        etag: current.revision,
        isPersonRemoved: getContactId(write.fields) === null,
      }),
  );
}
