import {
  getFullName,
  parsePhoneNumbers,
  type Contact,
  type CountryCode,
} from '@afterdial/contracts';
import { compact, deburr, groupBy, partition } from 'es-toolkit';
import { v5 as uuidv5 } from 'uuid';
import type {
  AddressBookEntry,
  AddressBookFields,
} from '../types/AddressBookEntry';

// A copy names its contact and a digest of its content in a URL. The address book alone therefore
// tells which entries are the app's and which are outdated, also after a crash or a reinstall.
const MARKER_PREFIX = 'afterdial://contact/';
const DIGEST_LENGTH = 8;

export type AddressBookChange =
  | { operation: 'add'; fields: AddressBookFields }
  | { operation: 'update'; entryId: string; fields: AddressBookFields }
  | { operation: 'delete'; entryId: string };

function isMarker(url: string): boolean {
  return url.startsWith(MARKER_PREFIX);
}

function getCopiedContactId({ urls }: AddressBookFields): string | undefined {
  return urls.find(isMarker)?.slice(MARKER_PREFIX.length).split('/')[0];
}

export function isAppCopy({ urls }: AddressBookFields): boolean {
  return urls.some(isMarker);
}

function buildCopy(contact: Contact): {
  content: Omit<AddressBookFields, 'urls'>;
  marker: string;
} {
  const content = {
    firstName: contact.firstName,
    lastName: contact.lastName,
    company: contact.company ?? '',
    title: contact.title ?? '',
    phones: contact.phones.map(({ label, e164, text, extension }) => ({
      label,
      // A dialler pauses at a comma.
      number: compact([e164 ?? text, extension]).join(','),
    })),
    emails: contact.emails,
  };
  const digest = uuidv5(JSON.stringify(content), uuidv5.URL).slice(
    0,
    DIGEST_LENGTH,
  );
  return { content, marker: `${MARKER_PREFIX}${contact.id}/${digest}` };
}

function getNameKey(person: Pick<Contact, 'firstName' | 'lastName'>): string {
  return `name:${deburr(getFullName(person)).toLowerCase()}`;
}

function hasSharedNumber(
  entry: AddressBookEntry,
  contact: Contact,
  regionCode: CountryCode,
): boolean {
  return entry.phones
    .flatMap(({ number }) => parsePhoneNumbers(number, regionCode))
    .some(({ e164 }) => contact.phones.some(phone => phone.e164 === e164));
}

/**
 * Returns the writes that leave exactly one current copy of each of `contacts` in the address book.
 * Someone whom the user has saved with the same name and number gets no copy.
 */
export function planAddressBookChanges(
  contacts: Contact[],
  entries: AddressBookEntry[],
  regionCode: CountryCode,
): AddressBookChange[] {
  const [copies, personalEntries] = partition(entries, isAppCopy);
  const copiesByContactId = new Map(
    copies.map(copy => [getCopiedContactId(copy), copy]),
  );
  const personalEntriesByName = groupBy(personalEntries, getNameKey);
  const obsoleteCopies = new Set(copies);
  const writes: AddressBookChange[] = [];

  for (const contact of contacts) {
    const sameNameEntries = personalEntriesByName[getNameKey(contact)] ?? [];
    if (
      sameNameEntries.some(entry => hasSharedNumber(entry, contact, regionCode))
    ) {
      continue;
    }
    const { content, marker } = buildCopy(contact);
    const copy = copiesByContactId.get(contact.id);
    if (!copy) {
      writes.push({ operation: 'add', fields: { ...content, urls: [marker] } });
      continue;
    }
    obsoleteCopies.delete(copy);
    if (!copy.urls.includes(marker)) {
      const urls = copy.urls.map(url => (isMarker(url) ? marker : url));
      writes.push({
        operation: 'update',
        entryId: copy.id,
        fields: { ...content, urls },
      });
    }
  }

  return [
    ...Array.from(obsoleteCopies, ({ id }): AddressBookChange => ({
      operation: 'delete',
      entryId: id,
    })),
    ...writes,
  ];
}
