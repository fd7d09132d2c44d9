import { z } from 'zod';
import { accountSchema } from './account.schema.ts';
import { emailSchema } from './common.schema.ts';

export const SIGN_IN_CODE_LENGTH = 6;

/** Keeps the digits of a code that was pasted with spaces, dashes or full-width digits. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform(normalizeSignInCode)
    .pipe(z.string().length(SIGN_IN_CODE_LENGTH, 'Enter the six-digit code.')),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z.object({
  token: z.string(),
  account: accountSchema,
});
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
