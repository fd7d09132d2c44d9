import {
  purchaseRequestSchema,
  settingsChangesSchema,
} from '@afterdial/contracts';
import { buildAccount } from '../auth/buildAccount.ts';
import { authenticateRequest, deleteSession } from '../auth/sessions.ts';
import { redeemPurchase } from '../billing/redeemPurchase.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';
import { deleteUser } from './deleteUser.ts';
import { updateSettings } from './updateSettings.ts';

export function registerAccountRoutes(
  api: HttpApi,
  context: ServerContext,
): void {
  api.get('/account', request =>
    buildAccount(request.session, context.getNow()),
  );

  api.patch(
    '/account/settings',
    { schema: { body: settingsChangesSchema } },
    async ({ session, body }) => {
      const user = await updateSettings(
        context.database,
        session.user.id,
        body,
      );
      return buildAccount({ ...session, user }, context.getNow());
    },
  );

  api.delete('/account', async (request, reply) => {
    await deleteUser(context.database, request.session.user);
    return reply.status(204).send();
  });

  api.post(
    '/billing/purchases',
    {
      // Each request uses some of the store's API quota.
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: { body: purchaseRequestSchema },
    },
    async ({ session, body, headers }) => {
      await redeemPurchase(context, session.user.id, body);
      return buildAccount(
        await authenticateRequest(context, headers.authorization),
        context.getNow(),
      );
    },
  );

  api.delete('/auth/session', async (request, reply) => {
    await deleteSession(context, request.session);
    return reply.status(204).send();
  });
}
