import { CrmError } from '../CrmError.ts';
import type { ODataClient } from './createODataClient.ts';
import {
  buildLookupBinding,
  type Row,
  type RowReference,
  type RowValues,
} from './odata.ts';
import {
  getParentColumn,
  getParentProperty,
  type PersonTableName,
  type TableName,
} from './tables.ts';

export type PersonReference = RowReference<PersonTableName>;

/** The `statecode` of an active contact and of an open lead. */
export const ACTIVE_PERSON_STATE = 0;
const QUALIFIED_LEAD_STATE = 1;
const MAX_SUCCESSOR_DEPTH = 10;

/** The columns that `getSuccessorId` reads. */
export const SUCCESSOR_COLUMNS: Record<PersonTableName, string[]> = {
  contact: ['statecode', '_masterid_value'],
  lead: ['statecode', '_masterid_value', '_parentcontactid_value'],
};

/** Returns the person that a note or activity is about. Null also for an account or opportunity. */
export function parseParentPerson(
  tableName: TableName,
  values: RowValues,
): PersonReference | null {
  const column = getParentColumn(tableName);
  const id = values[column];
  const parentTableName =
    values[`${column}@Microsoft.Dynamics.CRM.lookuplogicalname`];
  return typeof id === 'string' &&
    (parentTableName === 'contact' || parentTableName === 'lead')
    ? { tableName: parentTableName, id }
    : null;
}

export function buildPersonBinding(
  tableName: TableName,
  person: PersonReference | null,
): RowValues {
  return person
    ? buildLookupBinding(getParentProperty(tableName, person.tableName), person)
    : {};
}

/** Returns the record that a person was merged into, or the contact that a lead was qualified as. */
export function getSuccessorId(values: RowValues): string | null {
  if (values.statecode === ACTIVE_PERSON_STATE) {
    return null;
  }
  const contactId =
    values.statecode === QUALIFIED_LEAD_STATE
      ? values._parentcontactid_value
      : null;
  const successorId = values._masterid_value ?? contactId;
  return typeof successorId === 'string' ? successorId : null;
}

/** Fills in the contact of each qualified lead that is linked only from the contact's side. */
export async function linkQualifiedLeads(
  client: ODataClient,
  leads: Row[],
): Promise<Row[]> {
  const unlinkedLeads = leads.filter(
    ({ values }) =>
      values.statecode === QUALIFIED_LEAD_STATE && !getSuccessorId(values),
  );
  const contacts = await client.fetchRowsByIds(
    {
      tableName: 'contact',
      columns: ['_originatingleadid_value'],
      conditions: [],
    },
    unlinkedLeads.map(lead => lead.id),
    '_originatingleadid_value',
  );
  const contactIdsByLeadId = new Map(
    contacts.map(({ id, values }) => [values._originatingleadid_value, id]),
  );
  return leads.map(({ id, values }) => ({
    id,
    values: {
      ...values,
      _parentcontactid_value:
        values._parentcontactid_value ?? contactIdsByLeadId.get(id),
    },
  }));
}

/**
 * Follows the merges and qualifications that no pull has reported yet. Dynamics accepts an
 * activity on the inactive record, where nobody would see it.
 */
export async function resolvePerson(
  client: ODataClient,
  person: PersonReference,
  depth = 0,
): Promise<PersonReference> {
  const storedRow = await client.findRow(
    person,
    SUCCESSOR_COLUMNS[person.tableName],
  );
  if (!storedRow) {
    throw new CrmError(
      'rejected',
      'This contact isn’t in Dynamics 365. Choose another contact.',
    );
  }
  const [row = storedRow] =
    person.tableName === 'lead'
      ? await linkQualifiedLeads(client, [storedRow])
      : [];
  const successorId = getSuccessorId(row.values);
  if (!successorId || depth === MAX_SUCCESSOR_DEPTH) {
    return person;
  }
  const tableName = row.values._masterid_value ? person.tableName : 'contact';
  return resolvePerson(client, { tableName, id: successorId }, depth + 1);
}
