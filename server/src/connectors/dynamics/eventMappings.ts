import type { EventFields } from '@afterdial/contracts';
import { z } from 'zod';
import { crmTextSchema } from '../crmText.schema.ts';
import { getHistoryStart } from '../pullWindows.ts';
import { VISIT_CATEGORY } from './activityMappings.ts';
import { buildAppointmentParties } from './activityParties.ts';
import { getAllDayDates, getAllDayTimestamps } from './calendarDates.ts';
import { buildPartyCondition } from './metadata.ts';
import { buildIdCondition, dateTimeSchema, formatTimestamp } from './odata.ts';
import { parseParentPerson } from './personReferences.ts';
import type { ReadMapping, WriteMapping } from './RecordMapping.ts';
import { ACTIVITY_STATES, getParentColumn } from './tables.ts';

export const eventWriteMapping: WriteMapping<EventFields> = {
  getTableName: () => 'appointment',
  buildDraft(event, { crmUserId, timeZone }) {
    const [scheduledstart, scheduledend] = event.isAllDay
      ? getAllDayTimestamps(event.start, event.end, timeZone)
      : [formatTimestamp(event.start), formatTimestamp(event.end)];
    return {
      values: {
        subject: event.title,
        location: event.location,
        isalldayevent: event.isAllDay,
        scheduledstart,
        scheduledend,
      },
      linkedColumns: ['isalldayevent', 'scheduledstart', 'scheduledend'],
      initialValues: buildAppointmentParties(crmUserId),
    };
  },
};

const appointmentRowSchema = z.object({
  subject: crmTextSchema,
  location: crmTextSchema,
  category: crmTextSchema,
  isalldayevent: z.boolean().nullish(),
  scheduledstart: dateTimeSchema,
  scheduledend: dateTimeSchema,
  /** 0 for an appointment that is not part of a series. */
  instancetypecode: z.number().nullish(),
  statecode: z.number(),
  _ownerid_value: z.string(),
});

function getReadOnlyReason(
  appointment: z.infer<typeof appointmentRowSchema>,
  crmUserId: string,
): EventFields['readOnlyReason'] {
  if (appointment._ownerid_value !== crmUserId) {
    return 'invitation';
  }
  return appointment.instancetypecode ? 'recurring' : null;
}

export const eventReadMapping: ReadMapping<EventFields> = {
  tableName: 'appointment',
  columns: [
    ...Object.keys(appointmentRowSchema.shape),
    getParentColumn('appointment'),
  ],
  getUserConditions({ crmUserId }, { canFilterByParty }) {
    const ownerCondition = buildIdCondition('_ownerid_value', [crmUserId]);
    return [
      canFilterByParty
        ? `(${ownerCondition} or ${buildPartyCondition(crmUserId)})`
        : ownerCondition,
    ];
  },
  getScopeConditions: ({ getNow }) => [
    `statecode ne ${ACTIVITY_STATES.cancelled}`,
    `scheduledend ge ${formatTimestamp(getHistoryStart(getNow()))}`,
    `(category eq null or category ne '${VISIT_CATEGORY}')`,
  ],
  parseFields(values, { crmUserId, timeZone, getNow }) {
    const appointment = appointmentRowSchema.parse(values);
    const { scheduledstart, scheduledend } = appointment;
    if (
      appointment.statecode === ACTIVITY_STATES.cancelled ||
      appointment.category === VISIT_CATEGORY ||
      scheduledend < getHistoryStart(getNow())
    ) {
      return null;
    }
    const [start, end] = appointment.isalldayevent
      ? getAllDayDates(scheduledstart, scheduledend, timeZone)
      : [scheduledstart.toISOString(), scheduledend.toISOString()];
    return {
      title: appointment.subject ?? '(No title)',
      isAllDay: appointment.isalldayevent ?? false,
      start,
      end,
      location: appointment.location,
      contactId: parseParentPerson('appointment', values)?.id ?? null,
      readOnlyReason: getReadOnlyReason(appointment, crmUserId),
    };
  },
};
