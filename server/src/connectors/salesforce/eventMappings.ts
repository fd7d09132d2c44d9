import type { EventFields } from '@afterdial/contracts';
import { z } from 'zod';
import { crmTextSchema } from '../crmText.schema.ts';
import { getHistoryStart } from '../pullWindows.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import { formatSoqlLiteral } from './soql.ts';

// Salesforce stores an all-day event as midnight UTC of its first and of its last day.

export const eventWriteMapping: WriteMapping<EventFields> = {
  getObjectName: () => 'Event',
  identifyingFieldNames: ['Subject', 'StartDateTime', 'EndDateTime', 'WhoId'],
  linkedFieldNames: ['IsAllDayEvent', 'StartDateTime', 'EndDateTime'],
  buildValues: ({ fields }) => ({
    Subject: fields.title,
    IsAllDayEvent: fields.isAllDay,
    StartDateTime: new Date(fields.start),
    EndDateTime: new Date(fields.end),
    Location: fields.location,
    WhoId: fields.contactId,
  }),
};

// Coercion alone would turn null into 1970.
const dateTimeSchema = z.string().pipe(z.coerce.date());

const eventRowSchema = z.object({
  Subject: crmTextSchema,
  IsAllDayEvent: z.boolean().default(false),
  StartDateTime: dateTimeSchema,
  EndDateTime: dateTimeSchema,
  Location: crmTextSchema,
  WhoId: crmTextSchema,
  IsChild: z.boolean().optional(),
  IsRecurrence: z.boolean().optional(),
  IsRecurrence2: z.boolean().optional(),
  RecurrenceActivityId: crmTextSchema,
});

function getReadOnlyReason(
  event: z.infer<typeof eventRowSchema>,
): EventFields['readOnlyReason'] {
  if (event.IsChild) {
    return 'invitation';
  }
  return event.IsRecurrence2 || event.RecurrenceActivityId ? 'recurring' : null;
}

export const eventReadMapping: ReadMapping<EventFields> = {
  objectName: 'Event',
  idPrefix: '00U',
  fieldPaths: Object.keys(eventRowSchema.shape),
  getScopeConditions: ({ crmUserId, getNow }) => [
    `OwnerId = ${formatSoqlLiteral(crmUserId)}`,
    `EndDateTime >= ${formatSoqlLiteral(getHistoryStart(getNow()))}`,
  ],
  parseFields(row) {
    const event = eventRowSchema.parse(row);
    if (event.IsRecurrence) {
      return null;
    }
    const formatBoundary = (time: Date): string =>
      event.IsAllDayEvent
        ? time.toISOString().slice(0, 10)
        : time.toISOString();
    return {
      title: event.Subject ?? '(No title)',
      isAllDay: event.IsAllDayEvent,
      start: formatBoundary(event.StartDateTime),
      end: formatBoundary(event.EndDateTime),
      location: event.Location,
      contactId: event.WhoId,
      readOnlyReason: getReadOnlyReason(event),
    };
  },
};
