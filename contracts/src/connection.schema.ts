import { z } from 'zod';
import { accountSchema } from './account.schema.ts';
import { createTextSchema } from './common.schema.ts';
import { onPremisesLoginSchema } from './onPremisesLogin.schema.ts';
import { regionCodeSchema } from './phoneNumber.ts';

const SALESFORCE_HOST_PATTERN =
  /^(login|test|[a-z0-9-]+(\.[a-z]+)?\.my)\.salesforce\.com$/;

/** Reduces a pasted Salesforce address, or a bare My Domain name, to its login host. */
function normalizeSalesforceHost(address: string): string {
  const host = address
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/[/?#].*$/, '')
    .replace(
      /\.(lightning\.force|my\.salesforce-setup)\.com$/,
      '.my.salesforce.com',
    );
  if (host.includes('.')) {
    return host;
  }
  return host.includes('--')
    ? `${host}.sandbox.my.salesforce.com`
    : `${host}.my.salesforce.com`;
}

export const salesforceLoginHostSchema = createTextSchema(2000)
  .transform(normalizeSalesforceHost)
  .pipe(
    z
      .string()
      .regex(
        SALESFORCE_HOST_PATTERN,
        'Enter an address like yourcompany.my.salesforce.com.',
      ),
  );

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const oauthCrmTypeSchema = z.enum(['sfCloud', 'dynCloud']);
export type OAuthCrmType = z.infer<typeof oauthCrmTypeSchema>;

export const authorizeRequestSchema = z.object({
  crmType: oauthCrmTypeSchema,
  /** The app URL that the OAuth callback redirects to. */
  returnUrl: createTextSchema(200),
  loginHost: salesforceLoginHostSchema.optional(),
});
export type AuthorizeRequest = z.infer<typeof authorizeRequestSchema>;

export const authorizeResponseSchema = z.object({
  authorizationUrl: z.string(),
});

const oauthCredentialsSchema = z.object({
  crmType: oauthCrmTypeSchema,
  state: createTextSchema(200),
  code: createTextSchema(4000),
  /** The user's choice after a "needsEnvironment" response. */
  environmentId: createTextSchema(200).optional(),
});
export type OAuthCredentials = z.infer<typeof oauthCredentialsSchema>;

const onPremisesCredentialsSchema = z.object({
  crmType: z.literal('dynOnPrem'),
  login: onPremisesLoginSchema,
});
export type CrmCredentials =
  OAuthCredentials | z.infer<typeof onPremisesCredentialsSchema>;

const connectOptionsSchema = z.object({
  /** The region for CRM phone numbers whose record has no country. */
  regionCode: regionCodeSchema,
  timeZone: createTextSchema(100).refine(
    isTimeZone,
    'Use an IANA time zone name.',
  ),
  /** Set once the user has agreed to replace a connection to another organization or CRM user. */
  isReplacementConfirmed: z.boolean().default(false),
});

export const connectRequestSchema = z.discriminatedUnion('crmType', [
  oauthCredentialsSchema.extend(connectOptionsSchema.shape),
  onPremisesCredentialsSchema.extend(connectOptionsSchema.shape),
]);
export type ConnectRequest = z.infer<typeof connectRequestSchema>;

/** One of the Dynamics 365 organizations that a work account can open. */
export const crmEnvironmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  instanceUrl: z.string(),
  isProduction: z.boolean(),
});
export type CrmEnvironment = z.infer<typeof crmEnvironmentSchema>;

export const connectResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('connected'), account: accountSchema }),
  z.object({ status: z.literal('needsConfirmation') }),
  z.object({
    status: z.literal('needsEnvironment'),
    environments: z.array(crmEnvironmentSchema),
  }),
  z.object({
    status: z.enum(['needsReauth', 'needsClientId', 'error']),
    message: z.string(),
  }),
]);
export type ConnectResponse = z.infer<typeof connectResponseSchema>;
