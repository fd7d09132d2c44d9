import type { AuthorizeRequest, ConnectRequest } from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { requireConnection, type Session } from '../auth/sessions.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { StoredConnection } from '../database/schema.ts';
import { HttpError } from '../http/HttpError.ts';
import { decryptJson, encryptJson } from '../secrets/encryption.ts';
import { generateToken, hashToken } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';
import { saveConnection } from './saveConnection.ts';
import { testedGrantSchema, testGrant } from './testGrant.ts';

const AUTHORIZATION_LIFETIME_MINUTES = 30;

// A code works once, so each step is stored and a repeated POST /crm/connect continues from it.
const progressSchema = z.discriminatedUnion('step', [
  z.object({ step: z.literal('started'), codeVerifier: z.string() }),
  z.object({ step: z.literal('tested'), grant: testedGrantSchema }),
  z.object({ step: z.literal('completed') }),
]);
type Progress = z.infer<typeof progressSchema>;

function getRedirectUri(context: ServerContext): string {
  return `${context.publicUrl}/crm/callback`;
}

async function saveProgress(
  context: ServerContext,
  state: string,
  progress: Progress,
): Promise<void> {
  await context.database
    .updateTable('authorizations')
    .set({ encryptedProgress: encryptJson(context.encryptionKey, progress) })
    .where('state', '=', state)
    .execute();
}

/** Returns the URL of the CRM's sign-in page. */
export async function startAuthorization(
  context: ServerContext,
  userId: string,
  request: AuthorizeRequest,
): Promise<string> {
  const { crmType, returnUrl, loginHost = null } = request;
  if (!context.appReturnUrls.includes(returnUrl)) {
    throw new HttpError(
      400,
      'invalidRequest',
      'returnUrl: not an allowed app URL.',
      'returnUrl',
    );
  }
  const now = context.getNow();
  const state = generateToken();
  const codeVerifier = generateToken();
  await context.database
    .deleteFrom('authorizations')
    .where('expiresAt', '<=', now)
    .execute();
  await context.database
    .insertInto('authorizations')
    .values({
      state,
      userId,
      crmType,
      loginHost,
      returnUrl,
      encryptedProgress: encryptJson(context.encryptionKey, {
        step: 'started',
        codeVerifier,
      } satisfies Progress),
      expiresAt: addMinutes(now, AUTHORIZATION_LIFETIME_MINUTES),
    })
    .execute();
  return context.crmProviders[crmType].buildAuthorizationUrl({
    state,
    loginHost,
    codeChallenge: hashToken(codeVerifier),
    redirectUri: getRedirectUri(context),
  });
}

/** Exchanges the code, tests the grant and saves it. Returns null when `saveConnection` does. */
export async function completeAuthorization(
  context: ServerContext,
  session: Session,
  request: ConnectRequest,
): Promise<StoredConnection | null> {
  const { crmType, state, code } = request;
  const authorization = await context.database
    .selectFrom('authorizations')
    .selectAll()
    .where('state', '=', state)
    .where('userId', '=', session.user.id)
    .where('crmType', '=', crmType)
    .where('expiresAt', '>', context.getNow())
    .executeTakeFirst();
  if (!authorization) {
    throw new CrmError(
      'needsReauth',
      'This sign-in has expired. Connect again.',
    );
  }

  let progress = progressSchema.parse(
    decryptJson(context.encryptionKey, authorization.encryptedProgress),
  );
  if (progress.step === 'completed') {
    return requireConnection(session);
  }
  if (progress.step === 'started') {
    const grant = await context.crmProviders[crmType].exchangeCode({
      code,
      codeVerifier: progress.codeVerifier,
      loginHost: authorization.loginHost,
      redirectUri: getRedirectUri(context),
    });
    progress = {
      step: 'tested',
      grant: await testGrant(context, request, grant),
    };
  }

  const connection = await saveConnection(
    context,
    session.user.id,
    request,
    progress.grant,
  );
  await saveProgress(
    context,
    state,
    connection ? { step: 'completed' } : progress,
  );
  return connection;
}
