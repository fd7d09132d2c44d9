import type { FastifyInstance } from 'fastify';
import { refreshSubscription } from './billing/refreshSubscription.ts';
import { revokeCredentials } from './connections/revokeCredentials.ts';
import { createHttpApi } from './createHttpApi.ts';
import { createDatabase } from './database/createDatabase.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import {
  connectLockClient,
  registerWorker,
  runWithStartupLock,
} from './database/processLocks.ts';
import { startJobWorker } from './database/startJobWorker.ts';
import type { ServerContext, ServerOptions } from './ServerContext.ts';
import { compareIds } from './sync/compareIds.ts';
import { pullPage } from './sync/pullPage.ts';
import { sendRecord } from './sync/sendRecord.ts';

export interface Server {
  http: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close(): Promise<void>;
}

/** Migrates the database and starts the job worker. The caller makes `http` listen. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const database = createDatabase(options.databaseUrl, options.logger);
  const context = { ...options, database };
  const lockClient = await connectLockClient(options);

  const jobWorker = await runWithStartupLock(lockClient, async () => {
    await migrateDatabase(database);
    const worker = await startJobWorker(options, {
      sendRecord: payload => sendRecord(context, payload),
      pullPage: payload => pullPage(context, payload),
      compareIds: payload => compareIds(context, payload),
      revokeCredentials: payload => revokeCredentials(context, payload),
      refreshSubscription: payload => refreshSubscription(context, payload),
    });
    await registerWorker(lockClient, worker.id, options.logger);
    return worker;
  });
  const http = await createHttpApi(context);

  return {
    http,
    context,
    async close() {
      await http.close();
      await jobWorker.stop();
      await lockClient.end();
      await database.destroy();
    },
  };
}
