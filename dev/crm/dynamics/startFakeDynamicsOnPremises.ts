import { randomInt } from 'node:crypto';
import type { OnPremisesLogin } from '@afterdial/contracts';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { FakeCrm } from '../FakeCrm.ts';
import { installFaultInjector } from '../installFaultInjector.ts';
import {
  ADFS_CLIENT_ID,
  authenticateWithAdfs,
  registerAdfsRoutes,
} from './auth/adfs.ts';
import { createNtlmAuthenticator } from './auth/createNtlmAuthenticator.ts';
import { generateCertificate } from './auth/generateCertificate.ts';
import {
  DOMAIN_NAME,
  USERNAME,
  type WindowsDomain,
} from './auth/WindowsDomain.ts';
import { createFakeDataverse } from './createFakeDataverse.ts';
import type { DataverseState } from './DataverseStore.ts';

const ORGANIZATION_PATH = '/Sales';
const API_VERSIONS = ['8.2', '9.0', '9.1'];

interface OnPremisesState extends WindowsDomain {
  dataverse: DataverseState;
  /** "none" leaves authentication to a reverse proxy. */
  authentication: 'NTLM' | 'Negotiate' | 'AD FS' | 'none';
  latestApiVersion: string;
}

export interface FakeDynamicsOnPremises extends FakeCrm {
  state: OnPremisesState;
  /** Self-signed, in PEM. */
  certificate: string;
  /** Returns the values that connect to the server in its current state. */
  getLogin(): OnPremisesLogin;
}

interface FakeDynamicsOnPremisesOptions {
  port: number;
  getNow: () => Date;
  /** The state of an earlier run. Without it the organization has no people. */
  state?: OnPremisesState;
}

function generatePassword(): string {
  return `Marlow-${randomInt(100_000_000)}`;
}

/** Starts an HTTPS server on loopback that acts as Dynamics 365 on IIS and as its AD FS. */
export async function startFakeDynamicsOnPremises({
  port,
  getNow,
  state: savedState,
}: FakeDynamicsOnPremisesOptions): Promise<FakeDynamicsOnPremises> {
  const dataverse = createFakeDataverse({
    getNow,
    edition: 'onPremises',
    state: savedState?.dataverse,
  });
  const state: OnPremisesState = savedState ?? {
    dataverse: dataverse.state,
    authentication: 'NTLM',
    latestApiVersion: '9.1',
    password: generatePassword(),
    failedLogonCount: 0,
    resourcesByAccessToken: {},
  };

  const tlsIdentity = await generateCertificate();
  const authenticateWithNtlm = createNtlmAuthenticator(state, tlsIdentity.cert);
  const http = Fastify({ https: tlsIdentity, forceCloseConnections: true });
  await http.register(formBody);
  const faults = installFaultInjector(http, dataverse.vendorResponses);
  registerAdfsRoutes(http, state);

  for (const version of API_VERSIONS) {
    await http.register(async webApi => {
      webApi.addHook('onRequest', async (request, reply) => {
        if (state.authentication === 'AD FS') {
          await authenticateWithAdfs(state, request, reply);
        } else if (state.authentication !== 'none') {
          await authenticateWithNtlm(request, reply, state.authentication);
        }
      });
      // IIS authenticates a request before Dynamics looks at its path.
      webApi.addHook('onRequest', async (_request, reply) => {
        if (version > state.latestApiVersion) {
          await reply.status(404).send();
        }
      });
      dataverse.registerRoutes(
        webApi,
        `${ORGANIZATION_PATH}/api/data/v${version}/`,
      );
    });
  }

  const url = await http.listen({ host: '127.0.0.1', port });
  return {
    ...dataverse,
    url,
    faults,
    state,
    certificate: tlsIdentity.cert,
    getLogin: () => ({
      serverUrl: url + ORGANIZATION_PATH,
      domain: DOMAIN_NAME,
      username: USERNAME,
      password: state.password,
      clientId: state.authentication === 'AD FS' ? ADFS_CLIENT_ID : '',
    }),
    expireAccessTokens() {
      state.resourcesByAccessToken = {};
    },
    revokeAccess() {
      state.resourcesByAccessToken = {};
      state.password = generatePassword();
    },
    close: () => http.close(),
  };
}
