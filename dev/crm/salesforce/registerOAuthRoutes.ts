import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { computeCodeChallenge, type FormRoute } from '../oauth.ts';
import { renderConsentPage } from '../renderConsentPage.ts';
import { REP_NAME } from '../territory.ts';
import { USER_ID, type Organization, type TokenGrant } from './Organization.ts';

export const FAKE_SALESFORCE_APP = {
  clientId: 'fake-client-id',
  clientSecret: 'fake-client-secret',
};

const authorizeQuerySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(FAKE_SALESFORCE_APP.clientId),
  redirect_uri: z.url(),
  scope: z.literal('api refresh_token'),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

export function registerOAuthRoutes(
  http: FastifyInstance,
  { state, getNow }: Organization,
): void {
  const authorizationsByCode = new Map<
    string,
    z.infer<typeof authorizeQuerySchema>
  >();

  function redeemCode({
    code = '',
    code_verifier = '',
    redirect_uri,
  }: FormRoute['Body']): TokenGrant | undefined {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    if (
      authorization?.code_challenge !== computeCodeChallenge(code_verifier) ||
      authorization.redirect_uri !== redirect_uri
    ) {
      return undefined;
    }
    const grant = {
      accessTokens: [],
      refreshToken: randomUUID(),
      replacedRefreshTokens: [],
    };
    state.grants.push(grant);
    return grant;
  }

  function rotateRefreshToken({
    refresh_token = '',
  }: FormRoute['Body']): TokenGrant | undefined {
    // Presenting a replaced token revokes its whole grant.
    state.grants = state.grants.filter(
      grant => !grant.replacedRefreshTokens.includes(refresh_token),
    );
    const grant = state.grants.find(
      ({ refreshToken }) => refreshToken === refresh_token,
    );
    if (grant) {
      grant.replacedRefreshTokens.push(refresh_token);
      grant.refreshToken = randomUUID();
    }
    return grant;
  }

  http.get('/services/oauth2/authorize', (request, reply) => {
    const query = authorizeQuerySchema.parse(request.query);
    const code = `${randomUUID()}==`;
    authorizationsByCode.set(code, query);
    const buildCallbackUrl = (parameters: Record<string, string>): string =>
      `${query.redirect_uri}?${new URLSearchParams({ ...parameters, state: query.state }).toString()}`;
    return reply.type('text/html').send(
      renderConsentPage('Salesforce', REP_NAME, {
        Allow: buildCallbackUrl({ code }),
        Deny: buildCallbackUrl({
          error: 'access_denied',
          error_description: 'end-user denied authorization',
        }),
        'Fail: app not installed': buildCallbackUrl({
          error: 'OAUTH_APPROVAL_ERROR_GENERIC',
          error_description:
            'An unexpected error has occured during authentication.',
        }),
      }),
    );
  });

  http.post<FormRoute>('/services/oauth2/token', ({ body }, reply) => {
    if (
      body.client_id !== FAKE_SALESFORCE_APP.clientId ||
      body.client_secret !== FAKE_SALESFORCE_APP.clientSecret
    ) {
      return reply.status(400).send({
        error: 'invalid_client',
        error_description: 'invalid client credentials',
      });
    }
    const grant =
      body.grant_type === 'authorization_code'
        ? redeemCode(body)
        : rotateRefreshToken(body);
    if (!grant) {
      return reply.status(400).send({
        error: 'invalid_grant',
        error_description: 'expired access/refresh token',
      });
    }
    const accessToken = randomUUID();
    grant.accessTokens.push(accessToken);
    return reply.send({
      access_token: accessToken,
      refresh_token: grant.refreshToken,
      instance_url: 'https://marlow-cold.my.salesforce.com',
      id: `https://login.salesforce.com/id/${state.organizationId}/${USER_ID}`,
      token_type: 'Bearer',
      scope: 'api refresh_token',
      issued_at: String(getNow().getTime()),
    });
  });

  http.post<FormRoute>('/services/oauth2/revoke', ({ body }, reply) => {
    const isKnownToken = state.grants.some(
      grant => grant.refreshToken === body.token,
    );
    state.grants = state.grants.filter(
      grant => grant.refreshToken !== body.token,
    );
    return isKnownToken
      ? reply.send()
      : reply.status(400).send({ error: 'invalid_token' });
  });
}
