import type {
  ActivityFields,
  ContactFields,
  EventFields,
  TaskFields,
} from '@afterdial/contracts';

// In every type of this file, `fields.contactId` is the CRM's id of the person, not the app's.
// Every method reports failure by throwing a CrmError.

export interface CrmWrite<Fields> {
  /** The app's id of the record. */
  id: string;
  fields: Fields;
  /** The kind of the person in `fields.contactId`. Null without one, or when an update leaves it unchanged. */
  contactKind: ContactFields['crmKind'] | null;
}

export interface CrmRecord<Fields> {
  crmId: string;
  fields: Fields;
  updatedAt: Date;
  /** The connector's token for a conditional update, such as an ETag. */
  revision: string;
}

export interface CrmRecordWriter<Fields> {
  /** Returns the new record's CRM id. */
  create(write: CrmWrite<Fields>): Promise<string>;
  /**
   * Returns the CRM ids of the records that an earlier `create` of `write` may have made,
   * including deleted ones. Completes a create that takes several requests, unless the user
   * has `deleted` the record since.
   */
  recoverCreate(
    write: Omit<CrmWrite<Fields>, 'contactKind'> & { deleted?: boolean },
    firstSentAt: Date,
  ): Promise<string[]>;
  /** Succeeds when the record is already deleted. */
  delete(crmId: string, fields: Fields): Promise<void>;
}

/** Activities are never pulled from the CRM, so an edit needs no conflict check. */
interface CrmActivityClient extends CrmRecordWriter<ActivityFields> {
  overwrite(crmId: string, write: CrmWrite<ActivityFields>): Promise<void>;
}

export interface CrmIdPage {
  crmIds: string[];
  nextPageToken: string | null;
}

export interface CrmSyncedRecordClient<Fields> extends CrmRecordWriter<Fields> {
  /** Reads at most 100 records. Omits those that are deleted, merged, converted or not visible. */
  read(crmIds: string[]): Promise<CrmRecord<Fields>[]>;
  /** Writes what differs between `current` and `write`. Throws "stale" when `current` is outdated. */
  update(current: CrmRecord<Fields>, write: CrmWrite<Fields>): Promise<void>;
  /** Lists the ids of all records in the sync scope. */
  listIds(pageToken: string | null): Promise<CrmIdPage>;
}

/** A record that was deleted, merged, converted or has left the sync scope. */
export interface CrmRemoval {
  crmId: string;
  mergedIntoCrmId: string | null;
}

export interface CrmChanges {
  contacts: CrmRecord<ContactFields>[];
  tasks: CrmRecord<TaskFields>[];
  events: CrmRecord<EventFields>[];
  removals: CrmRemoval[];
}

export interface CrmPullPage extends CrmChanges {
  /** A JSON object to pass to the next `pullPage`, within this pull or in the next one. */
  cursor: object;
  hasMore: boolean;
  /** The number of people in the first pull, where the CRM reports it. */
  expectedContactCount?: number;
}

/** One user's access to one CRM organization. Calls are never concurrent. */
export interface CrmConnector {
  /** How long an unanswered create may still take effect, and so must not be repeated. */
  createInFlightSec: number;
  /** False when deletes can only be found with `listIds`. */
  reportsDeletes: boolean;
  /** Proves that the API is usable and loads the organization's metadata. */
  testConnection(): Promise<{ crmUserName: string }>;
  /** Returns one bounded page of changes; `cursor` is null for the first pull. Records may repeat. */
  pullPage(cursor: object | null): Promise<CrmPullPage>;
  activities: CrmActivityClient;
  contacts: CrmSyncedRecordClient<ContactFields>;
  tasks: CrmSyncedRecordClient<TaskFields>;
  events: CrmSyncedRecordClient<EventFields>;
}
