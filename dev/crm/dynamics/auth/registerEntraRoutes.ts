import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { computeCodeChallenge, type FormRoute } from '../../oauth.ts';
import { renderConsentPage } from '../../renderConsentPage.ts';
import { REP_NAME } from '../../territory.ts';
import { issueAccessToken, type TokenState } from './accessTokens.ts';

export const FAKE_ENTRA_APP = {
  clientId: '0b7c3f52-6d1e-4a89-9c44-2f5e8a7d1b60',
  clientSecret: 'fake-entra-secret',
};

export const DISCOVERY_RESOURCE = 'https://globaldisco.crm.dynamics.com';

export interface EntraState extends TokenState {
  refreshTokens: string[];
  /** When set, every token request fails with this OAuth error and AADSTS code. */
  tokenError: { error: string; code: number } | null;
}

const authorizeQuerySchema = z.object({
  client_id: z.literal(FAKE_ENTRA_APP.clientId),
  scope: z.literal(`${DISCOVERY_RESOURCE}/user_impersonation offline_access`),
  response_type: z.literal('code'),
  code_challenge_method: z.literal('S256'),
  code_challenge: z.string(),
  redirect_uri: z.url(),
  state: z.string(),
});

function sendTokenError(
  reply: FastifyReply,
  error: string,
  code: number,
): FastifyReply {
  return reply.status(error === 'invalid_client' ? 401 : 400).send({
    error,
    error_description: `AADSTS${code}: The request was refused.`,
    error_codes: [code],
  });
}

export function registerEntraRoutes(
  http: FastifyInstance,
  state: EntraState,
): void {
  const queriesByCode = new Map<string, z.infer<typeof authorizeQuerySchema>>();

  /** Consumes the code in `form`. Returns the AADSTS code of its refusal, or null when it is valid. */
  function redeemGrant(form: FormRoute['Body']): number | null {
    const { code = '', code_verifier = '', refresh_token = '' } = form;
    if (form.grant_type === 'refresh_token') {
      return state.refreshTokens.includes(refresh_token) ? null : 50173;
    }
    const query = queriesByCode.get(code);
    queriesByCode.delete(code);
    if (!query || query.redirect_uri !== form.redirect_uri) {
      return 70000;
    }
    return computeCodeChallenge(code_verifier) === query.code_challenge
      ? null
      : 501481;
  }

  http.get('/organizations/oauth2/v2.0/authorize', (request, reply) => {
    const query = authorizeQuerySchema.parse(request.query);
    const code = randomUUID();
    queriesByCode.set(code, query);
    const callbackUrl = `${query.redirect_uri}?state=${encodeURIComponent(query.state)}`;
    const refusalUrl = `${callbackUrl}&error=access_denied&error_description=`;
    return reply.type('text/html').send(
      renderConsentPage('Microsoft', REP_NAME, {
        Allow: `${callbackUrl}&code=${code}`,
        Deny: `${refusalUrl}AADSTS65004`,
        'Fail: administrator approval needed': `${refusalUrl}AADSTS90094`,
      }),
    );
  });

  http.post<FormRoute>(
    '/organizations/oauth2/v2.0/token',
    ({ body }, reply) => {
      if (state.tokenError) {
        return sendTokenError(
          reply,
          state.tokenError.error,
          state.tokenError.code,
        );
      }
      if (
        body.client_id !== FAKE_ENTRA_APP.clientId ||
        body.client_secret !== FAKE_ENTRA_APP.clientSecret
      ) {
        return sendTokenError(reply, 'invalid_client', 7000215);
      }
      // One token request covers one resource.
      const [, resource] =
        /^(\S+)\/(?:\.default|user_impersonation) offline_access$/.exec(
          body.scope ?? '',
        ) ?? [];
      if (!resource) {
        return sendTokenError(reply, 'invalid_scope', 70011);
      }
      const refusalCode = redeemGrant(body);
      if (refusalCode !== null) {
        return sendTokenError(reply, 'invalid_grant', refusalCode);
      }
      const refreshToken = randomUUID();
      state.refreshTokens.push(refreshToken);
      return reply.send({
        ...issueAccessToken(state, resource),
        refresh_token: refreshToken,
      });
    },
  );
}
