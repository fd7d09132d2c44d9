import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** `maxLength` is in UTF-16 code units, as in the CRMs. Zod's `max` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  const limitText = `Use at most ${maxLength.toLocaleString('en-US')} characters.`;
  return z
    .string()
    .refine(text => text.length <= maxLength, {
      error: ({ input }) =>
        HIGH_SURROGATE.test(String(input))
          ? `${limitText} An emoji counts as two or more.`
          : limitText,
    })
    .refine(
      text => removeUnstorableCharacters(text) === text,
      'Remove the invisible or incomplete character.',
    );
}

/** A UTC instant in the format of `Date.toISOString`, so that text order equals time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())
  .refine(
    text => text >= '1900' && text < '9999',
    'Use a date from 1900 to 9998.',
  );

export const idSchema = z.uuid().toLowerCase();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter an email address like name@company.com.'));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** The body of every response with a 4xx or 5xx status. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
