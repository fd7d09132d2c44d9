import { emailSchema, type Contact } from '@afterdial/contracts';
import { uniq } from 'es-toolkit';
import type { SqlReader } from '../database/Database';
import { parseSearchTerms } from '../domain/contactSearch';
import { selectContacts } from './contactRepository';

export interface RecipientSuggestion {
  address: string;
  contact: Contact;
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
  const hasAllTerms = terms
    .map(() => "instr(' ' || search_text, ' ' || ?)")
    .join(' AND ');
  const contacts = await selectContacts(
    database,
    `WHERE emails <> '[]' AND (${hasAllTerms} OR instr(lower(emails), '"' || ?)) ORDER BY sort_key LIMIT ?`,
    [...terms, query.trim().toLowerCase(), contactLimit],
  );
  return contacts.flatMap(contact =>
    uniq(
      contact.emails.flatMap(email => emailSchema.safeParse(email).data ?? []),
    ).map(address => ({ address, contact })),
  );
}
