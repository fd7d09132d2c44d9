import { addDays, differenceInDays } from 'date-fns';
import { HttpError } from '../http/HttpError.ts';
import { generateToken, hashToken } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';
import {
  findSession,
  type Session,
  type SessionConnection,
} from './findSession.ts';

const IDLE_LIFETIME_DAYS = 90;

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
}

/** Returns the new session's Bearer token. Only its hash is stored. */
export async function createSession(
  context: ServerContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await context.database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: addDays(context.getNow(), IDLE_LIFETIME_DAYS),
    })
    .execute();
  return token;
}

export async function deleteSession(
  context: ServerContext,
  { tokenHash }: Session,
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** Returns the session of an Authorization header, and extends it at most once a day. */
export async function authenticateRequest(
  context: ServerContext,
  authorizationHeader = '',
): Promise<Session> {
  const { database } = context;
  const now = context.getNow();
  const tokenHash = hashToken(authorizationHeader.replace(/^Bearer /i, ''));
  const session = await findSession(database, tokenHash);
  if (!session || session.expiresAt <= now) {
    throw new HttpError(
      401,
      'unauthorized',
      'The Bearer token is missing, expired or revoked.',
    );
  }

  const extendedExpiresAt = addDays(now, IDLE_LIFETIME_DAYS);
  if (differenceInDays(extendedExpiresAt, session.expiresAt) >= 1) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: extendedExpiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session;
}

export function requireConnection({ connection }: Session): SessionConnection {
  if (!connection) {
    throw new HttpError(
      409,
      'connectionMismatch',
      'The account has no CRM connection.',
    );
  }
  return connection;
}
