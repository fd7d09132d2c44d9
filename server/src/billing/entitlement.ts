import type { Entitlement } from '@afterdial/contracts';
import { addHours } from 'date-fns';
import type { StoredUser } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';

const TRIAL_HOURS = 30 * 24;

export function getTrialEndsAt(firstSignInAt: Date): Date {
  return addHours(firstSignInAt, TRIAL_HOURS);
}

export function getEntitlement(user: StoredUser, now: Date): Entitlement {
  return {
    userId: user.id,
    state: now < user.trialEndsAt ? 'trial' : 'expired',
    trialEndsAt: user.trialEndsAt.toISOString(),
    renewsAt: null,
    planId: 'trial',
  };
}

export function assertEntitled(user: StoredUser, now: Date): void {
  if (getEntitlement(user, now).state === 'expired') {
    throw new HttpError(
      403,
      'notEntitled',
      'The account has no active trial or subscription.',
    );
  }
}
