import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@afterdial/contracts';
import { addMinutes, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import { HttpError } from '../http/HttpError.ts';
import { hashWithKey } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';
import { buildSignInEmail } from './buildSignInEmail.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RATE_WINDOW_MINUTES = 60;
const MAX_REQUESTS_PER_WINDOW = 5;

function hashCode(context: ServerContext, email: string, code: string): string {
  return hashWithKey(context.encryptionKey, 'signInCode', `${email}:${code}`);
}

/** Replaces the code of `email`. Returns false when the address has reached its rate limit. */
async function storeCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const { database } = context;
  const now = context.getNow();
  const windowStart = subMinutes(now, RATE_WINDOW_MINUTES);
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', windowStart)
    .execute();
  await database
    .updateTable('signInCodes')
    .set({ windowStartedAt: now, requestCount: 0 })
    .where('email', '=', email)
    .where('windowStartedAt', '<=', windowStart)
    .execute();

  const newCode = {
    codeHash: hashCode(context, email, code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
    attemptCount: 0,
  };
  const storedRow = await database
    .insertInto('signInCodes')
    .values({ ...newCode, email, windowStartedAt: now, requestCount: 1 })
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet({
          ...newCode,
          requestCount: sql`sign_in_codes.request_count + 1`,
        })
        .where('signInCodes.requestCount', '<', MAX_REQUESTS_PER_WINDOW),
    )
    .returning('email')
    .executeTakeFirst();
  return storedRow !== undefined;
}

export async function sendSignInCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  if (!(await storeCode(context, email, code))) {
    throw new HttpError(
      429,
      'tooManyRequests',
      'Too many codes were sent to this address. Try again in an hour.',
      'email',
    );
  }
  try {
    await context.mailer.sendMail(
      buildSignInEmail(email, code, CODE_LIFETIME_MINUTES),
    );
  } catch (error) {
    context.logger.error(error);
    throw new HttpError(
      424,
      'mailNotSent',
      'We couldn’t send an email to this address. Check it and try again.',
      'email',
    );
  }
}

/** Invalidates the code of `email`, or throws when `code` is wrong, used or expired. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  // One statement counts the attempt and clears a matching hash, so parallel guesses gain nothing.
  const attempt = await context.database
    .updateTable('signInCodes')
    .set({
      attemptCount: sql`attempt_count + 1`,
      codeHash: sql`nullif(code_hash, ${hashCode(context, email, code)})`,
    })
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', context.getNow())
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning('codeHash')
    .executeTakeFirst();
  if (!attempt) {
    throw new HttpError(
      400,
      'expiredCode',
      'This code no longer works. Ask for a new one.',
      'code',
    );
  }
  if (attempt.codeHash !== null) {
    throw new HttpError(
      400,
      'wrongCode',
      'That code isn’t right. Check the latest email and try again.',
      'code',
    );
  }
}
