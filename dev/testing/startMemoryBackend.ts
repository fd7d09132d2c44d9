import type { CrmType } from '@afterdial/contracts';
import type { DevBackend } from '../backend/DevBackend.ts';
import type { DevBackendOptions } from '../backend/startDevBackend.ts';
import { createMemoryProviders } from '../crm/memory/createMemoryProviders.ts';
import { MemoryCrm } from '../crm/memory/MemoryCrm.ts';
import type { ApiUser } from './ApiUser.ts';
import { createConnectedUser } from './connectCrm.ts';
import { startTestBackend } from './startTestBackend.ts';

interface MemoryBackend extends DevBackend {
  /** Returns a new user who is connected to a new, empty organization. */
  connectNewUser(crmType?: CrmType): Promise<{ user: ApiUser; crm: MemoryCrm }>;
}

/** Starts the real server on the in-memory connector, for tests that need no vendor protocol. */
export async function startMemoryBackend(
  options: Partial<DevBackendOptions> = {},
): Promise<MemoryBackend> {
  const crms: MemoryCrm[] = [];
  const backend = await startTestBackend({
    ...options,
    crmProviders: createMemoryProviders(crms),
  });
  return {
    ...backend,
    async connectNewUser(crmType) {
      const crm = new MemoryCrm(backend.getNow);
      crms.push(crm);
      return { user: await createConnectedUser(backend, crmType), crm };
    },
  };
}
