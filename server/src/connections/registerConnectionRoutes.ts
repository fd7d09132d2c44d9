import {
  authorizeRequestSchema,
  connectRequestSchema,
  type ConnectResponse,
} from '@afterdial/contracts';
import { buildAccount } from '../auth/buildAccount.ts';
import { CrmError } from '../connectors/CrmError.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';
import { deleteConnection } from './deleteConnection.ts';
import { completeAuthorization, startAuthorization } from './oauthFlow.ts';

export function registerConnectionRoutes(
  api: HttpApi,
  context: ServerContext,
): void {
  api.post(
    '/crm/authorize',
    { schema: { body: authorizeRequestSchema } },
    async ({ session, body }) => ({
      authorizationUrl: await startAuthorization(
        context,
        session.user.id,
        body,
      ),
    }),
  );

  api.post(
    '/crm/connect',
    { schema: { body: connectRequestSchema } },
    async ({ session, body }): Promise<ConnectResponse> => {
      try {
        const connection = await completeAuthorization(context, session, body);
        return connection
          ? {
              status: 'connected',
              account: buildAccount(
                { ...session, connection },
                context.getNow(),
              ),
            }
          : { status: 'needsConfirmation' };
      } catch (error) {
        if (!(error instanceof CrmError)) {
          throw error;
        }
        return {
          status: error.kind === 'needsReauth' ? 'needsReauth' : 'error',
          message: error.message,
        };
      }
    },
  );

  api.delete('/crm/connection', async ({ session }, reply) => {
    await context.database
      .transaction()
      .execute(transaction => deleteConnection(transaction, session.user.id));
    return reply.status(204).send();
  });
}
