import type { Contact } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { SearchOverlay } from '../ui/SearchOverlay';
import { CONTACT_SEARCH_PLACEHOLDER, ContactList } from './ContactList';

interface ContactPickerProps {
  onSelect: (contact: Contact) => void;
  onClose: () => void;
}

/** A full-screen search over all contacts and leads. It is open while it is mounted. */
export function ContactPicker({
  onSelect,
  onClose,
}: ContactPickerProps): ReactNode {
  return (
    <SearchOverlay
      title="Choose contact"
      placeholder={CONTACT_SEARCH_PLACEHOLDER}
      onClose={onClose}
      renderResults={searchQuery => (
        <ContactList
          filter={{ searchQuery, crmKind: 'all' }}
          onSelect={contact => {
            onClose();
            onSelect(contact);
          }}
        />
      )}
    />
  );
}
