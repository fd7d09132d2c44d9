import {
  createTextSchema,
  emailSchema,
  MAX_NOTE_LENGTH,
  MAX_RECIPIENT_COUNT,
  MAX_RECIPIENT_LENGTH,
} from '@afterdial/contracts';
import { union } from 'es-toolkit';
import { z } from 'zod';
import { activityFormSchema } from './activityForm.schema';

/** A display name and its address, as copied from a mail app: `"Raman, Priya" <priya@example.com>`. */
const NAMED_ADDRESS = /(?:^|[\s,;])(?:"[^"]*" ?|[^@<>;]*)<([^<>]*)>/g;

/** The accepted addresses, and the text after them that is still being typed. */
const recipientInputSchema = z.object({
  addresses: z.array(z.string()),
  text: z.string(),
});
export type RecipientInput = z.infer<typeof recipientInputSchema>;

/** Moves each valid address from `text` to `addresses`, in lower case. Anything else stays in `text`. */
export function acceptTypedAddresses({
  addresses,
  text,
}: RecipientInput): RecipientInput {
  const words = text
    .replace(NAMED_ADDRESS, ' $1 ')
    .replace(/mailto:/gi, '')
    .split(/[\s,;]+/);
  const newAddresses = words.flatMap(
    word => emailSchema.safeParse(word).data ?? [],
  );
  if (newAddresses.length === 0) {
    return { addresses, text };
  }
  return {
    addresses: union(addresses, newAddresses),
    text: words
      .filter(word => word && !emailSchema.safeParse(word).success)
      .join(' '),
  };
}

const recipientsSchema = recipientInputSchema
  .transform((input, context) => {
    const { addresses, text } = acceptTypedAddresses(input);
    if (/[^\s,;]/.test(text)) {
      context.addIssue(
        `“${text.trim()}” isn’t an email address like name@company.com.`,
      );
    }
    return addresses;
  })
  .pipe(
    z
      .array(z.string())
      .refine(
        addresses =>
          addresses.every(({ length }) => length <= MAX_RECIPIENT_LENGTH),
        `Use addresses of at most ${MAX_RECIPIENT_LENGTH} characters.`,
      )
      .min(1, 'Add who this email is for.')
      .max(MAX_RECIPIENT_COUNT, `Add at most ${MAX_RECIPIENT_COUNT} people.`),
  );

export const emailFormSchema = z.object({
  recipients: recipientsSchema,
  subject: activityFormSchema.shape.subject,
  body: createTextSchema(MAX_NOTE_LENGTH).trim(),
});
export type EmailFormInput = z.input<typeof emailFormSchema>;
