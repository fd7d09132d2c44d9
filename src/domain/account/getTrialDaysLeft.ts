import type { Entitlement } from '@afterdial/contracts';
import { millisecondsInDay } from 'date-fns/constants';

/** A started day counts as a whole one, so a new trial has 30 days and its last hour has 1. */
export function getTrialDaysLeft(
  { trialEndsAt }: Entitlement,
  serverNow: Date,
): number {
  return Math.max(
    0,
    Math.ceil(
      (Date.parse(trialEndsAt) - serverNow.getTime()) / millisecondsInDay,
    ),
  );
}
