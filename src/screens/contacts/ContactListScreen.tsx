import { getFullName, type Contact } from '@afterdial/contracts';
import { useState, type ReactNode } from 'react';
import { TabScreen } from '../../components/app/TabScreen';
import {
  ContactList,
  CONTACT_SEARCH_PLACEHOLDER,
} from '../../components/contacts/ContactList';
import {
  listDialablePhones,
  useContactCall,
} from '../../components/contacts/useContactCall';
import { FilterChips } from '../../components/ui/FilterChips';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ContactFilter } from '../../repositories/contactRepository';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'contact', label: 'Contacts' },
  { value: 'lead', label: 'Leads' },
] as const;

export function ContactListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { callContact, numberSheet } = useContactCall();
  const [searchQuery, setSearchQuery] = useState('');
  const [crmKind, setCrmKind] = useState<ContactFilter['crmKind']>('all');
  const isSearchFiltered = searchQuery.trim() !== '' && crmKind !== 'all';

  function openNewLead(): void {
    navigation.navigate('NewLead', {});
  }

  function renderCallButton(contact: Contact): ReactNode {
    return (
      listDialablePhones(contact).length > 0 && (
        <IconButton
          icon="call-outline"
          color="primary"
          isOutlined
          accessibilityLabel={`Call ${getFullName(contact)}`}
          onPress={() => callContact(contact)}
        />
      )
    );
  }

  return (
    <TabScreen
      title="Contacts"
      hasOwnLayout
      actions={
        <>
          <IconButton
            icon="camera-outline"
            isOutlined
            accessibilityLabel="Scan card"
            onPress={() => navigation.navigate('ScanCard')}
          />
          <IconButton
            icon="person-add-outline"
            isOutlined
            accessibilityLabel="New lead"
            onPress={openNewLead}
          />
        </>
      }
      toolbar={
        <SearchField
          placeholder={CONTACT_SEARCH_PLACEHOLDER}
          query={searchQuery}
          onChangeQuery={setSearchQuery}
        />
      }
    >
      <ContactList
        filter={{ searchQuery, crmKind }}
        header={
          <FilterChips
            options={KIND_OPTIONS}
            selectedValue={crmKind}
            onSelect={setCrmKind}
          />
        }
        emptyAction={
          isSearchFiltered
            ? { label: 'Search everyone', onPress: () => setCrmKind('all') }
            : { label: 'Add a lead', icon: 'add', onPress: openNewLead }
        }
        onSelect={contact =>
          navigation.navigate('ContactDetail', { contactId: contact.id })
        }
        renderAction={renderCallButton}
      />
      {numberSheet}
    </TabScreen>
  );
}
