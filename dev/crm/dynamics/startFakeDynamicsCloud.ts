import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { FakeCrm } from '../FakeCrm.ts';
import { installFaultInjector } from '../installFaultInjector.ts';
import { hasAccessToken } from './auth/accessTokens.ts';
import {
  DISCOVERY_RESOURCE,
  registerEntraRoutes,
  type EntraState,
} from './auth/registerEntraRoutes.ts';
import { createFakeDataverse } from './createFakeDataverse.ts';
import type { DataverseState } from './DataverseStore.ts';

const ENVIRONMENTS = [
  {
    key: 'sandbox',
    name: 'Marlow Training',
    subdomain: 'marlow-training',
    organizationType: 5,
    basePath: '/sandbox',
  },
  {
    key: 'dataverse',
    name: 'Marlow Sales',
    subdomain: 'marlow',
    organizationType: 0,
    basePath: '',
  },
] as const;

interface CloudState extends EntraState {
  /** The production environment, on which the data methods of the fake act. */
  dataverse: DataverseState;
  sandbox: DataverseState;
  disabledEnvironmentNames: string[];
}

export interface FakeDynamicsCloud extends FakeCrm {
  state: CloudState;
}

interface FakeDynamicsCloudOptions {
  port: number;
  getNow: () => Date;
  /** The state of an earlier run. Without it the environments have no people. */
  state?: CloudState;
}

function getApiHost(subdomain: string): string {
  return `${subdomain}.api.crm.dynamics.com`;
}

/** Returns the path under which the one fake server answers for a Microsoft host. */
export function getBasePath(host: string): string {
  return (
    ENVIRONMENTS.find(({ subdomain }) => getApiHost(subdomain) === host)
      ?.basePath ?? ''
  );
}

/** Starts an HTTP server on loopback that acts as Entra ID, the discovery service and two environments. */
export async function startFakeDynamicsCloud({
  port,
  getNow,
  state: savedState,
}: FakeDynamicsCloudOptions): Promise<FakeDynamicsCloud> {
  const dataverses = {
    dataverse: createFakeDataverse({
      getNow,
      edition: 'cloud',
      state: savedState?.dataverse,
    }),
    sandbox: createFakeDataverse({
      getNow,
      edition: 'cloud',
      state: savedState?.sandbox,
    }),
  };
  const { dataverse, sandbox } = dataverses;
  const state: CloudState = savedState ?? {
    dataverse: dataverse.state,
    sandbox: sandbox.state,
    disabledEnvironmentNames: [],
    resourcesByAccessToken: {},
    refreshTokens: [],
    tokenError: null,
  };

  const http = Fastify({ forceCloseConnections: true });
  await http.register(formBody);
  const faults = installFaultInjector(http, dataverse.vendorResponses);
  registerEntraRoutes(http, state);

  http.get('/api/discovery/v2.0/Instances', (request, reply) => {
    if (!hasAccessToken(state, request, DISCOVERY_RESOURCE)) {
      return reply.status(401).send();
    }
    return reply.send({
      value: ENVIRONMENTS.map(({ key, name, subdomain, organizationType }) => ({
        Id: state[key].organizationId,
        FriendlyName: name,
        Url: `https://${subdomain}.crm.dynamics.com`,
        ApiUrl: `https://${getApiHost(subdomain)}`,
        State: state.disabledEnvironmentNames.includes(name) ? 1 : 0,
        OrganizationType: organizationType,
      })),
    });
  });

  for (const { key, subdomain, basePath } of ENVIRONMENTS) {
    await http.register(async webApi => {
      webApi.addHook('onRequest', async (request, reply) => {
        if (
          !hasAccessToken(state, request, `https://${getApiHost(subdomain)}`)
        ) {
          await reply.status(401).send();
        }
      });
      dataverses[key].registerRoutes(webApi, `${basePath}/api/data/v9.2/`);
    });
  }

  return {
    ...dataverse,
    url: await http.listen({ host: '127.0.0.1', port }),
    faults,
    state,
    expireAccessTokens() {
      state.resourcesByAccessToken = {};
    },
    revokeAccess() {
      state.resourcesByAccessToken = {};
      state.refreshTokens = [];
    },
    close: () => http.close(),
  };
}
