import type { CrmConnector, CrmSyncedRecordClient } from '../CrmConnector.ts';
import type { CrmConnectorContext } from '../CrmProvider.ts';
import {
  contactReadMapping,
  leadReadMapping,
  personWriteMapping,
} from './contactMappings.ts';
import { eventReadMapping, eventWriteMapping } from './eventMappings.ts';
import type { SalesforceApp } from './oauth.ts';
import { pullChanges } from './pullChanges.ts';
import { listRecordIds, readRecords } from './readRecords.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import {
  createSalesforceSession,
  type SalesforceSession,
} from './SalesforceSession.ts';
import {
  activityWriteMapping,
  taskReadMapping,
  taskWriteMapping,
} from './taskMappings.ts';
import {
  createRecordWriter,
  overwriteRecord,
  updateChangedFields,
} from './writeRecords.ts';

/** The longest that Salesforce keeps working on one request. */
const MAX_REQUEST_DURATION_SEC = 600;

function createSyncedRecordClient<Fields>(
  session: SalesforceSession,
  writeMapping: WriteMapping<Fields>,
  readMappings: ReadMapping<Fields>[],
): CrmSyncedRecordClient<Fields> {
  return {
    ...createRecordWriter(session, writeMapping),
    read: crmIds =>
      session.runWithMetadata(metadata =>
        readRecords(session, metadata, readMappings, crmIds),
      ),
    update: (current, write) =>
      updateChangedFields(session, writeMapping, current, write),
    listIds: pageToken =>
      session.runWithMetadata(metadata =>
        listRecordIds(session, metadata, readMappings, pageToken),
      ),
  };
}

export function createSalesforceConnector(
  app: SalesforceApp,
  context: CrmConnectorContext,
): CrmConnector {
  const session = createSalesforceSession(app, context);
  return {
    createInFlightSec: MAX_REQUEST_DURATION_SEC,
    reportsDeletes: true,
    async testConnection() {
      const { userName } = await session.reloadMetadata();
      return { crmUserName: userName };
    },
    pullPage: cursor => pullChanges(session, cursor),
    activities: {
      ...createRecordWriter(session, activityWriteMapping),
      overwrite: (crmId, write) =>
        overwriteRecord(session, activityWriteMapping, crmId, write),
    },
    contacts: createSyncedRecordClient(session, personWriteMapping, [
      contactReadMapping,
      leadReadMapping,
    ]),
    tasks: createSyncedRecordClient(session, taskWriteMapping, [
      taskReadMapping,
    ]),
    events: createSyncedRecordClient(session, eventWriteMapping, [
      eventReadMapping,
    ]),
  };
}
