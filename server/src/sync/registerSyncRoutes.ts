import { syncQuerySchema, type SyncPage } from '@afterdial/contracts';
import { buildAccount } from '../auth/buildAccount.ts';
import { requestPull } from '../connections/connectionJobs.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';
import { EMPTY_PAGE, readSyncPage } from './readSyncPage.ts';

export function registerSyncRoutes(api: HttpApi, context: ServerContext): void {
  api.get(
    '/sync',
    { schema: { querystring: syncQuerySchema } },
    async ({ session, query }): Promise<SyncPage> => {
      const now = context.getNow();
      const page = session.connection
        ? await readSyncPage(
            context.database,
            session.connection,
            query.since,
            now,
          )
        : EMPTY_PAGE;
      return { ...page, account: buildAccount(session, now) };
    },
  );

  api.post('/crm/pull', async ({ session: { connection } }, reply) => {
    if (connection) {
      await context.database
        .transaction()
        .execute(transaction => requestPull(transaction, connection.id));
    }
    return reply.status(202).send();
  });
}
