import type { CrmProviders } from '../../server/src/connectors/CrmProvider.ts';
import { createCloudProvider } from '../../server/src/connectors/dynamics/auth/createCloudProvider.ts';
import { createOnPremisesProvider } from '../../server/src/connectors/dynamics/auth/createOnPremisesProvider.ts';
import { createSalesforceProvider } from '../../server/src/connectors/salesforce/createSalesforceProvider.ts';
import { FAKE_ENTRA_APP } from './dynamics/auth/registerEntraRoutes.ts';
import {
  getBasePath,
  startFakeDynamicsCloud,
  type FakeDynamicsCloud,
} from './dynamics/startFakeDynamicsCloud.ts';
import {
  startFakeDynamicsOnPremises,
  type FakeDynamicsOnPremises,
} from './dynamics/startFakeDynamicsOnPremises.ts';
import { FAKE_SALESFORCE_APP } from './salesforce/registerOAuthRoutes.ts';
import {
  startFakeSalesforce,
  type FakeSalesforce,
} from './salesforce/startFakeSalesforce.ts';

export type FakeCrms = {
  sfCloud: FakeSalesforce;
  dynCloud: FakeDynamicsCloud;
  dynOnPrem: FakeDynamicsOnPremises;
};

/** The part of `FakeCrms` that a server needs. It is JSON, so another process can receive it. */
export interface FakeCrmAddresses {
  sfCloud: { url: string };
  dynCloud: { url: string };
  dynOnPrem: { url: string; certificate: string };
}

export type FakeCrmStates = {
  [Type in keyof FakeCrms]?: FakeCrms[Type]['state'];
};

interface FakeCrmOptions {
  getNow: () => Date;
  /** Ephemeral where absent. */
  ports?: Partial<Record<keyof FakeCrms, number>>;
  states?: FakeCrmStates;
}

export async function startFakeCrms({
  getNow,
  ports,
  states,
}: FakeCrmOptions): Promise<FakeCrms> {
  return {
    sfCloud: await startFakeSalesforce({
      getNow,
      port: ports?.sfCloud ?? 0,
      state: states?.sfCloud,
    }),
    dynCloud: await startFakeDynamicsCloud({
      getNow,
      port: ports?.dynCloud ?? 0,
      state: states?.dynCloud,
    }),
    dynOnPrem: await startFakeDynamicsOnPremises({
      getNow,
      port: ports?.dynOnPrem ?? 0,
      state: states?.dynOnPrem,
    }),
  };
}

/** Returns the real providers, addressed to the fake CRMs. */
export function createDevCrmProviders(crms: FakeCrmAddresses): CrmProviders {
  return {
    sfCloud: createSalesforceProvider({
      ...FAKE_SALESFORCE_APP,
      getBaseUrl: () => crms.sfCloud.url,
    }),
    dynCloud: createCloudProvider({
      ...FAKE_ENTRA_APP,
      getBaseUrl: host => crms.dynCloud.url + getBasePath(host),
    }),
    dynOnPrem: createOnPremisesProvider({
      allowedPrivateAddresses: [new URL(crms.dynOnPrem.url).hostname],
      rootCertificates: [crms.dynOnPrem.certificate],
    }),
  };
}
