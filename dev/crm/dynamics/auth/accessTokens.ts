import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

export interface TokenState {
  resourcesByAccessToken: Record<string, string>;
}

/** Returns the body of a token response. */
export function issueAccessToken(state: TokenState, resource: string): object {
  const accessToken = randomUUID();
  state.resourcesByAccessToken[accessToken] = resource;
  return { token_type: 'Bearer', access_token: accessToken, expires_in: 3600 };
}

export function hasAccessToken(
  state: TokenState,
  request: FastifyRequest,
  resource: string,
): boolean {
  const [scheme, accessToken = ''] =
    request.headers.authorization?.split(' ') ?? [];
  return (
    scheme === 'Bearer' &&
    state.resourcesByAccessToken[accessToken] === resource
  );
}
