import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './common.schema.ts';

export const MAX_NOTE_LENGTH = 5000;
/** The lowest subject limit among the supported CRMs. */
export const MAX_SUBJECT_LENGTH = 200;
export const MAX_RECIPIENT_COUNT = 20;
/** The limit of on-premises Dynamics. */
export const MAX_RECIPIENT_LENGTH = 200;
export const MAX_CALL_NUMBER_LENGTH = 100;

export const CALL_OUTCOMES = [
  'Connected',
  'Left voicemail',
  'No answer',
  'Wrong number',
] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export const activityFieldsSchema = z.object({
  kind: z.enum(['call', 'email', 'note', 'visit']),
  contactId: idSchema.nullable(),
  direction: z.enum(['in', 'out']).nullable(),
  /** E.164 where the number could be parsed, otherwise as the phone reported it. */
  phone: createTextSchema(MAX_CALL_NUMBER_LENGTH).nullable(),
  startedAt: timestampSchema,
  /** The phone's offset from UTC at `startedAt`, which decides the activity's date. */
  utcOffsetMinutes: z.int().min(-840).max(840),
  durationSec: z.int().min(0).max(99_999_999).nullable(),
  subject: createTextSchema(MAX_SUBJECT_LENGTH).min(1),
  body: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  outcome: z.enum(CALL_OUTCOMES).nullable(),
  recipients: z.array(emailSchema).max(MAX_RECIPIENT_COUNT),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});
export type ActivityFields = z.infer<typeof activityFieldsSchema>;
export type ActivityKind = ActivityFields['kind'];
