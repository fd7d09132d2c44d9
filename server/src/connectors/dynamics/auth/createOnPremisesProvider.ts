import {
  onPremisesLoginSchema,
  type OnPremisesLogin,
} from '@afterdial/contracts';
import { asyncNoop } from 'es-toolkit';
import { z } from 'zod';
import { CrmError } from '../../CrmError.ts';
import type { CrmGrant, PasswordCrmProvider } from '../../CrmProvider.ts';
import { createDynamicsConnector } from '../createDynamicsConnector.ts';
import type { DynamicsTransport } from '../DynamicsTransport.ts';
import { createBearerTransport } from './createBearerTransport.ts';
import {
  detectAuthentication,
  isUnknownServiceRoot,
} from './detectAuthentication.ts';
import { sendFilteredRequest, type NetworkPolicy } from './filteredHttps.ts';
import { requestAdfsToken } from './requestAdfsToken.ts';
import { sendNtlmRequest } from './sendNtlmRequest.ts';
import { buildWhoAmIRequest, parseWhoAmIResponse } from './whoAmI.ts';

const API_VERSIONS = ['9.1', '9.0', '8.2'];

const credentialsSchema = z.object({
  serviceRoot: z.string(),
  login: onPremisesLoginSchema,
  authentication: z.discriminatedUnion('scheme', [
    z.object({ scheme: z.enum(['NTLM', 'Negotiate']) }),
    z.object({
      scheme: z.literal('Bearer'),
      tokenUrl: z.string(),
      resource: z.string(),
      accessToken: z.string(),
    }),
  ]),
});
type Credentials = z.infer<typeof credentialsSchema>;

function createTransport(
  policy: NetworkPolicy,
  credentials: Credentials,
  saveCredentials: (credentials: Credentials) => Promise<void>,
): DynamicsTransport {
  const { serviceRoot, login, authentication } = credentials;
  if (authentication.scheme !== 'Bearer') {
    const account = { ...login, scheme: authentication.scheme };
    return {
      serviceRoot,
      sendRequest: request => sendNtlmRequest(policy, account, request),
    };
  }
  return createBearerTransport(
    {
      serviceRoot,
      sendRequest: request => sendFilteredRequest(policy, request),
    },
    authentication.accessToken,
    // A refresh token of AD FS lasts only 8 hours by default, so the password grant is repeated.
    async () => {
      const accessToken = await requestAdfsToken(policy, authentication, login);
      await saveCredentials({
        ...credentials,
        authentication: { ...authentication, accessToken },
      });
      return accessToken;
    },
  );
}

/** Returns null when the server has nothing at `serviceRoot`. */
async function signInAtServiceRoot(
  policy: NetworkPolicy,
  login: OnPremisesLogin,
  serviceRoot: string,
): Promise<CrmGrant | null> {
  const authentication = await detectAuthentication(policy, serviceRoot);
  if (!authentication) {
    return null;
  }
  const credentials: Credentials = {
    serviceRoot,
    login,
    authentication:
      authentication.scheme === 'Bearer'
        ? {
            ...authentication,
            accessToken: await requestAdfsToken(policy, authentication, login),
          }
        : authentication,
  };
  const transport = createTransport(policy, credentials, asyncNoop);
  const response = await transport.sendRequest(buildWhoAmIRequest(serviceRoot));
  if (isUnknownServiceRoot(response)) {
    return null;
  }
  return {
    ...parseWhoAmIResponse(response),
    instanceUrl: login.serverUrl,
    credentials,
  };
}

export function createOnPremisesProvider(
  policy: NetworkPolicy,
): PasswordCrmProvider {
  return {
    async signIn(login) {
      for (const version of API_VERSIONS) {
        const serviceRoot = `${login.serverUrl}/api/data/v${version}/`;
        const grant = await signInAtServiceRoot(policy, login, serviceRoot);
        if (grant) {
          return grant;
        }
      }
      throw new CrmError(
        'connection',
        'No Dynamics 365 organization (version 8.2 or later) answered at this address. Copy the address from your browser while Dynamics 365 is open, or ask your IT administrator.',
      );
    },
    createConnector: context =>
      createDynamicsConnector(
        createTransport(
          policy,
          credentialsSchema.parse(context.credentials),
          context.saveCredentials,
        ),
        context,
      ),
    // A password cannot be revoked. Deleting the stored copy ends the access.
    revokeCredentials: asyncNoop,
  };
}
