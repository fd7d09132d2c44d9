import type { Contact } from 'react-native-contacts';
import type {
  AddressBookEntry,
  AddressBookFields,
} from '../types/AddressBookEntry';

/** Android adds `rawContactId`, which the library's types omit. Its `recordID` is shared by joined entries. */
export type AddressBookRow = Contact & { rawContactId?: string };

export function getEntryId(row: AddressBookRow): string {
  return row.rawContactId ?? row.recordID;
}

export function convertRowToEntry(row: AddressBookRow): AddressBookEntry {
  // Android fills a missing given name with the display name.
  const isDisplayName =
    Boolean(row.familyName) && row.givenName === row.displayName;
  return {
    id: getEntryId(row),
    firstName: isDisplayName ? '' : (row.givenName ?? ''),
    lastName: row.familyName ?? '',
    company: row.company ?? '',
    title: row.jobTitle ?? '',
    phones: row.phoneNumbers.map(({ label, number }) => ({ label, number })),
    emails: row.emailAddresses.map(({ email }) => email),
    urls: row.urlAddresses.map(({ url }) => url),
    hasOtherDetails: [
      row.note,
      row.birthday,
      ...row.postalAddresses,
      ...row.imAddresses,
    ].some(Boolean),
  };
}

/** An update replaces the whole entry, so whatever else `storedRow` holds is written back. */
export function convertFieldsToRow(
  fields: AddressBookFields,
  storedRow?: AddressBookRow,
): Partial<AddressBookRow> {
  return {
    ...storedRow,
    givenName: fields.firstName,
    familyName: fields.lastName,
    company: fields.company,
    jobTitle: fields.title,
    phoneNumbers: fields.phones,
    emailAddresses: fields.emails.map(email => ({ label: 'work', email })),
    // Android appends a URL unless it has the stored one's id.
    urlAddresses: fields.urls.map((url, index) => ({
      label: 'Afterdial',
      ...storedRow?.urlAddresses[index],
      url,
    })),
    // An empty path leaves the photo as it is.
    thumbnailPath: '',
  };
}
