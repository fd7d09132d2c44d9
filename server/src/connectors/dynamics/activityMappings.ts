import type { ActivityFields, ActivityKind } from '@afterdial/contracts';
import { addSeconds } from 'date-fns';
import { escape } from 'es-toolkit';
import { buildActivityDescription } from '../buildActivityDescription.ts';
import {
  buildAppointmentParties,
  buildParty,
  buildUnresolvedRecipient,
} from './activityParties.ts';
import { fitDescription, truncateText } from './fitTexts.ts';
import { formatTimestamp, type RowValues } from './odata.ts';
import type { DraftContext, RowDraft, WriteMapping } from './RecordMapping.ts';
import { ACTIVITY_STATES, type TableName } from './tables.ts';

/** Marks the appointments that are logged visits, which a pull must not return as events. */
export const VISIT_CATEGORY = 'Afterdial visit';

// "Made" and "Received".
const CALL_STATUS_CODES = { out: 2, in: 4 };
// "Sent" and "Received". Status 6, "Pending Send", would make Dynamics deliver the email.
const EMAIL_STATUS_CODES = { out: 3, in: 4 };
const COMPLETED_APPOINTMENT_STATUS_CODE = 3;

/** Where an organization allows fewer characters than the subject has, the text repeats it in full. */
function buildTexts(
  activity: ActivityFields,
  { maxLengths }: DraftContext,
): { subject: string; text: string } {
  const subject = truncateText(activity.subject, maxLengths.subject);
  const text = buildActivityDescription(activity);
  return {
    subject,
    text: subject === activity.subject ? text : `${activity.subject}\n${text}`,
  };
}

/** The duration column holds whole minutes; the start and end keep the seconds. */
function buildTimes({ startedAt, durationSec }: ActivityFields): RowValues {
  const start = formatTimestamp(startedAt);
  const end = formatTimestamp(addSeconds(startedAt, durationSec ?? 0));
  return {
    scheduledstart: start,
    scheduledend: end,
    actualstart: start,
    actualend: end,
    actualdurationminutes:
      durationSec === null ? null : Math.ceil(durationSec / 60),
  };
}

/** Repeats the times, because completing an activity can set its end to the current time. */
function buildCompletion(
  activity: ActivityFields,
  statuscode: number,
): RowValues {
  return {
    ...buildTimes(activity),
    statecode: ACTIVITY_STATES.completed,
    statuscode,
  };
}

function buildParties(
  { direction, recipients }: ActivityFields,
  { crmUserId, person }: DraftContext,
): RowValues[] {
  const userRole = direction === 'in' ? 'recipient' : 'sender';
  const personRole = direction === 'in' ? 'sender' : 'recipient';
  return [
    buildParty(userRole, { tableName: 'systemuser', id: crmUserId }),
    ...(person
      ? [buildParty(personRole, person)]
      : recipients.map(buildUnresolvedRecipient)),
  ];
}

function buildCallDraft(call: ActivityFields, context: DraftContext): RowDraft {
  const { subject, text } = buildTexts(call, context);
  const { description, overflowText } = fitDescription(
    text,
    context.maxLengths,
  );
  return {
    values: {
      ...buildTimes(call),
      subject,
      description,
      phonenumber: call.phone,
      directioncode: call.direction !== 'in',
      leftvoicemail: call.outcome === 'Left voicemail',
      phonecall_activity_parties: buildParties(call, context),
    },
    overflowText,
    completionValues: buildCompletion(
      call,
      CALL_STATUS_CODES[call.direction ?? 'out'],
    ),
  };
}

function buildEmailDraft(
  email: ActivityFields,
  context: DraftContext,
): RowDraft {
  const { subject, text } = buildTexts(email, context);
  return {
    values: {
      ...buildTimes(email),
      subject,
      // Dynamics renders an email's description as HTML.
      description: escape(text).replace(/\r?\n/g, '<br>'),
      directioncode: email.direction !== 'in',
      email_activity_parties: buildParties(email, context),
    },
    completionValues: buildCompletion(
      email,
      EMAIL_STATUS_CODES[email.direction ?? 'out'],
    ),
  };
}

function buildNoteDraft(note: ActivityFields, context: DraftContext): RowDraft {
  const { subject, text } = buildTexts(note, context);
  return { values: { subject, notetext: text } };
}

function buildVisitDraft(
  visit: ActivityFields,
  context: DraftContext,
): RowDraft {
  const { subject, text } = buildTexts(visit, context);
  const { description, overflowText } = fitDescription(
    text,
    context.maxLengths,
  );
  return {
    values: { ...buildTimes(visit), subject, description },
    initialValues: {
      category: VISIT_CATEGORY,
      ...buildAppointmentParties(context.crmUserId),
    },
    overflowText,
    completionValues: buildCompletion(visit, COMPLETED_APPOINTMENT_STATUS_CODE),
  };
}

const TABLE_NAMES: Record<ActivityKind, TableName> = {
  call: 'phonecall',
  email: 'email',
  note: 'annotation',
  visit: 'appointment',
};

const DRAFT_BUILDERS = {
  call: buildCallDraft,
  email: buildEmailDraft,
  note: buildNoteDraft,
  visit: buildVisitDraft,
};

export const activityWriteMapping: WriteMapping<ActivityFields> = {
  getTableName: activity => TABLE_NAMES[activity.kind],
  buildDraft: (activity, context) =>
    DRAFT_BUILDERS[activity.kind](activity, context),
};
