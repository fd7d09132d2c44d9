import { z } from 'zod';
import { crmConnectionSchema, crmTypeSchema } from './crm.schema.ts';
import { e164Schema } from './phoneNumber.ts';

export const MAX_EXCLUDED_NUMBER_COUNT = 1000;

const timeOfDaySchema = z.iso.time({ precision: -1 });

export const userSettingsSchema = z.object({
  autoLogCalls: z.boolean(),
  autoLogEmails: z.boolean(),
  bgLocation: z.boolean(),
  callerId: z.boolean(),
  /** Local times as "HH:mm". An `end` before `start` is on the next day. */
  workHours: z.object({ start: timeOfDaySchema, end: timeOfDaySchema }),
  /** Never-logged numbers that belong to CRM contacts. The others stay on the phone. */
  excludedNumbers: z.array(e164Schema).max(MAX_EXCLUDED_NUMBER_COUNT),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = {
  autoLogCalls: true,
  autoLogEmails: true,
  bgLocation: false,
  callerId: true,
  workHours: { start: '08:00', end: '18:00' },
  excludedNumbers: [],
};

/** The `planId` of a user who has never subscribed. */
export const TRIAL_PLAN_ID = 'trial';

export const entitlementSchema = z.object({
  userId: z.string(),
  state: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: z.string(),
  /** The end of an active subscription's current period. */
  renewsAt: z.string().nullable(),
  /** False once the user has cancelled: the subscription then ends at `renewsAt`. */
  willRenew: z.boolean(),
  planId: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({
  user: z.object({
    id: z.string(),
    /** The email address that receives the sign-in codes. */
    authProviderId: z.string(),
    crmType: crmTypeSchema.nullable(),
    crmConnectionId: z.string().nullable(),
    createdAt: z.string(),
    settings: userSettingsSchema,
  }),
  connection: crmConnectionSchema.nullable(),
  entitlement: entitlementSchema,
  serverTime: z.string(),
});
export type Account = z.infer<typeof accountSchema>;
