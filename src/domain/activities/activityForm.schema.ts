import {
  activityFieldsSchema,
  createEdit,
  createTextSchema,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
  type ActivityFields,
} from '@afterdial/contracts';
import { z } from 'zod';
import { durationSchema } from './duration.schema';

const { contactId, direction, outcome } = activityFieldsSchema.shape;

/** The fields of an activity that the user can change. */
export const activityFormSchema = z.object({
  contactId,
  subject: createTextSchema(MAX_SUBJECT_LENGTH)
    .trim()
    .min(1, 'Enter a subject.'),
  direction,
  startedAt: z.string(),
  durationSec: durationSchema,
  outcome,
  body: createTextSchema(MAX_NOTE_LENGTH).transform(
    text => text.trim() || null,
  ),
});

export const callFormSchema = activityFormSchema.extend({
  contactId: contactId.refine(Boolean, 'Choose who this call was with.'),
  direction: direction.refine(Boolean, 'Choose outgoing or incoming.'),
});

/** Parses the form into the fields that differ from `initialFields`. */
export function createActivityChangesSchema(
  initialFields: ActivityFields,
  getNow: () => Date,
): z.ZodType<Partial<ActivityFields>, z.input<typeof activityFormSchema>> {
  const formSchema =
    initialFields.kind === 'call' ? callFormSchema : activityFormSchema;
  return formSchema
    .refine(
      ({ startedAt }) =>
        startedAt === initialFields.startedAt ||
        new Date(startedAt) <= getNow(),
      { path: ['startedAt'], message: 'Choose a time in the past.' },
    )
    .transform(values => {
      const changes =
        createEdit(initialFields, values, getNow().toISOString())?.changes ??
        {};
      return changes.startedAt
        ? {
            ...changes,
            utcOffsetMinutes: -new Date(changes.startedAt).getTimezoneOffset(),
          }
        : changes;
    });
}
