import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { MAX_SUBJECT_LENGTH } from './activity.schema.ts';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from './common.schema.ts';
import { CRM_NAMES, type CrmType } from './crm.schema.ts';

/** Salesforce's limit is fixed. The one of Dynamics 365 is the default of an organization setting. */
const MAX_DURATION_DAYS: Record<CrmType, number> = {
  sfCloud: 14,
  dynCloud: 10,
  dynOnPrem: 10,
};

const calendarDateSchema = z.iso.date();

/** An instant, or for an all-day event a calendar date as "yyyy-MM-dd". */
const eventBoundarySchema = z.union([calendarDateSchema, timestampSchema]);

export const eventFieldsSchema = z.object({
  title: createTextSchema(MAX_SUBJECT_LENGTH).trim().min(1, 'Enter a title.'),
  isAllDay: z.boolean(),
  start: eventBoundarySchema,
  /** For an all-day event, its last day. */
  end: eventBoundarySchema,
  location: createTextSchema(200).nullable(),
  contactId: idSchema.nullable(),
  /** Set by the CRM for an event that the app must not change. */
  readOnlyReason: z.enum(['recurring', 'invitation']).nullable(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type EventTimes = Pick<EventFields, 'isAllDay' | 'start' | 'end'>;

interface EventTimeIssue {
  field: 'start' | 'end';
  /** Written for the user. */
  message: string;
}

function findBoundaryError(boundary: string, isAllDay: boolean): string | null {
  const isCalendarDate = calendarDateSchema.safeParse(boundary).success;
  if (isAllDay) {
    return isCalendarDate
      ? null
      : 'Use a date without a time for an all-day event.';
  }
  return isCalendarDate || Date.parse(boundary) % millisecondsInMinute !== 0
    ? 'Use a date and a time in whole minutes.'
    : null;
}

/** Returns the first rule that `times` breaks in a CRM of `crmType`, or null. */
export function findEventTimeIssue(
  times: EventTimes,
  crmType: CrmType,
): EventTimeIssue | null {
  for (const field of ['start', 'end'] as const) {
    const message = findBoundaryError(times[field], times.isAllDay);
    if (message) {
      return { field, message };
    }
  }

  const differenceMs = Date.parse(times.end) - Date.parse(times.start);
  if (differenceMs < 0) {
    return { field: 'end', message: 'The end can’t be before the start.' };
  }
  // An all-day event includes its last day.
  const durationDays =
    differenceMs / millisecondsInDay + (times.isAllDay ? 1 : 0);
  if (durationDays > MAX_DURATION_DAYS[crmType]) {
    return {
      field: 'end',
      message: `An event in ${CRM_NAMES[crmType]} can last at most ${MAX_DURATION_DAYS[crmType]} days.`,
    };
  }
  return null;
}
