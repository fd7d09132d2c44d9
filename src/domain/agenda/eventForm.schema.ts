import {
  eventFieldsSchema,
  findEventTimeIssue,
  type CrmType,
  type EventFields,
  type EventTimes,
} from '@afterdial/contracts';
import { addHours } from 'date-fns';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { allowStoredText } from './allowStoredText';
import {
  convertToPeriod,
  convertToTimes,
  periodSchema,
  type EventPeriod,
} from './eventPeriod';

export interface EventFormValues {
  title: string;
  period: EventPeriod;
  location: string;
  contactId: string | null;
}

export function buildNewEventValues(start: Date): EventFormValues {
  return {
    title: '',
    period: { isAllDay: false, start, end: addHours(start, 1) },
    location: '',
    contactId: null,
  };
}

export function buildEventValues(event: EventFields): EventFormValues {
  return {
    title: event.title,
    period: convertToPeriod(event),
    location: event.location ?? '',
    contactId: event.contactId,
  };
}

/** A value that is unchanged from `storedEvent` is exempt from the rules, because the CRM has accepted it. */
export function createEventFormSchema(
  crmType: CrmType,
  storedEvent: EventFields | null,
): z.ZodType<EventFields, EventFormValues> {
  const { title, location, contactId } = eventFieldsSchema.shape;
  return z
    .object({
      title: allowStoredText(title, storedEvent?.title),
      period: periodSchema.transform((period, context): EventTimes => {
        if (storedEvent && isEqual(period, convertToPeriod(storedEvent))) {
          return storedEvent;
        }
        const times = convertToTimes(period);
        const issue = findEventTimeIssue(times, crmType);
        if (issue) {
          context.addIssue(issue.message);
        }
        return times;
      }),
      location: allowStoredText(location.unwrap(), storedEvent?.location),
      contactId,
    })
    .transform(({ period: { isAllDay, start, end }, ...values }) => ({
      ...values,
      isAllDay,
      start,
      end,
      location: values.location || null,
      readOnlyReason: null,
    }));
}
