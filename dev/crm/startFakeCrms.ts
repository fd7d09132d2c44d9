import type { CrmProviders } from '../../server/src/connectors/CrmProvider.ts';
import { createSalesforceProvider } from '../../server/src/connectors/salesforce/createSalesforceProvider.ts';
import { FAKE_SALESFORCE_APP } from './salesforce/registerOAuthRoutes.ts';
import {
  startFakeSalesforce,
  type FakeSalesforce,
} from './salesforce/startFakeSalesforce.ts';

export type FakeCrms = {
  sfCloud: FakeSalesforce;
};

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
  };
}

/** Returns the real providers, addressed to the fake CRMs. */
export function createDevCrmProviders(crms: FakeCrms): CrmProviders {
  return {
    sfCloud: createSalesforceProvider({
      ...FAKE_SALESFORCE_APP,
      getOrigin: () => crms.sfCloud.url,
    }),
  };
}
