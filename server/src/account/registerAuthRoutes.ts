import {
  codeRequestSchema,
  verifyRequestSchema,
  type VerifyResponse,
} from '@afterdial/contracts';
import { buildAccount } from '../auth/buildAccount.ts';
import { authenticateRequest, createSession } from '../auth/sessions.ts';
import { consumeSignInCode, sendSignInCode } from '../auth/signInCodes.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';
import { findOrCreateUser } from './findOrCreateUser.ts';

// Per client address and process. `sendSignInCode` also limits each email address across processes.
const config = { rateLimit: { max: 60, timeWindow: '1 minute' } };

export function registerAuthRoutes(api: HttpApi, context: ServerContext): void {
  api.post(
    '/auth/code',
    { config, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/verify',
    { config, schema: { body: verifyRequestSchema } },
    async (request): Promise<VerifyResponse> => {
      await consumeSignInCode(context, request.body.email, request.body.code);
      const user = await findOrCreateUser(context, request.body.email);
      const token = await createSession(context, user.id);
      const session = await authenticateRequest(context, `Bearer ${token}`);
      return { token, account: buildAccount(session, context.getNow()) };
    },
  );
}
