import { getFullName, type CalendarEvent } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { formatEventTimes } from '../../domain/formatting/formatEventTimes';
import { useCrmName } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { findContact } from '../../repositories/contactRepository';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PushedScreen } from '../ui/PushedScreen';
import { RowGroup } from '../ui/RowGroup';

/** A recurring occurrence or an invitation, with the reason that it cannot be changed in the app. */
export function ReadOnlyEvent({ event }: { event: CalendarEvent }): ReactNode {
  const navigation = useAppNavigation();
  const crmName = useCrmName();
  const formatter = useFormatter();
  const now = useNow();
  const contact = useDatabaseQuery(findContact, event.contactId).data;

  return (
    <PushedScreen title="Event" isModal>
      <AppText role="heading" variant="title" selectable>
        {event.title}
      </AppText>
      <RowGroup>
        <ListRow
          icon="time-outline"
          label="When"
          title={formatEventTimes(event, formatter, now)}
        />
        {event.location ? (
          <ListRow
            icon="location-outline"
            label="Location"
            title={event.location}
          />
        ) : null}
        {contact && (
          <ListRow
            icon="person-outline"
            label="Contact"
            title={getFullName(contact)}
            onPress={() =>
              navigation.navigate('ContactDetail', { contactId: contact.id })
            }
          />
        )}
      </RowGroup>
      {event.readOnlyReason === 'recurring' ? (
        <Notice
          tone="info"
          icon="repeat"
          text={`This event repeats. Change or delete it in ${crmName}.`}
        />
      ) : (
        <Notice
          tone="info"
          icon="mail-open-outline"
          text="You were invited to this event. Only its organizer can change it."
        />
      )}
    </PushedScreen>
  );
}
