import type { ContactFields, RecordFields } from '@afterdial/contracts';
import type { CrmConnector, CrmSyncedRecordClient } from '../CrmConnector.ts';
import { CrmError } from '../CrmError.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import { crmTextSchema } from '../crmText.schema.ts';
import { activityWriteMapping } from './activityMappings.ts';
import {
  contactReadMapping,
  leadReadMapping,
  personWriteMapping,
} from './contactMappings.ts';
import {
  createDynamicsSession,
  type DynamicsSession,
} from './DynamicsSession.ts';
import type { DynamicsTransport } from './DynamicsTransport.ts';
import { eventReadMapping, eventWriteMapping } from './eventMappings.ts';
import { pullChanges } from './pullChanges.ts';
import { listRecordIds, readRecords } from './readRecords.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import { closeReopenedRows } from './reopenedRows.ts';
import { taskReadMapping, taskWriteMapping } from './taskMappings.ts';
import {
  createRecordWriter,
  overwriteRecord,
  updateRecord,
} from './writeRecords.ts';

/** The longest that Dynamics keeps working on one request. */
const MAX_REQUEST_DURATION_SEC = 120;

function createSyncedRecordClient<Fields extends RecordFields>(
  session: DynamicsSession,
  writeMapping: WriteMapping<Fields>,
  readMappings: ReadMapping<Fields>[],
): CrmSyncedRecordClient<Fields> {
  return {
    ...createRecordWriter(session, writeMapping),
    update: (current, write) =>
      updateRecord(session, writeMapping, current, write),
    async read(crmIds) {
      await closeReopenedRows(session, crmIds);
      return session.runWithMetadata(metadata =>
        readRecords(session, metadata, readMappings, crmIds),
      );
    },
    listIds: pageToken =>
      session.runWithMetadata(metadata =>
        listRecordIds(session, metadata, readMappings, pageToken),
      ),
  };
}

function createContactClient(
  session: DynamicsSession,
): CrmSyncedRecordClient<ContactFields> {
  const client = createSyncedRecordClient(session, personWriteMapping, [
    contactReadMapping,
    leadReadMapping,
  ]);
  return {
    ...client,
    async create(write) {
      // Throwing inside `runWithMetadata` checks whether access has been granted meanwhile.
      await session.runWithMetadata(async ({ readableTableNames }) => {
        if (!readableTableNames.includes('lead')) {
          throw new CrmError(
            'rejected',
            'Leads aren’t available to you in Dynamics 365. Your Dynamics 365 administrator can add them.',
          );
        }
      });
      return client.create(write);
    },
  };
}

/** The connector for cloud and on-premises organizations, which differ only in `transport`. */
export function createDynamicsConnector(
  transport: DynamicsTransport,
  context: CrmConnectorContext,
): CrmConnector {
  const session = createDynamicsSession(transport, context);
  return {
    createInFlightSec: MAX_REQUEST_DURATION_SEC,
    reportsDeletes: false,
    async testConnection() {
      await session.reloadMetadata();
      const user = await session.client.findRow(
        { tableName: 'systemuser', id: context.crmUserId },
        ['fullname'],
      );
      return {
        crmUserName:
          crmTextSchema.parse(user?.values.fullname) ?? 'Dynamics 365 user',
      };
    },
    pullPage: cursor =>
      session.runWithMetadata(metadata =>
        pullChanges(session, metadata, cursor),
      ),
    activities: {
      ...createRecordWriter(session, activityWriteMapping),
      overwrite: (crmId, write) =>
        overwriteRecord(session, activityWriteMapping, crmId, write),
    },
    contacts: createContactClient(session),
    tasks: createSyncedRecordClient(session, taskWriteMapping, [
      taskReadMapping,
    ]),
    events: createSyncedRecordClient(session, eventWriteMapping, [
      eventReadMapping,
    ]),
  };
}
