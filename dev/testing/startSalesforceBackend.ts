import type { DevBackend } from '../backend/DevBackend.ts';
import type { DevBackendOptions } from '../backend/startDevBackend.ts';
import { startTestBackend } from './startTestBackend.ts';

interface SalesforceBackend extends DevBackend {
  /** Restores the empty organization and deletes every connection. */
  resetSalesforce(): Promise<void>;
}

/** Starts the test backend for tests that change the fake Salesforce organization. */
export async function startSalesforceBackend(
  options: Partial<DevBackendOptions> = {},
): Promise<SalesforceBackend> {
  const backend = await startTestBackend(options);
  const { state, faults } = backend.crms.sfCloud;
  const initialState = structuredClone(state);
  return {
    ...backend,
    async resetSalesforce() {
      // An earlier test's delayed job would otherwise send requests and consume planned faults.
      await backend.server.context.database.deleteFrom('connections').execute();
      Object.assign(state, structuredClone(initialState));
      faults.selectFault = () => undefined;
    },
  };
}
