import { z } from 'zod';
import { MAX_SUBJECT_LENGTH } from './activity.schema.ts';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from './common.schema.ts';

/** An instant, or for an all-day event a calendar date as "yyyy-MM-dd". */
const eventBoundarySchema = z.union([z.iso.date(), timestampSchema]);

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
