import { getTrialEndsAt } from '../billing/entitlement.ts';
import type { StoredUser } from '../database/schema.ts';
import { hashWithKey } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Equal for the aliases of one mailbox: those with a "+tag" and, at Gmail, those with other dots. */
function getMailboxAddress(email: string): string {
  const [localPart = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return GMAIL_DOMAINS.includes(domain)
    ? `${localPart.replaceAll('.', '')}@gmail.com`
    : `${localPart}@${domain}`;
}

/** A new user gets a trial unless the mailbox of `email` has had one, also in a deleted account. */
export function findOrCreateUser(
  context: ServerContext,
  email: string,
): Promise<StoredUser> {
  const now = context.getNow();
  const emailHash = hashWithKey(
    context.encryptionKey,
    'trial',
    getMailboxAddress(email),
  );
  return context.database.transaction().execute(async transaction => {
    const firstTrial = await transaction
      .insertInto('usedTrials')
      .values({ emailHash })
      .onConflict(conflict => conflict.doNothing())
      .returning('emailHash')
      .executeTakeFirst();
    const trialEndsAt = firstTrial ? getTrialEndsAt(now) : now;
    return (
      transaction
        .insertInto('users')
        .values({ email, createdAt: now, trialEndsAt })
        // An update that changes nothing, so that RETURNING also yields an existing row.
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  });
}
