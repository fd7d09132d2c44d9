import { getTrialEndsAt } from '../billing/entitlement.ts';
import type { StoredUser } from '../database/schema.ts';
import type { ServerContext } from '../ServerContext.ts';

export function findOrCreateUser(
  context: ServerContext,
  email: string,
): Promise<StoredUser> {
  const now = context.getNow();
  return (
    context.database
      .insertInto('users')
      .values({ email, createdAt: now, trialEndsAt: getTrialEndsAt(now) })
      // An update that changes nothing, so that RETURNING also yields an existing row.
      .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
