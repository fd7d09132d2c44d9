import { createTextSchema, MAX_NOTE_LENGTH } from '@afterdial/contracts';
import { z } from 'zod';

export const noteFormSchema = z.object({
  contactId: z
    .string()
    .nullable()
    .refine(Boolean, 'Choose who this note is about.'),
  body: createTextSchema(MAX_NOTE_LENGTH)
    .trim()
    .min(1, 'Dictate or type your note first.'),
});
