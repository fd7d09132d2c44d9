import { z } from 'zod';

/** Applies `schema` only to text that differs from `storedText`, which a CRM may have stored beyond the app's limits. */
export function allowStoredText(
  schema: z.ZodString,
  storedText: string | null | undefined,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    if (text === storedText) {
      return text;
    }
    const result = schema.safeParse(text.trim());
    result.error?.issues.forEach(({ message }) => context.addIssue(message));
    return result.data ?? z.NEVER;
  });
}
