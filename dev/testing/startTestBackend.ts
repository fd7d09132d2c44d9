import { createLogger } from '../../server/src/http/createLogger.ts';
import type { DevBackend } from '../backend/DevBackend.ts';
import {
  startDevBackend,
  type DevBackendOptions,
} from '../backend/startDevBackend.ts';
import { createTemporaryDatabase } from '../prerequisites/postgres.ts';

/** Starts the dev backend on a temporary database and ephemeral ports, with empty CRMs. */
export async function startTestBackend(
  options: Partial<DevBackendOptions> = {},
): Promise<DevBackend> {
  const database = await createTemporaryDatabase();
  const backend = await startDevBackend({
    databaseUrl: database.url,
    logger: createLogger('error'),
    ...options,
  });
  return {
    ...backend,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}
