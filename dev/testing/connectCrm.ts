import {
  authorizeResponseSchema,
  connectResponseSchema,
  type ConnectResponse,
  type OAuthCrmType,
} from '@afterdial/contracts';
import { unescape } from 'es-toolkit';
import type { DevBackend } from '../backend/DevBackend.ts';
import type { FakeCrms } from '../crm/startFakeCrms.ts';
import { ApiUser } from './ApiUser.ts';

/** Follows "Allow" on the fake sign-in page, and returns the parameters of the app URL that it leads to. */
export async function authorizeInBrowser(
  user: ApiUser,
  crmType: OAuthCrmType,
): Promise<Record<string, string>> {
  const response = await user.http.post('/crm/authorize', {
    crmType,
    returnUrl: 'afterdial://crm-callback',
  });
  const consentPage = await (
    await fetch(authorizeResponseSchema.parse(response.data).authorizationUrl)
  ).text();
  const callbackUrl = unescape(
    /href="([^"]+)">Allow</.exec(consentPage)?.[1] ?? '',
  );
  const callbackResponse = await fetch(callbackUrl, { redirect: 'manual' });
  return Object.fromEntries(
    new URL(callbackResponse.headers.get('Location') ?? '').searchParams,
  );
}

async function getCredentials(
  user: ApiUser,
  crmType: keyof FakeCrms,
): Promise<object> {
  const { dynCloud, dynOnPrem } = user.backend.crms;
  switch (crmType) {
    case 'sfCloud':
      return authorizeInBrowser(user, crmType);
    case 'dynCloud':
      return {
        ...(await authorizeInBrowser(user, crmType)),
        environmentId: dynCloud.state.dataverse.organizationId,
      };
    case 'dynOnPrem':
      return { login: dynOnPrem.getLogin() };
  }
}

export async function connectCrm(
  user: ApiUser,
  crmType: keyof FakeCrms = 'sfCloud',
  overrides: object = {},
): Promise<ConnectResponse> {
  const response = await user.http.post('/crm/connect', {
    crmType,
    ...(await getCredentials(user, crmType)),
    regionCode: 'US',
    timeZone: 'America/Los_Angeles',
    ...overrides,
  });
  const result = connectResponseSchema.parse(response.data);
  if (result.status === 'connected') {
    user.crmConnectionId = result.account.connection?.id;
  }
  return result;
}

/** Returns a new user whose first pull has finished. */
export async function createConnectedUser(
  backend: DevBackend,
  crmType: keyof FakeCrms = 'sfCloud',
): Promise<ApiUser> {
  const user = await new ApiUser(backend).signIn();
  const result = await connectCrm(user, crmType);
  if (result.status !== 'connected') {
    throw new Error(`Connecting ${crmType} returned ${JSON.stringify(result)}`);
  }
  await user.waitUntilIdle();
  return user;
}
