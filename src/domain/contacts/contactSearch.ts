import type { ContactFields, ContactPhone } from '@afterdial/contracts';
import { deburr } from 'es-toolkit';

// "(0)" is the trunk prefix in a number such as +49 (0) 30 23125010.
const IGNORED_PUNCTUATION = /\(0\)|[()+.,/'’\-‐-―\u200E\u202A-\u202E]/g;
// `deburr` is slow, so it receives only the text that it can change.
const NON_ASCII_TEXT = /[^ -~]+/g;
const MIN_FULL_NUMBER_DIGITS = 7;

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(NON_ASCII_TEXT, part => deburr(part).replaceAll('ς', 'σ'))
    .replace(IGNORED_PUNCTUATION, '');
}

interface SearchableFields extends Pick<
  ContactFields,
  'firstName' | 'lastName' | 'company'
> {
  phones: Pick<ContactPhone, 'e164' | 'text'>[];
}

/** A space precedes every word, so a term that starts with one matches only the start of a word. */
export function buildSearchText({
  firstName,
  lastName,
  company,
  phones,
}: SearchableFields): string {
  const numbers = phones.map(phone =>
    (phone.e164 ?? phone.text).replace(/\D/g, ''),
  );
  return ` ${normalizeText(`${firstName} ${lastName} ${company ?? ''}`)} ${numbers.join(' ')}`;
}

/** Returns the strings that must all occur in a contact's search text. */
export function parseSearchTerms(query: string): string[] {
  const words = normalizeText(query)
    .split(/\s+/)
    .filter(word => word !== '');
  const digits = words.join('');
  if (!/^\d+$/.test(digits)) {
    // A single letter is an initial.
    return words.map(word => word.replace(/^[a-z]$/, ' $&'));
  }
  // E.164 has neither the trunk prefix 0 nor the international prefix 00.
  return [
    digits.length >= MIN_FULL_NUMBER_DIGITS
      ? digits.replace(/^00?/, '')
      : digits,
  ];
}

export function buildSortKey({ firstName, lastName }: ContactFields): string {
  return normalizeText(`${lastName} ${firstName}`).trim();
}

/** Returns the heading under which the contact list shows `contact`. */
export function getSortInitial(contact: ContactFields): string {
  const [initial = ''] = buildSortKey(contact);
  return initial >= 'a' ? initial.toUpperCase() : '#';
}
