import {
  getFullName,
  parsePhoneNumbers,
  type Contact,
  type CountryCode,
} from '@afterdial/contracts';
import {
  deburr,
  groupBy,
  intersectionBy,
  isEqual,
  partition,
} from 'es-toolkit';
import type {
  AddressBookEntry,
  AddressBookFields,
} from '../../types/AddressBookEntry';
import { buildCopy, findCopiedContactId, isAppCopy } from './addressBookCopy';

export type AddressBookChange =
  | { operation: 'add'; fields: AddressBookFields }
  | { operation: 'update'; entryId: string; fields: AddressBookFields }
  | { operation: 'delete'; entryId: string };

function getNameKey(person: Pick<Contact, 'firstName' | 'lastName'>): string {
  return `name:${deburr(getFullName(person)).toLowerCase()}`;
}

function hasSharedNumberOrEmail(
  entry: AddressBookEntry,
  contact: Contact,
  regionCode: CountryCode,
): boolean {
  const hasSharedNumber = entry.phones
    .flatMap(({ number }) => parsePhoneNumbers(number, regionCode))
    .some(({ e164 }) => contact.phones.some(phone => phone.e164 === e164));
  const sharedEmails = intersectionBy(entry.emails, contact.emails, email =>
    email.toLowerCase(),
  );
  return hasSharedNumber || sharedEmails.length > 0;
}

/** Returns those of `contacts` for whom the user has no entry of their own. */
function listContactsToCopy(
  contacts: Contact[],
  personalEntries: AddressBookEntry[],
  regionCode: CountryCode,
): Contact[] {
  const editedCopyContactIds = new Set(
    personalEntries.map(findCopiedContactId),
  );
  const entriesByName = groupBy(personalEntries, getNameKey);
  return contacts.filter(
    contact =>
      !editedCopyContactIds.has(contact.id) &&
      !entriesByName[getNameKey(contact)]?.some(entry =>
        hasSharedNumberOrEmail(entry, contact, regionCode),
      ),
  );
}

/** Returns the writes that leave one entry for each of `contacts`. None touches an entry of the user's. */
export function planAddressBookChanges(
  contacts: Contact[],
  entries: AddressBookEntry[],
  regionCode: CountryCode,
): AddressBookChange[] {
  const [copies, personalEntries] = partition(entries, isAppCopy);
  const copiesByContactId = new Map(
    copies.map(copy => [findCopiedContactId(copy), copy]),
  );
  const contactsToCopy = listContactsToCopy(
    contacts,
    personalEntries,
    regionCode,
  );
  const obsoleteCopies = new Set(copies);
  const writes: AddressBookChange[] = [];

  for (const contact of contactsToCopy) {
    const fields = buildCopy(contact);
    const copy = copiesByContactId.get(contact.id);
    if (!copy) {
      writes.push({ operation: 'add', fields });
      continue;
    }
    obsoleteCopies.delete(copy);
    if (!isEqual(copy.urls, fields.urls)) {
      writes.push({ operation: 'update', entryId: copy.id, fields });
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
