import type {
  CountryCode,
  CrmConnection,
  CrmType,
  FieldsByRecordType,
  RecordEdit,
  RecordFields,
  RecordNotice,
  RecordType,
  StoreName,
  UserSettings,
} from '@afterdial/contracts';
import type { Generated, Kysely, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string;
  createdAt: Date;
  trialEndsAt: Date;
  /** Only the settings that the user has changed. */
  settings: Generated<Partial<UserSettings>>;
}

interface SignInCodesTable {
  email: string;
  /** Null once the code has been used. */
  codeHash: string | null;
  expiresAt: Date;
  attemptCount: number;
  windowStartedAt: Date;
  requestCount: number;
}

interface SessionsTable {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

/** Outlives the account, so that an address gets one trial. */
interface UsedTrialsTable {
  emailHash: string;
}

/** The store's latest answer about each subscription. */
interface SubscriptionsTable {
  id: Generated<string>;
  userId: string;
  store: StoreName;
  storeId: string;
  planId: string;
  isActive: boolean;
  expiresAt: Date;
  willRenew: boolean;
  /** Incremented by each answer, so that only the latest scheduled refresh runs. */
  revision: Generated<number>;
}

interface AuthorizationsTable {
  state: string;
  userId: string;
  crmType: CrmType;
  loginHost: string | null;
  returnUrl: string;
  /** The PKCE verifier, and after the code exchange the grant, encrypted. */
  encryptedProgress: string;
  expiresAt: Date;
}

interface LogonAttemptsTable {
  id: Generated<string>;
  /** A keyed hash of the on-premises host and username. */
  accountHash: string;
  expiresAt: Date;
}

interface ConnectionsTable {
  id: Generated<string>;
  userId: string;
  crmType: CrmType;
  instanceUrl: string;
  organizationId: string;
  crmUserId: string;
  crmUserName: string;
  regionCode: CountryCode;
  timeZone: string;
  encryptedCredentials: string;
  /** Incremented by each reconnect, so that a job with the old credentials changes nothing. */
  credentialsRevision: Generated<number>;
  /** The connector's cache of the organization's schema, and the state of its unfinished writes. */
  metadata: object | null;
  status: CrmConnection['status'];
  error: string | null;
  rateLimitedUntil: Date | null;
  pullCursor: object | null;
  isPulling: Generated<boolean>;
  lastSyncAt: Date | null;
  expectedContactCount: number | null;
  /** The highest `version` given to a record of this connection. */
  lastVersion: Generated<number>;
}

/** A create request that was committed before it was sent, so its outcome can be looked up. */
export interface CreateAttempt<Fields> {
  firstSentAt: string;
  /** As sent: `contactId` is the CRM's id. */
  crmFields: Fields;
  /** The edit that `crmFields` already includes. */
  edit: RecordEdit<Fields> | null;
  /** Until when the CRM may still be processing the request; null once it has answered. */
  inFlightUntil: string | null;
}

/** The last update request, which tells the app's own changes in the CRM from other people's. */
export interface UpdateAttempt<Fields> {
  /** The CRM's values before the request, or after it once the CRM has answered. */
  fields: Fields;
  /** By field name, the latest time at which someone else can have set that value. */
  changedAt: Record<string, string>;
  changes: Partial<Fields>;
}

export interface StoredRecord<Fields = RecordFields> {
  connectionId: string;
  id: string;
  type: RecordType;
  version: number;
  crmId: string | null;
  /** The CRM's values with `unsentEdit` applied. */
  fields: Fields;
  updatedAt: Date;
  deleted: boolean;
  mergedIntoId: string | null;
  notice: RecordNotice | null;
  logState: 'queued' | 'logged' | 'failed';
  error: string | null;
  attempts: number;
  nextAttemptAt: Date | null;
  createAttempt: CreateAttempt<Fields> | null;
  updateAttempt: UpdateAttempt<Fields> | null;
  unsentEdit: RecordEdit<Fields> | null;
  /** The last value that the app sent for each field, and its time. */
  acceptedEdit: RecordEdit<Fields> | null;
}

/** A stored record whose `type` narrows its `fields`. */
export type TypedStoredRecord = {
  [Type in RecordType]: StoredRecord<FieldsByRecordType[Type]> & { type: Type };
}[RecordType];

/** The comparison of the CRM's id list of one record type with the stored records. */
export interface IdComparison {
  connectionId: string;
  recordType: Exclude<RecordType, 'activity'>;
  listedAt: Date;
  idCount: number;
  /** Listed ids that `read` omits, such as calls that were logged outside the app. */
  ignoredIds: string[];
  /** Null between two comparisons. */
  progress:
    | {
        step: 'list';
        startVersion: number;
        pageToken: string | null;
        listedIds: string[];
      }
    | { step: 'read'; unreadIds: string[] }
    | null;
}

interface MediaTable {
  userId: string;
  id: string;
  contentType: string;
  content: Buffer;
  createdAt: Date;
}

export interface DatabaseSchema {
  users: UsersTable;
  signInCodes: SignInCodesTable;
  sessions: SessionsTable;
  usedTrials: UsedTrialsTable;
  subscriptions: SubscriptionsTable;
  authorizations: AuthorizationsTable;
  logonAttempts: LogonAttemptsTable;
  connections: ConnectionsTable;
  idComparisons: IdComparison;
  records: StoredRecord;
  /** Ids that the app deleted before the server had their record. */
  deletedIds: Pick<StoredRecord, 'connectionId' | 'id'>;
  media: MediaTable;
}

/** The connection pool or a transaction. */
export type Database = Kysely<DatabaseSchema>;
export type StoredUser = Selectable<UsersTable>;
export type StoredSubscription = Selectable<SubscriptionsTable>;
export type StoredConnection = Selectable<ConnectionsTable>;
