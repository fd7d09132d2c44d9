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
} from '../domain/contactSearch';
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

export function listContacts(
  database: SqlReader,
  { searchQuery, crmKind }: ContactFilter,
  limit: number,
): Promise<Contact[]> {
  const parameters = parseSearchTerms(searchQuery);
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

export async function countContacts(database: SqlReader): Promise<number> {
  const [row] = await database.query<{ contactCount: number }>(
    'SELECT count(*) AS contact_count FROM contacts',
  );
  return row?.contactCount ?? 0;
}

function deleteMatchKeys(
  database: SqlWriter,
  contactIds: string[],
): Promise<void> {
  return database.execute(
    'DELETE FROM contact_keys WHERE contact_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(contactIds)],
  );
}

function listMatchKeys({ phones, emails }: Contact): string[] {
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
    ...contact,
    phones: JSON.stringify(contact.phones),
    emails: JSON.stringify(contact.emails),
    sortKey: buildSortKey(contact),
    searchText: buildSearchText(contact),
  }));
  const keyRows = contacts.flatMap(contact =>
    listMatchKeys(contact).map(matchKey => ({
      contactId: contact.id,
      matchKey,
    })),
  );
  await upsertRows(transaction, 'contacts', PROPERTIES, rows);
  await deleteMatchKeys(
    transaction,
    contacts.map(contact => contact.id),
  );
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
  for (const tableName of ['activities', 'tasks', 'events', 'dialed_calls']) {
    await transaction.execute(
      `UPDATE ${tableName} SET contact_id = ? WHERE contact_id = ?`,
      [newContactId, oldContactId],
    );
  }
}
