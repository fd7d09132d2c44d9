import { getFullName } from '@afterdial/contracts';
import { deburr, sortBy, uniqBy } from 'es-toolkit';
import { isAppCopy } from '../../domain/contacts/addressBookCopy';
import { UserError } from '../../domain/UserError';
import type { AddressBookEntry } from '../../types/AddressBookEntry';
import type { AppDependencies } from '../AppDependencies';
import { requestPermission } from '../permissions/requestPermission';

/** Asks for access and returns the user's own phone contacts by name. They are neither stored nor sent. */
export async function listPersonalEntries(
  dependencies: AppDependencies,
): Promise<AddressBookEntry[]> {
  if (!(await requestPermission(dependencies, 'contacts'))) {
    throw new UserError('Allow access to your contacts to choose one.');
  }
  const entries = (await dependencies.addressBook.listEntries()).filter(
    entry => !isAppCopy(entry) && entry.phones.length + entry.emails.length > 0,
  );
  // Messaging apps keep their own entry for each person.
  const distinctEntries = uniqBy(entries, entry =>
    [
      getFullName(entry),
      entry.company,
      ...entry.phones.map(({ number }) => number.replace(/\D/g, '')),
      ...entry.emails,
    ].join(),
  );
  return sortBy(distinctEntries, [
    entry => deburr(getEntryName(entry)).toLowerCase(),
  ]);
}

export function getEntryName(entry: AddressBookEntry): string {
  return getFullName(entry) || entry.company || 'No name';
}
