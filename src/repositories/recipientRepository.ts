import { emailSchema, type Contact } from '@afterdial/contracts';
import { unionBy, uniq } from 'es-toolkit';
import type { SqlReader } from '../database/Database';
import { parseSearchTerms } from '../domain/contacts/contactSearch';
import { selectContacts } from './contactRepository';

export interface RecipientSuggestion {
  address: string;
  contact: Contact;
}

function listContactsByWordStarts(
  database: SqlReader,
  terms: string[],
  limit: number,
): Promise<Contact[]> {
  const conditions = terms.map(() => 'instr(search_text, ?)');
  return selectContacts(
    database,
    `WHERE ${conditions.join(' AND ')} AND emails <> '[]' ORDER BY sort_key LIMIT ?`,
    [...terms.map(term => ` ${term.trim()}`), limit],
  );
}

function listContactsByAddressStart(
  database: SqlReader,
  prefix: string,
  limit: number,
): Promise<Contact[]> {
  return selectContacts(
    database,
    `JOIN contact_keys ON contact_id = id
     WHERE match_key >= ?1 AND match_key < ?1 || char(0x10FFFF) AND instr(match_key, '@')
     ORDER BY match_key LIMIT ?2`,
    [prefix, limit],
  );
}

/** Returns the addresses of the contacts whose address, or a word of whose name or company, starts with `query`. */
export async function listRecipientSuggestions(
  database: SqlReader,
  query: string,
  contactLimit: number,
): Promise<RecipientSuggestion[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const contacts = unionBy(
    await listContactsByWordStarts(database, terms, contactLimit),
    await listContactsByAddressStart(
      database,
      query.trim().toLowerCase(),
      contactLimit,
    ),
    contact => contact.id,
  ).slice(0, contactLimit);
  return contacts.flatMap(contact =>
    uniq(
      contact.emails.flatMap(email => emailSchema.safeParse(email).data ?? []),
    ).map(address => ({ address, contact })),
  );
}
