import type { OnPremisesLogin } from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { CrmError } from '../connectors/CrmError.ts';
import type { CrmGrant } from '../connectors/CrmProvider.ts';
import { hashWithKey } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';

const MAX_REJECTED_LOGON_COUNT = 3;
const RATE_WINDOW_MINUTES = 15;

/** Equal for DOMAIN\user and user@domain, and for all organizations on one host. */
function hashAccount(
  key: Buffer,
  { serverUrl, username }: OnPremisesLogin,
): string {
  const [, , host] = serverUrl.split('/');
  const [accountName] = username.toLowerCase().split('@');
  return hashWithKey(key, 'logonAttempt', `${host}/${accountName}`);
}

/** Counts the attempt before it is made, so that parallel requests cannot exceed the limit. */
function insertAttempt(
  context: ServerContext,
  accountHash: string,
): Promise<{ id: string }> {
  const now = context.getNow();
  return context.database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${accountHash}, 0))`.execute(
      transaction,
    );
    await transaction
      .deleteFrom('logonAttempts')
      .where('expiresAt', '<=', now)
      .execute();
    const attempts = await transaction
      .selectFrom('logonAttempts')
      .select('id')
      .where('accountHash', '=', accountHash)
      .execute();
    if (attempts.length >= MAX_REJECTED_LOGON_COUNT) {
      throw new CrmError(
        'rateLimited',
        `Too many failed sign-ins. Wait ${RATE_WINDOW_MINUTES} minutes, so that your Windows account isn’t locked.`,
      );
    }
    return transaction
      .insertInto('logonAttempts')
      .values({ accountHash, expiresAt: addMinutes(now, RATE_WINDOW_MINUTES) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Runs `signIn` unless the Windows account in `login` has reached its limit of rejected logons. */
export async function limitRejectedLogons(
  context: ServerContext,
  login: OnPremisesLogin,
  signIn: () => Promise<CrmGrant>,
): Promise<CrmGrant> {
  const attempt = await insertAttempt(
    context,
    hashAccount(context.encryptionKey, login),
  );
  let isRejected = false;
  try {
    return await signIn();
  } catch (error) {
    isRejected = error instanceof CrmError && error.kind === 'needsReauth';
    throw error;
  } finally {
    if (!isRejected) {
      await context.database
        .deleteFrom('logonAttempts')
        .where('id', '=', attempt.id)
        .execute();
    }
  }
}
