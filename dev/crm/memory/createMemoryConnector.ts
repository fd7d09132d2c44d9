import { z } from 'zod';
import type {
  CrmConnector,
  CrmPullPage,
  CrmRecordWriter,
  CrmSyncedRecordClient,
} from '../../../server/src/connectors/CrmConnector.ts';
import { CrmError } from '../../../server/src/connectors/CrmError.ts';
import { CrmRecordDeletedError } from '../../../server/src/connectors/CrmRecordDeletedError.ts';
import { REP_NAME } from '../territory.ts';
import type { MemoryCrm } from './MemoryCrm.ts';
import type { MemoryRow, MemoryTable } from './MemoryTable.ts';

type OperationRunner = <Result>(
  methodName: string,
  operation: () => Result,
) => Promise<Result>;

const cursorSchema = z.object({ lastRevision: z.number() }).nullable();

function createWriter<Fields>(
  table: MemoryTable<Fields>,
  runOperation: OperationRunner,
): CrmRecordWriter<Fields> {
  return {
    // Not idempotent, so a repeated create shows as a second row.
    create: ({ id, fields }) =>
      runOperation('create', () => table.insertRow(fields, id)),
    recoverCreate: ({ id }) =>
      runOperation('recoverCreate', () =>
        [...table.rowsByCrmId.values()]
          .filter(row => row.appId === id)
          .map(row => row.crmId),
      ),
    delete: crmId => runOperation('delete', () => table.deleteRow(crmId)),
  };
}

function overwriteRow<Fields>(
  table: MemoryTable<Fields>,
  crmId: string,
  fields: Fields,
): void {
  if (table.getRow(crmId).isDeleted) {
    throw new CrmRecordDeletedError('the CRM');
  }
  table.updateRow(crmId, fields);
}

function createSyncedClient<Fields>(
  table: MemoryTable<Fields>,
  runOperation: OperationRunner,
  idPageSize: number,
): CrmSyncedRecordClient<Fields> {
  const listVisibleRows = (): MemoryRow<Fields>[] =>
    table.listRows().filter(row => row.isVisible);
  return {
    ...createWriter(table, runOperation),
    read: crmIds =>
      runOperation('read', () =>
        listVisibleRows().filter(
          row => row.isInScope && crmIds.includes(row.crmId),
        ),
      ),
    update: ({ crmId, revision }, { fields }) =>
      runOperation('update', () => {
        if (table.getRow(crmId).revision !== revision) {
          throw new CrmError('stale', 'The record kept changing in the CRM.');
        }
        overwriteRow(table, crmId, fields);
      }),
    // The token holds the remaining ids, because a vendor's later pages can be a snapshot too.
    listIds: pageToken =>
      runOperation('listIds', () => {
        const crmIds =
          pageToken?.split(',') ?? listVisibleRows().map(row => row.crmId);
        return {
          crmIds: crmIds.slice(0, idPageSize),
          nextPageToken: crmIds.slice(idPageSize).join(',') || null,
        };
      }),
  };
}

function readChanges(
  crm: MemoryCrm,
  sinceRevision: number,
  reportsDeletes: boolean,
): CrmPullPage {
  const isChanged = (row: MemoryRow<unknown>): boolean =>
    row.isVisible && row.isInScope && Number(row.revision) > sinceRevision;
  const deletedRows = [
    ...crm.contacts.rowsByCrmId.values(),
    ...crm.tasks.rowsByCrmId.values(),
    ...crm.events.rowsByCrmId.values(),
  ].filter(row => row.isDeleted);
  return {
    contacts: crm.contacts.listRows().filter(isChanged),
    tasks: crm.tasks.listRows().filter(isChanged),
    events: crm.events.listRows().filter(isChanged),
    removals: reportsDeletes ? deletedRows.filter(isChanged) : [],
    cursor: { lastRevision: crm.lastRevision },
    hasMore: false,
  };
}

export function createMemoryConnector(
  crm: MemoryCrm,
  token: string,
  reportsDeletes: boolean,
): CrmConnector {
  function createRunner(clientName: string): OperationRunner {
    return (methodName, operation) =>
      crm.runOperation(`${clientName}.${methodName}`, token, operation);
  }

  const runActivityOperation = createRunner('activities');
  return {
    createInFlightSec: 0,
    reportsDeletes,
    testConnection: () =>
      crm.runOperation('testConnection', token, () => ({
        crmUserName: REP_NAME,
      })),
    pullPage: cursor =>
      crm.runOperation('pullPage', token, () =>
        readChanges(
          crm,
          cursorSchema.parse(cursor)?.lastRevision ?? 0,
          reportsDeletes,
        ),
      ),
    activities: {
      ...createWriter(crm.activities, runActivityOperation),
      overwrite: (crmId, { fields }) =>
        runActivityOperation('overwrite', () =>
          overwriteRow(crm.activities, crmId, fields),
        ),
    },
    contacts: createSyncedClient(
      crm.contacts,
      createRunner('contacts'),
      crm.idPageSize,
    ),
    tasks: createSyncedClient(crm.tasks, createRunner('tasks'), crm.idPageSize),
    events: createSyncedClient(
      crm.events,
      createRunner('events'),
      crm.idPageSize,
    ),
  };
}
