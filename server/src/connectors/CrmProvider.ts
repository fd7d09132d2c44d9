import type { CountryCode, CrmType } from '@afterdial/contracts';
import type { Logger } from 'pino';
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

export interface OAuthCrmProvider extends CrmProvider {
  buildAuthorizationUrl(parameters: AuthorizationParameters): string;
  exchangeCode(parameters: CodeExchangeParameters): Promise<CrmGrant>;
}

export interface CrmProviders {
  sfCloud: OAuthCrmProvider;
}

export function getCrmProvider(
  providers: Partial<Record<CrmType, CrmProvider>>,
  crmType: CrmType,
): CrmProvider {
  const provider = providers[crmType];
  if (!provider) {
    throw new Error(`No provider is configured for crmType "${crmType}"`);
  }
  return provider;
}
