import {
  activityFieldsSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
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
