import assert from 'node:assert';
import * as openid from 'openid-client';
import { CrmError } from '../../CrmError.ts';
import type {
  AuthorizationParameters,
  CodeExchangeParameters,
} from '../../CrmProvider.ts';
import { classifyEntraError } from './classifyEntraError.ts';

export const DISCOVERY_HOST = 'globaldisco.crm.dynamics.com';
// No "openid": Afterdial needs no ID token, and its issuer would differ for every tenant.
const DISCOVERY_SCOPE = `https://${DISCOVERY_HOST}/user_impersonation offline_access`;
const AUTHORITY_URL = 'https://login.microsoftonline.com/organizations';

/** Afterdial's multi-tenant app registration in Microsoft Entra ID. */
export interface EntraApp {
  clientId: string;
  clientSecret: string;
  /** Returns the URL at which a Microsoft host is reached, without a trailing slash. */
  getBaseUrl(host: string): string;
}

interface EntraTokens {
  accessToken: string;
  refreshToken: string;
}

function resolveUrl(app: EntraApp, { host, pathname, search }: URL): string {
  return app.getBaseUrl(host) + pathname + search;
}

function createConfiguration(app: EntraApp): openid.Configuration {
  const configuration = new openid.Configuration(
    {
      issuer: `${AUTHORITY_URL}/v2.0`,
      authorization_endpoint: `${AUTHORITY_URL}/oauth2/v2.0/authorize`,
      token_endpoint: `${AUTHORITY_URL}/oauth2/v2.0/token`,
    },
    app.clientId,
    app.clientSecret,
  );
  configuration[openid.customFetch] = (url, { body, ...options }) => {
    assert(
      body instanceof URLSearchParams,
      'A token request must have a form body',
    );
    return fetch(resolveUrl(app, new URL(url)), { ...options, body });
  };
  return configuration;
}

async function readTokens(
  request: Promise<openid.TokenEndpointResponse>,
): Promise<EntraTokens> {
  const tokens = await request.catch((error: unknown) => {
    throw classifyEntraError(
      error instanceof openid.ResponseBodyError ? error.cause : null,
    );
  });
  if (!tokens.refresh_token) {
    throw new CrmError(
      'connection',
      'Microsoft didn’t grant lasting access. Ask your Microsoft 365 administrator to approve Afterdial.',
    );
  }
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
}

export function buildAuthorizationUrl(
  app: EntraApp,
  { redirectUri, state, codeChallenge }: AuthorizationParameters,
): string {
  const url = openid.buildAuthorizationUrl(createConfiguration(app), {
    redirect_uri: redirectUri,
    scope: DISCOVERY_SCOPE,
    prompt: 'select_account',
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return resolveUrl(app, url);
}

/** Returns an access token for the discovery service, and a refresh token for any environment. */
export function exchangeCode(
  app: EntraApp,
  { redirectUri, code, codeVerifier }: CodeExchangeParameters,
): Promise<EntraTokens> {
  const callbackUrl = new URL(redirectUri);
  callbackUrl.searchParams.set('code', code);
  return readTokens(
    openid.authorizationCodeGrant(
      createConfiguration(app),
      callbackUrl,
      { pkceCodeVerifier: codeVerifier },
      { scope: DISCOVERY_SCOPE },
    ),
  );
}

/** Returns tokens for the environment at `apiHost`. The previous `refreshToken` stays valid. */
export function refreshTokens(
  app: EntraApp,
  apiHost: string,
  refreshToken: string,
): Promise<EntraTokens> {
  return readTokens(
    openid.refreshTokenGrant(createConfiguration(app), refreshToken, {
      scope: `https://${apiHost}/.default offline_access`,
    }),
  );
}
