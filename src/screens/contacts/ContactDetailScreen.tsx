import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContactAction } from '../../components/contacts/ContactAction';
import { ContactDeliveryCard } from '../../components/contacts/ContactDeliveryCard';
import { ContactHeading } from '../../components/contacts/ContactHeading';
import { ContactMenu } from '../../components/contacts/ContactMenu';
import {
  formatContactPhone,
  PHONE_APPEARANCE,
} from '../../components/contacts/phoneAppearance';
import { RecentActivities } from '../../components/contacts/RecentActivities';
import {
  listDialablePhones,
  useContactCall,
} from '../../components/contacts/useContactCall';
import { LeadNotesAndCard } from '../../components/leads/LeadNotesAndCard';
import { Row } from '../../components/ui/Flex';
import { ListRow } from '../../components/ui/ListRow';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { RowGroup } from '../../components/ui/RowGroup';
import { CheckInAction } from '../../components/visits/CheckInAction';
import { useCrmName } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { findCurrentContact } from '../../repositories/contactRepository';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactNode {
  const query = useDatabaseQuery(findCurrentContact, route.params.contactId);
  const crmName = useCrmName();
  const formatter = useFormatter();
  const { callContact, dialPhone, numberSheet } = useContactCall();
  const contact = query.data;
  if (!contact) {
    return (
      <RecordPlaceholder
        title="Contact"
        query={query}
        missingMessage={`This contact is no longer in ${crmName}.`}
      />
    );
  }

  const contactId = contact.id;
  const dialablePhones = listDialablePhones(contact);
  return (
    <PushedScreen
      title={contact.crmKind === 'lead' ? 'Lead' : 'Contact'}
      action={<ContactMenu contact={contact} />}
      contentStyle={styles.content}
      footer={
        <Row gap="sm">
          <ContactAction
            icon="call"
            label="Call"
            isPrimary
            isDisabled={dialablePhones.length === 0}
            onPress={() => callContact(contact)}
          />
          <ContactAction
            icon="mail"
            label="Email"
            onPress={() => navigation.navigate('ComposeEmail', { contactId })}
          />
          <ContactAction
            icon="document-text"
            label="Note"
            onPress={() => navigation.navigate('DictateNote', { contactId })}
          />
          <ContactAction
            icon="checkbox"
            label="Task"
            onPress={() => navigation.navigate('TaskForm', { contactId })}
          />
          <CheckInAction contact={contact} />
        </Row>
      }
    >
      <ContactHeading contact={contact} />
      <ContactDeliveryCard contact={contact} />
      <RowGroup>
        {contact.phones.map((phone, index) => (
          <ListRow
            key={index}
            {...PHONE_APPEARANCE[phone.label]}
            title={formatContactPhone(phone, formatter)}
            trailing={null}
            onPress={
              dialablePhones.includes(phone)
                ? () => dialPhone(contact, phone)
                : undefined
            }
          />
        ))}
        {contact.emails.map(email => (
          <ListRow
            key={email}
            icon="mail-outline"
            label="Email"
            title={email}
            trailing={null}
            onPress={() =>
              navigation.navigate('ComposeEmail', { contactId, to: email })
            }
          />
        ))}
        {contact.address ? (
          <ListRow
            icon="location-outline"
            label="Address"
            title={contact.address}
          />
        ) : null}
      </RowGroup>
      <RecentActivities contactId={contactId} />
      <LeadNotesAndCard contact={contact} />
      {numberSheet}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.xl },
});
