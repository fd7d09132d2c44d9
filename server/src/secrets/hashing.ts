import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, which cannot be guessed from their hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For guessable values such as codes and addresses. `purpose` separates the uses of `key`. */
export function hashWithKey(
  key: Buffer,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', key)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
