import { createHash } from 'node:crypto';

export type FormRoute = { Body: Record<string, string | undefined> };

/** PKCE's S256 method. */
export function computeCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}
