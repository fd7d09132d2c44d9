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
const MAX_MERGE_DEPTH = 10;

/** The columns that `getReplacementId` reads. */
export const REPLACEMENT_COLUMNS: Record<PersonTableName, string[]> = {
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
export function getReplacementId(values: RowValues): string | null {
  if (values.statecode === ACTIVE_PERSON_STATE) {
    return null;
  }
  const contactId =
    values.statecode === QUALIFIED_LEAD_STATE
      ? values._parentcontactid_value
      : null;
  const replacementId = values._masterid_value ?? contactId;
  return typeof replacementId === 'string' ? replacementId : null;
}

/** Fills in the contact of each qualified lead that is linked only from the contact's side. */
export async function linkQualifiedLeads(
  client: ODataClient,
  leads: Row[],
): Promise<Row[]> {
  const unlinkedLeads = leads.filter(
    ({ values }) =>
      values.statecode === QUALIFIED_LEAD_STATE && !getReplacementId(values),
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
  remainingDepth = MAX_MERGE_DEPTH,
): Promise<PersonReference> {
  const storedRow = await client.findRow(
    person,
    REPLACEMENT_COLUMNS[person.tableName],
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
  const replacementId = getReplacementId(row.values);
  if (!replacementId || remainingDepth === 0) {
    return person;
  }
  const tableName = row.values._masterid_value ? person.tableName : 'contact';
  return resolvePerson(
    client,
    { tableName, id: replacementId },
    remainingDepth - 1,
  );
}
