import { z } from 'zod';

/** Parses changed text as one line. `storedText` passes as it is, because a CRM may store text beyond the app's limits. */
export function allowStoredText(
  schema: z.ZodString,
  storedText: string | null | undefined,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    if (text === storedText) {
      return text;
    }
    const result = schema.safeParse(text.replace(/\s+/g, ' ').trim());
    result.error?.issues.forEach(({ message }) => context.addIssue(message));
    return result.data ?? z.NEVER;
  });
}
