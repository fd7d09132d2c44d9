import {
  authorizeRequestSchema,
  connectRequestSchema,
  type ConnectResponse,
} from '@afterdial/contracts';
import type { FastifyRequest } from 'fastify';
import { CrmError } from '../connectors/CrmError.ts';
import { ClientIdError } from '../connectors/dynamics/auth/signInErrors.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import { HttpError } from '../http/HttpError.ts';
import type { ServerContext } from '../ServerContext.ts';
import { connectWithPassword } from './connectWithPassword.ts';
import { deleteConnection } from './deleteConnection.ts';
import { completeAuthorization, startAuthorization } from './oauthFlow.ts';

// Per user and process. `limitRejectedLogons` also protects each Windows account across processes.
const CONNECT_RATE_LIMIT = {
  max: 20,
  timeWindow: '5 minutes',
  keyGenerator: (request: FastifyRequest) => request.session.user.id,
  errorResponseBuilder: () =>
    new HttpError(
      429,
      'tooManyRequests',
      'Too many attempts to connect. Try again in 5 minutes.',
    ),
};

function buildFailureResponse(error: CrmError): ConnectResponse {
  const { kind, message } = error;
  if (error instanceof ClientIdError) {
    return { status: 'needsClientId', message };
  }
  return { status: kind === 'needsReauth' ? 'needsReauth' : 'error', message };
}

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
    {
      config: { rateLimit: CONNECT_RATE_LIMIT },
      schema: { body: connectRequestSchema },
    },
    async ({ session, body }): Promise<ConnectResponse> => {
      try {
        return body.crmType === 'dynOnPrem'
          ? await connectWithPassword(context, session, body)
          : await completeAuthorization(context, session, body);
      } catch (error) {
        if (!(error instanceof CrmError)) {
          throw error;
        }
        return buildFailureResponse(error);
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
