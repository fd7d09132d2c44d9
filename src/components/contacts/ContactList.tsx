import type { Contact } from '@afterdial/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { getSortInitial } from '../../domain/contacts/contactSearch';
import { useCrmName } from '../../hooks/useAccount';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  listContacts,
  type ContactFilter,
} from '../../repositories/contactRepository';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Row } from '../ui/Flex';
import { PagedList } from '../ui/PagedList';
import { SectionTitle } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { ContactRow } from './ContactRow';
import { PersonDivider } from './PersonRow';

export const CONTACT_SEARCH_PLACEHOLDER = 'Search name, company, phone';

const KIND_NAMES = {
  all: 'contacts or leads',
  contact: 'contacts',
  lead: 'leads',
};

interface ContactListProps {
  filter: ContactFilter;
  header?: ReactElement;
  emptyAction?: EmptyStateProps['action'];
  onSelect: (contact: Contact) => void;
  renderAction?: (contact: Contact) => ReactNode;
}

export function ContactList({
  filter,
  header,
  emptyAction,
  onSelect,
  renderAction,
}: ContactListProps): ReactNode {
  const contacts = usePagedQuery(listContacts, filter);
  const crmName = useCrmName();
  const searchQuery = filter.searchQuery.trim();
  const kindName = KIND_NAMES[filter.crmKind];
  return (
    <PagedList
      // A new search starts at its first result.
      key={searchQuery}
      query={contacts}
      header={header}
      getRowKey={contact => contact.id}
      getGroupKey={getSortInitial}
      renderRow={(contact, { groupKey, isFirst }) => (
        <>
          {isFirst ? (
            <Row gap="sm">
              <SectionTitle title={groupKey} />
              <Divider bold style={styles.flexible} />
            </Row>
          ) : (
            <PersonDivider />
          )}
          <Row gap="md">
            <Touchable
              onPress={() => onSelect(contact)}
              style={styles.flexible}
            >
              <ContactRow contact={contact} />
            </Touchable>
            {renderAction?.(contact)}
          </Row>
        </>
      )}
      emptyState={{
        icon: searchQuery ? 'search-outline' : 'people-outline',
        message: searchQuery
          ? `No ${kindName} match “${searchQuery}”.`
          : `No ${kindName} from ${crmName} yet. Pull down to sync.`,
        action: emptyAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
