import type { ActivityKind } from '@afterdial/contracts';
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

/** What tests and the preview's control panel can do with a fake CRM of any vendor. */
export interface FakeCrm {
  url: string;
  faults: FaultInjector;
  /** Everything that must survive a restart, as JSON. */
  state: object;
  /** Adds a contact with its account, or a lead, and returns its CRM id. */
  addPerson(person: SeedPerson): string;
  listLoggedActivities(): LoggedActivity[];
  expireAccessTokens(): void;
  /** Makes the stored credentials useless until the user connects again. */
  revokeAccess(): void;

  // Direct access in the vendor's own table and column names, as an administrator has it.
  tableNames: string[];
  listRows(tableName: string): { id: string; values: RowValues }[];
  insertRow(tableName: string, values: RowValues): string;
  updateRow(id: string, values: RowValues): void;
  deleteRow(id: string): void;

  close(): Promise<void>;
}
