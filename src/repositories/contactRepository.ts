import {
  getPhoneMatchKey,
  type Contact,
  type ContactPhone,
} from '@afterdial/contracts';
import { compact, omit } from 'es-toolkit';
import type { SqlReader, SqlWriter } from '../database/Database';
import { upsertRows } from '../database/upsertRows';
import {
  buildSearchText,
  buildSortKey,
  parseSearchTerms,
} from '../domain/contacts/contactSearch';
import type { SqlValue } from '../services/Sqlite';
import { METADATA_PROPERTIES } from './metadataProperties';

const PROPERTIES = [
  ...METADATA_PROPERTIES,
  'crmKind',
  'firstName',
  'lastName',
  'company',
  'title',
  'phones',
  'emails',
  'address',
  'lat',
  'lng',
  'notes',
  'sortKey',
  'searchText',
] as const;

type ContactRow = Omit<Contact, 'phones' | 'emails'> &
  Record<'phones' | 'emails' | 'sortKey' | 'searchText', string>;

export interface ContactFilter {
  searchQuery: string;
  crmKind: Contact['crmKind'] | 'all';
}

/** Returns the contacts that `clauses`, the part of a SELECT after its table name, choose. */
export async function selectContacts(
  database: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Contact[]> {
  const rows = await database.query<ContactRow>(
    `SELECT contacts.* FROM contacts ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...omit(row, ['sortKey', 'searchText']),
    phones: JSON.parse(row.phones) as ContactPhone[],
    emails: JSON.parse(row.emails) as string[],
  }));
}

export async function findContact(
  database: SqlReader,
  id: string | null,
): Promise<Contact | null> {
  const [contact] = await selectContacts(database, 'WHERE id = ?', [id]);
  return contact ?? null;
}

/** Like `findContact`, but follows a converted, merged or discarded person to their replacement. */
export async function findCurrentContact(
  database: SqlReader,
  id: string | null,
): Promise<Contact | null> {
  const [contact] = await selectContacts(
    database,
    'WHERE id IN (?, (SELECT contact_id FROM contact_replacements WHERE old_contact_id = ?)) ORDER BY id <> ?',
    [id, id, id],
  );
  return contact ?? null;
}

export function listContacts(
  database: SqlReader,
  { searchQuery, crmKind }: ContactFilter,
  limit: number,
): Promise<Contact[]> {
  // The longest term rules out the most rows, so SQLite tests it first.
  const parameters = parseSearchTerms(searchQuery).sort(
    (first, second) => second.length - first.length,
  );
  const conditions = parameters.map(() => 'instr(search_text, ?)');
  if (crmKind !== 'all') {
    conditions.push('crm_kind = ?');
    parameters.push(crmKind);
  }
  return selectContacts(
    database,
    `WHERE ${conditions.join(' AND ') || 'TRUE'} ORDER BY sort_key LIMIT ?`,
    [...parameters, limit],
  );
}

function listContactsByKey(
  database: SqlReader,
  matchKey: string,
): Promise<Contact[]> {
  return selectContacts(
    database,
    'JOIN contact_keys ON contact_id = id WHERE match_key = ? ORDER BY sort_key',
    [matchKey],
  );
}

export function listContactsByPhone(
  database: SqlReader,
  e164: string,
): Promise<Contact[]> {
  return listContactsByKey(database, getPhoneMatchKey(e164));
}

export function listContactsByEmail(
  database: SqlReader,
  email: string,
): Promise<Contact[]> {
  return listContactsByKey(database, email.toLowerCase());
}

export interface MatchableFields {
  phones: Pick<ContactPhone, 'e164'>[];
  emails: string[];
}

/** Returns everyone but `excludedId` who has one of the numbers or email addresses in `fields`. */
export function listMatchingContacts(
  database: SqlReader,
  fields: MatchableFields,
  excludedId: string | null,
): Promise<Contact[]> {
  return selectContacts(
    database,
    `WHERE id IN (SELECT contact_id FROM contact_keys WHERE match_key IN (SELECT value FROM json_each(?)))
     AND id IS NOT ? ORDER BY sort_key`,
    [JSON.stringify(listMatchKeys(fields)), excludedId],
  );
}

/** Returns people with a number or an email address, by their latest activity and then by their latest change. */
export function listRecentlyActiveContacts(
  database: SqlReader,
  limit: number,
): Promise<Contact[]> {
  return selectContacts(
    database,
    `WHERE phones <> '[]' OR emails <> '[]'
     ORDER BY (SELECT max(started_at) FROM activities WHERE contact_id = contacts.id) DESC, updated_at DESC, id
     LIMIT ?`,
    [limit],
  );
}

/** Returns the saved records that refer to a person. A pending or skipped activity is not saved yet. */
export function listLinkedRecords(
  database: SqlReader,
  contactId: string,
): Promise<{ type: 'activity' | 'task' | 'event'; id: string }[]> {
  return database.query(
    `SELECT 'activity' AS type, id FROM activities WHERE contact_id = ? AND log_state NOT IN ('pending', 'skipped')
     UNION ALL SELECT 'task', id FROM tasks WHERE contact_id = ?
     UNION ALL SELECT 'event', id FROM events WHERE contact_id = ?`,
    [contactId, contactId, contactId],
  );
}

export async function countContacts(database: SqlReader): Promise<number> {
  const [row] = await database.query<{ contactCount: number }>(
    'SELECT count(*) AS contact_count FROM contacts',
  );
  return row?.contactCount ?? 0;
}

function listMatchKeys({ phones, emails }: MatchableFields): string[] {
  return [
    ...compact(phones.map(phone => phone.e164)).map(getPhoneMatchKey),
    ...emails.map(email => email.toLowerCase()),
  ];
}

export async function saveContacts(
  transaction: SqlWriter,
  contacts: Contact[],
): Promise<void> {
  const rows = contacts.map(contact => ({
    sortKey: buildSortKey(contact),
    searchText: buildSearchText(contact),
    ...contact,
    phones: JSON.stringify(contact.phones),
    emails: JSON.stringify(contact.emails),
  }));
  const keyRows = contacts.flatMap(contact =>
    listMatchKeys(contact).map(matchKey => ({
      contactId: contact.id,
      matchKey,
    })),
  );
  await upsertRows(transaction, 'contacts', PROPERTIES, rows);
  // For a stored contact, a trigger has just deleted the old keys.
  await upsertRows(
    transaction,
    'contact_keys',
    ['contactId', 'matchKey'],
    keyRows,
  );
}

/** Points everything that refers to one person at another, without queueing a write. */
export async function replaceContactReferences(
  transaction: SqlWriter,
  oldContactId: string,
  newContactId: string,
): Promise<void> {
  for (const tableName of [
    'activities',
    'tasks',
    'events',
    'dialed_calls',
    'contact_replacements',
  ]) {
    await transaction.execute(
      `UPDATE ${tableName} SET contact_id = ? WHERE contact_id = ?`,
      [newContactId, oldContactId],
    );
  }
  await transaction.execute(
    'UPDATE card_scans SET lead_contact_id = ? WHERE lead_contact_id = ?',
    [newContactId, oldContactId],
  );
  await upsertRows(
    transaction,
    'contact_replacements',
    ['oldContactId', 'contactId'],
    [{ oldContactId, contactId: newContactId }],
  );
}
