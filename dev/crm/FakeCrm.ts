import type {
  ActivityKind,
  ContactFields,
  EventFields,
  TaskFields,
} from '@afterdial/contracts';
import type { FaultInjector } from './installFaultInjector.ts';
import type { SeedPerson } from './territory.ts';

export type RowValues = Record<string, string | number | boolean | null>;

/** A completed activity, as a user of the CRM would read it. */
export interface LoggedActivity {
  crmId: string;
  /** "other" where the vendor has no record type of its own for the kind. */
  kind: ActivityKind | 'other';
  subject: string;
  /** The description together with any attached note. */
  text: string;
  durationSec: number | null;
  personCrmId: string | null;
}

export interface PersonDetails {
  firstName: string | null;
  lastName: string | null;
  title: string | null;
  email: string | null;
  mobilePhone: string | null;
  workPhone: string | null;
}

/** An active contact or an open lead. */
export interface ListedPerson extends PersonDetails {
  crmId: string;
  crmKind: ContactFields['crmKind'];
  company: string | null;
  /** The description together with any attached note. */
  notes: string | null;
}

export type ListedTask = TaskFields & { crmId: string };
export type ListedEvent = EventFields & { crmId: string };

/**
 * What people do on the CRM's own pages, in terms that fit every vendor.
 * `contactId` is the CRM's id of a person, and each `add` returns the new record's CRM id.
 */
export interface CrmUserOperations {
  /** Adds a contact with its account, or a lead. */
  addPerson(person: SeedPerson): string;
  updatePerson(crmId: string, changes: Partial<PersonDetails>): void;
  listPeople(): ListedPerson[];
  /** Renames the account of a contact, which leaves the contact's own timestamp unchanged. */
  renameAccount(contactCrmId: string, name: string): void;
  mergeContacts(duplicateCrmId: string, masterCrmId: string): void;
  /** Converts or qualifies a lead, and returns the CRM id of the contact that it becomes. */
  convertLead(leadCrmId: string): string;

  addTask(fields: TaskFields): string;
  updateTask(crmId: string, changes: Partial<TaskFields>): void;
  /** Omits logged activities. */
  listTasks(): ListedTask[];

  addEvent(fields: EventFields): string;
  updateEvent(crmId: string, changes: Partial<EventFields>): void;
  /** Omits logged activities. */
  listEvents(): ListedEvent[];

  listLoggedActivities(): LoggedActivity[];
}

/** The records of a fake CRM. */
export interface FakeCrmData extends CrmUserOperations {
  // Direct access in the vendor's own table and column names, as an administrator has it.
  tableNames: string[];
  listRows(tableName: string): { id: string; values: RowValues }[];
  insertRow(tableName: string, values: RowValues): string;
  updateRow(id: string, values: RowValues): void;
  /** Deletes a record of any table. */
  deleteRow(id: string): void;
}

/** What tests and the preview's control panel can do with a fake CRM of any vendor. */
export interface FakeCrm extends FakeCrmData {
  url: string;
  faults: FaultInjector;
  /** Everything that must survive a restart, as JSON. */
  state: object;
  expireAccessTokens(): void;
  /** Makes the stored credentials useless until the user connects again. */
  revokeAccess(): void;
  close(): Promise<void>;
}

export function getText(value: RowValues[string] | undefined): string | null {
  return typeof value === 'string' ? value : null;
}
