import type { Contact } from '@afterdial/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { getSortInitial } from '../../domain/contactSearch';
import { useCrmName } from '../../hooks/useAccount';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  listContacts,
  type ContactFilter,
} from '../../repositories/contactRepository';
import { SIZE } from '../../theme/tokens';
import { PagedList } from '../ui/PagedList';
import { SectionTitle } from '../ui/Section';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ContactRow } from './ContactRow';

export const CONTACT_SEARCH_PLACEHOLDER = 'Search name, company or phone';

interface ContactListProps {
  filter: ContactFilter;
  header?: ReactElement;
  onSelect: (contact: Contact) => void;
  renderAction?: (contact: Contact) => ReactNode;
}

export function ContactList({
  filter,
  header,
  onSelect,
  renderAction,
}: ContactListProps): ReactNode {
  const contacts = usePagedQuery(listContacts, filter);
  const crmName = useCrmName();
  const searchQuery = filter.searchQuery.trim();
  return (
    <PagedList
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
            <Divider bold style={styles.rowDivider} />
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
      emptyState={
        searchQuery
          ? {
              icon: 'search-outline',
              message: `Nobody matches “${searchQuery}”. Try part of a name, company or number.`,
            }
          : {
              icon: 'people-outline',
              message: `No ${filter.crmKind === 'lead' ? 'leads' : 'contacts'} from ${crmName} yet. Pull down to sync.`,
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  rowDivider: { marginLeft: SIZE.button },
});
