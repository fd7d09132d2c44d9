import {
  planAddressBookChanges,
  type AddressBookChange,
} from '../../domain/contacts/planAddressBookChanges';
import { getAccountState } from '../../repositories/accountStateRepository';
import { listRecentlyActiveContacts } from '../../repositories/contactRepository';
import type { AddressBook } from '../../services/AddressBook';
import { isAppReady } from '../app/isAppReady';
import type { AppDependencies } from '../AppDependencies';

export const MAX_COPIED_CONTACT_COUNT = 2000;

// Says what the address book holds. It is kept outside the database and the settings, which a
// sign-out clears while the copies may still have to be removed.
const VERSION_STORAGE_KEY = 'addressBookVersion';
const NO_COPIES_VERSION = 'none';
const INCOMPLETE_VERSION = 'incomplete';

/** Returns the connection whose contacts belong in the address book, if any. */
function findSourceConnectionId(
  dependencies: AppDependencies,
): string | undefined {
  const { authStore, settingsStore } = dependencies;
  return isAppReady(dependencies) &&
    settingsStore.getState().copyContactsToPhone
    ? authStore.getState().account?.connection?.id
    : undefined;
}

function applyChange(
  addressBook: AddressBook,
  change: AddressBookChange,
): Promise<void> {
  switch (change.operation) {
    case 'add':
      return addressBook.addEntry(change.fields);
    case 'update':
      return addressBook.updateEntry(change.entryId, change.fields);
    case 'delete':
      return addressBook.deleteEntry(change.entryId);
  }
}

async function reconcileCopies(dependencies: AppDependencies): Promise<void> {
  const { addressBook, database, locale, permissionStore, settingsStorage } =
    dependencies;
  if (permissionStore.getState().contacts !== 'granted') {
    return;
  }
  const connectionId = findSourceConnectionId(dependencies);
  // During a first sync, every save would otherwise replace copies made from the partial list.
  const { cursor, lastSyncedAt } = await getAccountState(database);
  const needsCopies = connectionId !== undefined && lastSyncedAt !== null;
  const version = needsCopies ? `${connectionId}:${cursor}` : NO_COPIES_VERSION;
  const storedVersion =
    (await settingsStorage.getItem(VERSION_STORAGE_KEY)) ?? NO_COPIES_VERSION;
  if (version === storedVersion) {
    return;
  }

  await settingsStorage.setItem(VERSION_STORAGE_KEY, INCOMPLETE_VERSION);
  const changes = planAddressBookChanges(
    needsCopies
      ? await listRecentlyActiveContacts(database, MAX_COPIED_CONTACT_COUNT)
      : [],
    await addressBook.listEntries(),
    locale.getRegionCode(),
  );
  const errors: unknown[] = [];
  for (const change of changes) {
    if (findSourceConnectionId(dependencies) !== connectionId) {
      // Whatever changed the source has also queued the next run.
      return;
    }
    await applyChange(addressBook, change).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new Error(
      `${errors.length} of ${changes.length} address book writes failed, the first with: ${String(errors[0])}`,
    );
  }
  await settingsStorage.setItem(VERSION_STORAGE_KEY, version);
}

/**
 * Makes the app's copies in the phone's contacts match the CRM. Removes them while copying is off
 * or the first sync is incomplete.
 */
export function updateAddressBook(
  dependencies: AppDependencies,
): Promise<void> {
  return dependencies.runWithAddressBookLock(() =>
    reconcileCopies(dependencies),
  );
}
