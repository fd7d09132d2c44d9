import type { CalendarEvent, CrmType, EventFields } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  buildEventValues,
  buildNewEventValues,
  createEventFormSchema,
} from '../../domain/agenda/eventForm.schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormField } from '../../hooks/useFormField';
import { AgendaItemForm, TITLE_INPUT } from '../agenda/AgendaItemForm';
import { ContactField } from '../contacts/ContactField';
import { UnsentNotice } from '../sync/UnsentNotice';
import { FormTextField } from '../ui/FormTextField';
import { buildCalendarParams } from './buildCalendarParams';
import { EventPeriodFields } from './EventPeriodFields';

interface EventFormProps {
  /** Null for a new event. */
  event: CalendarEvent | null;
  defaultStart: Date;
  crmType: CrmType;
}

export function EventForm({
  event,
  defaultStart,
  crmType,
}: EventFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useDependencies();
  const [initialEvent] = useState(event);
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(crmType, initialEvent)),
    defaultValues: initialEvent
      ? buildEventValues(initialEvent)
      : buildNewEventValues(defaultStart),
  });
  const { control } = form;
  const periodField = useFormField(control, 'period');
  const contactField = useFormField(control, 'contactId');

  function showSavedEvent({ start }: EventFields): void {
    if (start === initialEvent?.start) {
      navigation.goBack();
    } else {
      navigation.popTo('Home', {
        screen: 'Calendar',
        params: buildCalendarParams(parseISO(start), clock.getNow()),
      });
    }
  }

  return (
    <AgendaItemForm
      type="event"
      initialItem={initialEvent}
      form={form}
      onSaved={showSavedEvent}
    >
      {event && <UnsentNotice record={event} />}
      <FormTextField
        {...TITLE_INPUT}
        control={control}
        name="title"
        label="Title"
        placeholder="What is it about?"
        autoFocus={!event}
      />
      <EventPeriodFields {...periodField} />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Address or room"
        textContentType="location"
        enterKeyHint="done"
      />
      <ContactField {...contactField} />
    </AgendaItemForm>
  );
}
