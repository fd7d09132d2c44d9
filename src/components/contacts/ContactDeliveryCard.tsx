import {
  getFullName,
  hasDiscardableEdit,
  type Contact,
} from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { listMatchingContacts } from '../../repositories/contactRepository';
import { SPACING } from '../../theme/tokens';
import { retryWrite } from '../../usecases/sync/retryWrites';
import { useLeadDiscard } from '../leads/useLeadDiscard';
import { DiscardEditButton } from '../sync/DiscardEditButton';
import { UnsentNotice } from '../sync/UnsentNotice';
import { AlertText } from '../ui/AlertText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { InlineButton } from '../ui/InlineButton';
import { SectionTitle } from '../ui/Section';
import { ContactRow } from './ContactRow';

const MAX_SUGGESTION_COUNT = 3;

/** The people with a refused lead's number or email, since a duplicate rule is the usual cause. */
function ExistingContacts({
  lead,
  onSelect,
}: {
  lead: Contact;
  onSelect: (contact: Contact) => void;
}): ReactNode {
  const crmName = useCrmName();
  const matches = (
    useDatabaseQuery(listMatchingContacts, lead, lead.id).data ?? []
  ).filter(match => match.crmId !== null);
  if (matches.length === 0) {
    return null;
  }
  return (
    <Column style={styles.existingContacts}>
      <SectionTitle title={`Already in ${crmName}`} />
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(match => (
        <ContactRow
          key={match.id}
          contact={match}
          trailing={
            <InlineButton
              label="Use"
              accessibilityLabel={`Use ${getFullName(match)}`}
              onPress={() => onSelect(match)}
            />
          }
        />
      ))}
    </Column>
  );
}

function FailureCard({ contact }: { contact: Contact }): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const crmName = useCrmName();
  const { formatTime } = useFormatter();
  const retry = useAction(() => retryWrite(dependencies, contact.id));
  const { startDiscard, replaceLead, replacementPicker } = useLeadDiscard(
    contact.id,
  );
  const isNewLead = contact.crmId === null;
  return (
    <Card tone="error" isPadded>
      <Column gap="xxs">
        <AlertText variant="bodyStrong">{`${isNewLead ? 'This lead' : 'Your change'} isn’t in ${crmName}`}</AlertText>
        <AppText variant="detail" color="textSecondary" selectable>
          {contact.error}
        </AppText>
        {contact.nextAttemptAt ? (
          <AppText variant="detail" color="textMuted">
            Next try at {formatTime(contact.nextAttemptAt)}
          </AppText>
        ) : null}
      </Column>
      <Row gap="sm" style={styles.actions}>
        <InlineButton
          label="Correct"
          onPress={() =>
            navigation.navigate('EditContact', { contactId: contact.id })
          }
        />
        <InlineButton
          label="Retry"
          onPress={retry.run}
          isDisabled={retry.isRunning}
        />
        {isNewLead && <InlineButton label="Discard" onPress={startDiscard} />}
        {hasDiscardableEdit(contact) && (
          <DiscardEditButton recordId={contact.id} />
        )}
      </Row>
      {isNewLead && <ExistingContacts lead={contact} onSelect={replaceLead} />}
      {replacementPicker}
    </Card>
  );
}

/** Says that the CRM does not have a new lead or an edit yet, and after a failure what to do. */
export function ContactDeliveryCard({
  contact,
}: {
  contact: Contact;
}): ReactNode {
  return contact.logState === 'failed' ? (
    <FailureCard contact={contact} />
  ) : (
    <UnsentNotice record={contact} />
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: SPACING.md },
  existingContacts: { marginTop: SPACING.sm, marginBottom: -SPACING.md },
});
