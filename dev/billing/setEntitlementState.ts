import type { Entitlement } from '@afterdial/contracts';
import { getTrialEndsAt } from '../../server/src/billing/entitlement.ts';
import { redeemPurchase } from '../../server/src/billing/redeemPurchase.ts';
import type { DevBackend } from '../backend/DevBackend.ts';
import { createFakeReceipt } from './fakeReceipts.ts';

/** Replaces the user's trial and subscriptions with those that give `state`. */
export async function setEntitlementState(
  { server: { context }, storeVerifier }: DevBackend,
  userId: string,
  state: Entitlement['state'],
): Promise<void> {
  const now = context.getNow();
  const subscriptions = await context.database
    .deleteFrom('subscriptions')
    .where('userId', '=', userId)
    .returning('storeId')
    .execute();
  subscriptions.forEach(({ storeId }) =>
    storeVerifier.endSubscription(storeId),
  );
  if (state === 'active') {
    await redeemPurchase(context, userId, {
      store: 'google',
      receipt: createFakeReceipt(userId),
    });
  }
  await context.database
    .updateTable('users')
    .set({ trialEndsAt: state === 'trial' ? getTrialEndsAt(now) : now })
    .where('id', '=', userId)
    .execute();
}
