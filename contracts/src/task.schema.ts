import { z } from 'zod';
import { MAX_SUBJECT_LENGTH } from './activity.schema.ts';
import { createTextSchema, idSchema } from './common.schema.ts';

export const taskFieldsSchema = z.object({
  subject: createTextSchema(MAX_SUBJECT_LENGTH)
    .trim()
    .min(1, 'Enter a subject.'),
  /** A calendar date as "yyyy-MM-dd"; never converted between time zones. */
  dueDate: z.iso.date().nullable(),
  priority: z.enum(['low', 'normal', 'high']),
  status: z.enum(['open', 'done']),
  contactId: idSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;
