import { getTrialEndsAt } from '../billing/entitlement.ts';
import type { StoredUser } from '../database/schema.ts';
import { hashWithKey } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';

/** A new user gets a trial unless `email` had one before its account was deleted. */
export function findOrCreateUser(
  context: ServerContext,
  email: string,
): Promise<StoredUser> {
  const now = context.getNow();
  return context.database.transaction().execute(async transaction => {
    const firstTrial = await transaction
      .insertInto('usedTrials')
      .values({ emailHash: hashWithKey(context.encryptionKey, 'trial', email) })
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
