import { v4 as uuidv4 } from 'uuid';
import type { StoreApi } from 'zustand';
import type { AddressBook } from '../../src/services/AddressBook';
import type { AddressBookEntry } from '../../src/types/AddressBookEntry';
import type { FakePermissions } from './createFakePermissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';

const PERSONAL_ENTRIES: AddressBookEntry[] = [
  {
    id: 'personal-1',
    firstName: 'Felix',
    lastName: 'Navarro',
    company: 'Bayline Seafood',
    title: 'Owner',
    phones: [
      { label: 'Work Fax', number: '(628) 555-0198' },
      { label: 'Mobile', number: '(628) 555-0197' },
    ],
    emails: ['felix@bayline.example'],
    urls: [],
  },
  {
    id: 'personal-2',
    firstName: 'June',
    lastName: 'Whitlock',
    company: '',
    title: '',
    phones: [{ label: 'Home', number: '(707) 555-0196' }],
    emails: [],
    urls: [],
  },
];

interface FakeAddressBookState {
  entries: AddressBookEntry[];
  writeCount: number;
}

export interface FakeAddressBook extends AddressBook {
  store: StoreApi<FakeAddressBookState>;
}

export function createFakeAddressBook(
  storage: FakeStorage,
  permissions: FakePermissions,
): FakeAddressBook {
  const store = createPersistedStore<FakeAddressBookState>(
    storage,
    'addressBook',
    {
      entries: PERSONAL_ENTRIES,
      writeCount: 0,
    },
  );

  async function writeEntries(
    getNewEntries: (entries: AddressBookEntry[]) => AddressBookEntry[],
  ): Promise<void> {
    permissions.assertGranted('contacts');
    store.setState(({ entries, writeCount }) => ({
      entries: getNewEntries(entries),
      writeCount: writeCount + 1,
    }));
  }

  return {
    store,
    async listEntries() {
      permissions.assertGranted('contacts');
      return store.getState().entries;
    },
    addEntry: fields =>
      writeEntries(entries => [...entries, { ...fields, id: uuidv4() }]),
    updateEntry: (id, fields) =>
      writeEntries(entries =>
        entries.map(entry => (entry.id === id ? { ...fields, id } : entry)),
      ),
    deleteEntry: id =>
      writeEntries(entries => entries.filter(entry => entry.id !== id)),
  };
}
