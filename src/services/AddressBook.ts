import type {
  AddressBookEntry,
  AddressBookFields,
} from '../types/AddressBookEntry';

/** The phone's contacts. Every method needs the contacts permission. */
export interface AddressBook {
  /** Entries that the system shows joined as one person are listed, updated and deleted separately. */
  listEntries(): Promise<AddressBookEntry[]>;
  addEntry(fields: AddressBookFields): Promise<void>;
  /** `entryId` comes from the latest `listEntries`, as it does for `deleteEntry`. */
  updateEntry(entryId: string, fields: AddressBookFields): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}
