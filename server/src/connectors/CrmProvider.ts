import {
  crmEnvironmentSchema,
  type CountryCode,
  type OnPremisesLogin,
} from '@afterdial/contracts';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { CrmConnector } from './CrmConnector.ts';

/** The result of signing in to a CRM. */
export interface CrmGrant {
  instanceUrl: string;
  organizationId: string;
  crmUserId: string;
  /** Tokens or a password, in the provider's own JSON format. */
  credentials: unknown;
}

export interface CrmConnectorContext extends CrmGrant {
  metadata: object | null;
  regionCode: CountryCode;
  timeZone: string;
  logger: Logger;
  getNow: () => Date;
  /** Must be awaited before a refreshed token is used, because the old one may be revoked. */
  saveCredentials(credentials: unknown): Promise<void>;
  saveMetadata(metadata: object): Promise<void>;
}

export interface CrmProvider {
  createConnector(context: CrmConnectorContext): CrmConnector;
  revokeCredentials(credentials: unknown): Promise<void>;
}

interface OAuthParameters {
  redirectUri: string;
  /** Null for the vendor's default host. */
  loginHost: string | null;
}

export interface AuthorizationParameters extends OAuthParameters {
  state: string;
  codeChallenge: string;
}

export interface CodeExchangeParameters extends OAuthParameters {
  code: string;
  codeVerifier: string;
}

export interface OAuthCrmProvider<Result = CrmGrant> extends CrmProvider {
  buildAuthorizationUrl(parameters: AuthorizationParameters): string;
  exchangeCode(parameters: CodeExchangeParameters): Promise<Result>;
}

/** The result of a sign-in that is valid for every environment of the account. */
export const discoverySchema = z.object({
  environments: z.array(crmEnvironmentSchema.extend({ apiHost: z.string() })),
  refreshToken: z.string(),
});
export type Discovery = z.infer<typeof discoverySchema>;
export type DiscoveredEnvironment = Discovery['environments'][number];

export interface DiscoveryCrmProvider extends OAuthCrmProvider<Discovery> {
  openEnvironment(
    environment: DiscoveredEnvironment,
    refreshToken: string,
  ): Promise<CrmGrant>;
}

export interface PasswordCrmProvider extends CrmProvider {
  /** Stops at the first rejected logon, which it throws as "needsReauth". */
  signIn(login: OnPremisesLogin): Promise<CrmGrant>;
}

export interface CrmProviders {
  sfCloud: OAuthCrmProvider;
  dynCloud: DiscoveryCrmProvider;
  dynOnPrem: PasswordCrmProvider;
}
