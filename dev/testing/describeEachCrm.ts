import { crmTypeSchema, type CrmType } from '@afterdial/contracts';
import type { DevBackend } from '../backend/DevBackend.ts';
import { ConformanceClient } from './ConformanceClient.ts';
import { createConnectedUser } from './connectCrm.ts';
import { startTestBackend } from './startTestBackend.ts';

/** Declares `defineTests` once for each CRM type. All share one backend, and each type one user. */
export function describeEachCrm(
  defineTests: (getClient: () => ConformanceClient, crmType: CrmType) => void,
): void {
  let backend: DevBackend;
  beforeAll(async () => {
    backend = await startTestBackend();
  });
  afterAll(() => backend.close());

  describe.each(crmTypeSchema.options)('%s', crmType => {
    let client: ConformanceClient;
    beforeAll(async () => {
      client = new ConformanceClient(
        await createConnectedUser(backend, crmType),
        backend.crms[crmType],
      );
    });
    defineTests(() => client, crmType);
  });
}
