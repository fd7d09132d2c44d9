import type { RecordFields } from '@afterdial/contracts';
import type {
  CrmConnector,
  CrmRecordWriter,
} from '../connectors/CrmConnector.ts';
import type { StoredConnection, StoredRecord } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';

/** The context of a job in a connection's serial queue. */
export interface JobContext extends ServerContext {
  connection: StoredConnection;
  connector: CrmConnector;
}

/** The property of `connector` that handles each record type. */
export const CLIENT_NAMES = {
  activity: 'activities',
  contact: 'contacts',
  task: 'tasks',
  event: 'events',
} as const;

export function getWriter(
  { connector }: JobContext,
  record: StoredRecord,
): CrmRecordWriter<RecordFields> {
  return connector[CLIENT_NAMES[record.type]];
}
