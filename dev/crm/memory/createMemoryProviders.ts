import { z } from 'zod';
import type {
  AuthorizationParameters,
  CrmGrant,
  CrmProvider,
  CrmProviders,
} from '../../../server/src/connectors/CrmProvider.ts';
import { renderConsentPage } from '../renderConsentPage.ts';
import { REP_NAME } from '../territory.ts';
import { createMemoryConnector } from './createMemoryConnector.ts';
import type { MemoryCrm } from './MemoryCrm.ts';

const ENVIRONMENT = {
  id: 'memory',
  name: 'Memory',
  instanceUrl: 'https://crm.invalid',
  apiHost: 'crm.invalid',
  isProduction: true,
};

function buildAuthorizationUrl({
  redirectUri,
  state,
}: AuthorizationParameters): string {
  const page = renderConsentPage('the CRM', REP_NAME, {
    Allow: `${redirectUri}?${new URLSearchParams({ code: 'memory', state }).toString()}`,
  });
  return `data:text/html,${encodeURIComponent(page)}`;
}

/** Returns providers of all three types that sign in to the last organization in `crms`. */
export function createMemoryProviders(crms: MemoryCrm[]): CrmProviders {
  function getCrm(organizationId = crms.at(-1)?.organizationId): MemoryCrm {
    const crm = crms.find(
      candidate => candidate.organizationId === organizationId,
    );
    if (!crm) {
      throw new Error(`crms has no organizationId "${organizationId}"`);
    }
    return crm;
  }

  async function signIn(): Promise<CrmGrant> {
    const { organizationId, token } = getCrm();
    return {
      instanceUrl: ENVIRONMENT.instanceUrl,
      organizationId,
      crmUserId: 'rep',
      credentials: token,
    };
  }

  function createProvider(reportsDeletes: boolean): CrmProvider {
    return {
      createConnector: ({ organizationId, credentials }) =>
        createMemoryConnector(
          getCrm(organizationId),
          z.string().parse(credentials),
          reportsDeletes,
        ),
      revokeCredentials: async token =>
        crms.find(crm => crm.token === token)?.revokeToken(),
    };
  }

  return {
    sfCloud: {
      ...createProvider(true),
      buildAuthorizationUrl,
      exchangeCode: signIn,
    },
    dynCloud: {
      ...createProvider(false),
      buildAuthorizationUrl,
      exchangeCode: async () => ({
        environments: [ENVIRONMENT],
        refreshToken: 'memory',
      }),
      openEnvironment: signIn,
    },
    dynOnPrem: { ...createProvider(false), signIn },
  };
}
