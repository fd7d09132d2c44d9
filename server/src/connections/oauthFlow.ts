import {
  crmEnvironmentSchema,
  type AuthorizeRequest,
  type ConnectRequest,
  type ConnectResponse,
  type OAuthCredentials,
} from '@afterdial/contracts';
import { addMinutes } from 'date-fns';
import { z } from 'zod';
import type { Session } from '../auth/findSession.ts';
import { requireConnection } from '../auth/sessions.ts';
import { CrmError } from '../connectors/CrmError.ts';
import {
  discoverySchema,
  type CodeExchangeParameters,
  type Discovery,
} from '../connectors/CrmProvider.ts';
import { HttpError } from '../http/HttpError.ts';
import { decryptJson, encryptJson } from '../secrets/encryption.ts';
import { generateToken, hashToken } from '../secrets/hashing.ts';
import type { ServerContext } from '../ServerContext.ts';
import { buildConnectResponse } from './buildConnectResponse.ts';
import { saveConnection } from './saveConnection.ts';
import { testedGrantSchema, testGrant, type TestedGrant } from './testGrant.ts';

const AUTHORIZATION_LIFETIME_MINUTES = 30;

// A code works once, so each step is stored and a repeated POST /crm/connect continues from it.
const progressSchema = z.discriminatedUnion('step', [
  z.object({ step: z.literal('started'), codeVerifier: z.string() }),
  z.object({ step: z.literal('discovered'), discovery: discoverySchema }),
  z.object({ step: z.literal('tested'), grant: testedGrantSchema }),
  z.object({ step: z.literal('completed') }),
]);
type Progress = z.infer<typeof progressSchema>;

type OAuthConnectRequest = Extract<ConnectRequest, OAuthCredentials>;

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

async function exchangeCode(
  context: ServerContext,
  request: OAuthConnectRequest,
  parameters: CodeExchangeParameters,
): Promise<Extract<Progress, { step: 'discovered' | 'tested' }>> {
  const { sfCloud, dynCloud } = context.crmProviders;
  if (request.crmType === 'dynCloud') {
    return {
      step: 'discovered',
      discovery: await dynCloud.exchangeCode(parameters),
    };
  }
  const grant = await sfCloud.exchangeCode(parameters);
  return { step: 'tested', grant: await testGrant(context, request, grant) };
}

async function connectGrant(
  context: ServerContext,
  session: Session,
  request: OAuthConnectRequest,
  grant: TestedGrant,
): Promise<ConnectResponse> {
  const connection = await saveConnection(
    context,
    session.user.id,
    request,
    grant,
  );
  if (connection) {
    await saveProgress(context, request.state, { step: 'completed' });
  }
  return buildConnectResponse(context, session, connection);
}

/** Connects the chosen or only environment, and otherwise asks the user to choose one. */
async function connectEnvironment(
  context: ServerContext,
  session: Session,
  request: OAuthConnectRequest,
  { environments, refreshToken }: Discovery,
): Promise<ConnectResponse> {
  const environment =
    environments.length === 1
      ? environments[0]
      : environments.find(({ id }) => id === request.environmentId);
  if (!environment) {
    return {
      status: 'needsEnvironment',
      environments: crmEnvironmentSchema.array().parse(environments),
    };
  }
  const grant = await context.crmProviders.dynCloud.openEnvironment(
    environment,
    refreshToken,
  );
  return connectGrant(
    context,
    session,
    request,
    await testGrant(context, request, grant),
  );
}

/** Exchanges the code, tests the grant and saves it. */
export async function completeAuthorization(
  context: ServerContext,
  session: Session,
  request: OAuthConnectRequest,
): Promise<ConnectResponse> {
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
  if (progress.step === 'started') {
    progress = await exchangeCode(context, request, {
      code,
      codeVerifier: progress.codeVerifier,
      loginHost: authorization.loginHost,
      redirectUri: getRedirectUri(context),
    });
    await saveProgress(context, state, progress);
  }
  switch (progress.step) {
    case 'discovered':
      return connectEnvironment(context, session, request, progress.discovery);
    case 'tested':
      return connectGrant(context, session, request, progress.grant);
    case 'completed':
      return buildConnectResponse(context, session, requireConnection(session));
  }
}
