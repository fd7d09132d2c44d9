import { z } from 'zod';
import { CrmError } from '../CrmError.ts';
import type {
  AuthorizationParameters,
  CodeExchangeParameters,
  CrmGrant,
} from '../CrmProvider.ts';
import { fetchJson } from '../fetchJson.ts';
import { classifyTokenError } from './classifySalesforceError.ts';

const DEFAULT_LOGIN_HOST = 'login.salesforce.com';

/** Afterdial's External Client App. */
export interface SalesforceApp {
  clientId: string;
  clientSecret: string;
  /** Returns the URL at which a Salesforce host is reached, without a trailing slash. */
  getBaseUrl(host: string): string;
}

export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  loginHost: z.string(),
  apiHost: z.string(),
});
type Credentials = z.infer<typeof credentialsSchema>;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  instance_url: z.url({ protocol: /^https$/, hostname: /\.salesforce\.com$/ }),
  /** Ends in /{organizationId}/{userId}. */
  id: z.string(),
});

async function requestTokens(
  app: SalesforceApp,
  loginHost: string,
  parameters: Record<string, string>,
): Promise<z.infer<typeof tokenResponseSchema>> {
  const response = await fetchJson(
    'Salesforce',
    `${app.getBaseUrl(loginHost)}/services/oauth2/token`,
    {
      method: 'POST',
      body: new URLSearchParams({
        ...parameters,
        client_id: app.clientId,
        client_secret: app.clientSecret,
      }),
    },
  );
  if (response.status !== 200) {
    throw classifyTokenError(response.status, response.body);
  }
  return tokenResponseSchema.parse(response.body);
}

export function buildAuthorizationUrl(
  app: SalesforceApp,
  { loginHost, redirectUri, state, codeChallenge }: AuthorizationParameters,
): string {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: app.clientId,
    redirect_uri: redirectUri,
    scope: 'api refresh_token',
    // Without it, a browser that is signed in gives no chance to choose another organization.
    prompt: 'login',
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return `${app.getBaseUrl(loginHost ?? DEFAULT_LOGIN_HOST)}/services/oauth2/authorize?${query.toString()}`;
}

export async function exchangeCode(
  app: SalesforceApp,
  parameters: CodeExchangeParameters,
): Promise<CrmGrant> {
  const loginHost = parameters.loginHost ?? DEFAULT_LOGIN_HOST;
  const tokens = await requestTokens(app, loginHost, {
    grant_type: 'authorization_code',
    code: parameters.code,
    code_verifier: parameters.codeVerifier,
    redirect_uri: parameters.redirectUri,
  });
  const [organizationId, crmUserId] = tokens.id.split('/').slice(-2);
  if (!tokens.refresh_token || !organizationId || !crmUserId) {
    throw new CrmError(
      'connection',
      'Salesforce didn’t grant lasting access. Ask your Salesforce administrator to allow refresh tokens for Afterdial.',
    );
  }
  const credentials: Credentials = {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    loginHost,
    apiHost: new URL(tokens.instance_url).host,
  };
  return {
    instanceUrl: tokens.instance_url,
    organizationId,
    crmUserId,
    credentials,
  };
}

/** Never repeat this request: presenting a replaced refresh token also revokes its successor. */
export async function refreshTokens(
  app: SalesforceApp,
  credentials: Credentials,
): Promise<Credentials> {
  const tokens = await requestTokens(app, credentials.loginHost, {
    grant_type: 'refresh_token',
    refresh_token: credentials.refreshToken,
  });
  return {
    ...credentials,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token ?? credentials.refreshToken,
    apiHost: new URL(tokens.instance_url).host,
  };
}

export async function revokeTokens(
  app: SalesforceApp,
  credentials: Credentials,
): Promise<void> {
  const { status } = await fetchJson(
    'Salesforce',
    `${app.getBaseUrl(credentials.loginHost)}/services/oauth2/revoke`,
    {
      method: 'POST',
      body: new URLSearchParams({ token: credentials.refreshToken }),
    },
  );
  // 400 means that the token is already invalid.
  if (status !== 200 && status !== 400) {
    throw new Error(`Salesforce token revocation returned status ${status}`);
  }
}
