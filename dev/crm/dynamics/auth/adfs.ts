import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { FormRoute } from '../../oauth.ts';
import { hasAccessToken, issueAccessToken } from './accessTokens.ts';
import { recordLogon, type WindowsDomain } from './WindowsDomain.ts';

export const ADFS_CLIENT_ID = '7d3e9a10-52bc-4f6e-8a21-c94b06d5f3e7';

const ERROR_DESCRIPTIONS = {
  unsupported_grant_type:
    'MSIS9611: The authorization server does not support the requested grant_type.',
  invalid_client:
    'MSIS9607: The client_id parameter in the request is invalid.',
  invalid_resource: 'MSIS9602: The received resource parameter is invalid.',
  invalid_grant: 'MSIS9659: Invalid username or password.',
};

function getResource(request: FastifyRequest): string {
  return `https://${request.host}/`;
}

/** Answers a request without a valid token as an Internet-facing deployment does. */
export async function authenticateWithAdfs(
  domain: WindowsDomain,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const resource = getResource(request);
  if (!request.headers.authorization?.startsWith('Bearer')) {
    await reply.redirect(`${resource}adfs/ls/?wa=wsignin1.0`);
  } else if (!hasAccessToken(domain, request, resource)) {
    await reply
      .status(401)
      .header('WWW-Authenticate', [
        `Bearer authorization_uri=${resource}adfs/oauth2/authorize, resource_id=${resource}`,
        'Negotiate',
        'NTLM',
      ])
      .send();
  }
}

export function registerAdfsRoutes(
  http: FastifyInstance,
  domain: WindowsDomain,
): void {
  http.post<FormRoute>('/adfs/oauth2/token', (request, reply) => {
    const {
      grant_type,
      client_id,
      resource,
      username = '',
      password,
    } = request.body;
    const sendError = (error: keyof typeof ERROR_DESCRIPTIONS): FastifyReply =>
      reply
        .status(400)
        .send({ error, error_description: ERROR_DESCRIPTIONS[error] });

    if (grant_type !== 'password') {
      return sendError('unsupported_grant_type');
    }
    if (client_id !== ADFS_CLIENT_ID) {
      return sendError('invalid_client');
    }
    if (resource !== getResource(request)) {
      return sendError('invalid_resource');
    }
    return recordLogon(domain, username, password === domain.password)
      ? reply.send(issueAccessToken(domain, resource))
      : sendError('invalid_grant');
  });
}
