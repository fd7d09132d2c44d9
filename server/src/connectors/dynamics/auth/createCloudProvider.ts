import { asyncNoop } from 'es-toolkit';
import { z } from 'zod';
import type { DiscoveryCrmProvider } from '../../CrmProvider.ts';
import { fetchJson } from '../../fetchJson.ts';
import { createDynamicsConnector } from '../createDynamicsConnector.ts';
import type { DynamicsTransport } from '../DynamicsTransport.ts';
import { createBearerTransport } from './createBearerTransport.ts';
import { discoverEnvironments } from './discoverEnvironments.ts';
import {
  buildAuthorizationUrl,
  exchangeCode,
  refreshTokens,
  type EntraApp,
} from './entra.ts';
import { buildWhoAmIRequest, parseWhoAmIResponse } from './whoAmI.ts';

const credentialsSchema = z.object({
  apiHost: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
type Credentials = z.infer<typeof credentialsSchema>;

function createTransport(
  app: EntraApp,
  { apiHost, accessToken, refreshToken }: Credentials,
  saveCredentials: (credentials: Credentials) => Promise<void>,
): DynamicsTransport {
  return createBearerTransport(
    {
      serviceRoot: `${app.getBaseUrl(apiHost)}/api/data/v9.2/`,
      sendRequest: ({ url, ...init }) => fetchJson('Dynamics 365', url, init),
    },
    accessToken,
    async () => {
      const tokens = await refreshTokens(app, apiHost, refreshToken);
      await saveCredentials({ apiHost, ...tokens });
      return tokens.accessToken;
    },
  );
}

export function createCloudProvider(app: EntraApp): DiscoveryCrmProvider {
  return {
    buildAuthorizationUrl: parameters => buildAuthorizationUrl(app, parameters),
    async exchangeCode(parameters) {
      const { accessToken, refreshToken } = await exchangeCode(app, parameters);
      return {
        environments: await discoverEnvironments(app, accessToken),
        refreshToken,
      };
    },
    async openEnvironment({ apiHost, instanceUrl }, refreshToken) {
      const tokens = await refreshTokens(app, apiHost, refreshToken);
      const credentials = { apiHost, ...tokens };
      const transport = createTransport(app, credentials, asyncNoop);
      const response = await transport.sendRequest(
        buildWhoAmIRequest(transport.serviceRoot),
      );
      return { ...parseWhoAmIResponse(response), instanceUrl, credentials };
    },
    createConnector: context =>
      createDynamicsConnector(
        createTransport(
          app,
          credentialsSchema.parse(context.credentials),
          context.saveCredentials,
        ),
        context,
      ),
    // Entra ID has no endpoint that revokes the refresh token of one app.
    revokeCredentials: asyncNoop,
  };
}
