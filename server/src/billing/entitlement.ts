import { TRIAL_PLAN_ID, type Entitlement } from '@afterdial/contracts';
import { addHours } from 'date-fns';
import type { StoredSubscription, StoredUser } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';

const TRIAL_HOURS = 30 * 24;

export interface Subscriber {
  user: StoredUser;
  subscription:
    | Pick<
        StoredSubscription,
        'planId' | 'isActive' | 'willRenew' | 'expiresAt'
      >
    | undefined;
}

export function getTrialEndsAt(firstSignInAt: Date): Date {
  return addHours(firstSignInAt, TRIAL_HOURS);
}

/** A subscription ends when its store says so, not at `expiresAt`, which is normally a renewal. */
export function getEntitlement(
  { user, subscription }: Subscriber,
  now: Date,
): Entitlement {
  const unpaidState = now < user.trialEndsAt ? 'trial' : 'expired';
  return {
    userId: user.id,
    state: subscription?.isActive ? 'active' : unpaidState,
    trialEndsAt: user.trialEndsAt.toISOString(),
    renewsAt: subscription?.isActive
      ? subscription.expiresAt.toISOString()
      : null,
    willRenew: subscription?.isActive ? subscription.willRenew : false,
    planId: subscription?.planId ?? TRIAL_PLAN_ID,
  };
}

export function assertEntitled(subscriber: Subscriber, now: Date): void {
  if (getEntitlement(subscriber, now).state === 'expired') {
    throw new HttpError(
      403,
      'notEntitled',
      'The account has no active trial or subscription.',
    );
  }
}
