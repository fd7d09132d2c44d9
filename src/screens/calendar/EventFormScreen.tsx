import type { ReactNode } from 'react';
import { EventForm } from '../../components/calendar/EventForm';
import { ReadOnlyEvent } from '../../components/calendar/ReadOnlyEvent';
import { RecordPlaceholder } from '../../components/ui/RecordPlaceholder';
import { useAccount } from '../../hooks/useAccount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { findEvent } from '../../repositories/eventRepository';
import type { ScreenProps } from '../../types/navigation';

export function EventFormScreen({
  route,
}: ScreenProps<'EventForm'>): ReactNode {
  const { eventId = null, start } = route.params;
  const { clock } = useDependencies();
  const connection = useAccount()?.connection;
  const query = useDatabaseQuery(findEvent, eventId);
  const event = query.data ?? null;
  if (!connection) {
    return null;
  }
  if (eventId && !event) {
    return (
      <RecordPlaceholder
        title="Event"
        query={query}
        missingMessage="This event was deleted."
      />
    );
  }
  if (event?.readOnlyReason) {
    return <ReadOnlyEvent event={event} />;
  }
  return (
    <EventForm
      key={event?.id}
      event={event}
      defaultStart={start ? new Date(start) : clock.getNow()}
      crmType={connection.crmType}
    />
  );
}
