import type { CalendarEvent, CrmType } from '@afterdial/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  buildEventValues,
  buildNewEventValues,
  createEventFormSchema,
} from '../../domain/eventForm.schema';
import { AgendaItemForm } from '../agenda/AgendaItemForm';
import { UnsentNotice } from '../agenda/UnsentNotice';
import { ContactField } from '../contacts/ContactField';
import { FormTextField } from '../ui/FormTextField';
import { EventPeriodFields } from './EventPeriodFields';

interface EventEditorProps {
  /** Null for a new event. */
  event: CalendarEvent | null;
  defaultStart: Date;
  crmType: CrmType;
}

export function EventEditor({
  event,
  defaultStart,
  crmType,
}: EventEditorProps): ReactNode {
  const [initialEvent] = useState(event);
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(crmType, initialEvent)),
    defaultValues: initialEvent
      ? buildEventValues(initialEvent)
      : buildNewEventValues(defaultStart),
  });
  const { control } = form;
  const period = useController({ control, name: 'period' });
  const contactId = useController({ control, name: 'contactId' }).field;

  return (
    <AgendaItemForm type="event" initialItem={initialEvent} form={form}>
      {event && <UnsentNotice record={event} />}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What is it about?"
        isRequired
        autoFocus={!event}
        returnKeyType="done"
      />
      <EventPeriodFields
        period={period.field.value}
        onChange={period.field.onChange}
        error={period.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Address or room"
        textContentType="location"
        returnKeyType="done"
      />
      <ContactField contactId={contactId.value} onChange={contactId.onChange} />
    </AgendaItemForm>
  );
}
