import Contacts from 'react-native-contacts';
import type { AddressBook } from '../services/AddressBook';
import {
  convertFieldsToRow,
  convertRowToEntry,
  getEntryId,
  type AddressBookRow,
} from './convertAddressBookRows';

export function createNativeAddressBook(): AddressBook {
  // The library cannot read one of several joined entries by its id.
  let listedRows = new Map<string, AddressBookRow>();

  function getListedRow(entryId: string): AddressBookRow {
    const row = listedRows.get(entryId);
    if (!row) {
      throw new Error(`entryId "${entryId}" is not in the latest listEntries`);
    }
    return row;
  }

  return {
    async listEntries() {
      const rows = await Contacts.getAllWithoutPhotos();
      listedRows = new Map(rows.map(row => [getEntryId(row), row]));
      return rows.map(convertRowToEntry);
    },
    async addEntry(fields) {
      await Contacts.addContact(convertFieldsToRow(fields));
    },
    async updateEntry(entryId, fields) {
      const row = getListedRow(entryId);
      await Contacts.updateContact({
        ...convertFieldsToRow(fields, row),
        recordID: row.recordID,
      });
    },
    async deleteEntry(entryId) {
      await Contacts.deleteContact(getListedRow(entryId));
    },
  };
}
