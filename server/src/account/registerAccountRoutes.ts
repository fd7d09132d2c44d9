import { userSettingsSchema } from '@afterdial/contracts';
import { sql } from 'kysely';
import { buildAccount } from '../auth/buildAccount.ts';
import { deleteSession } from '../auth/sessions.ts';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';

export function registerAccountRoutes(
  api: HttpApi,
  context: ServerContext,
): void {
  api.get('/account', request =>
    buildAccount(request.session, context.getNow()),
  );

  api.patch(
    '/account/settings',
    { schema: { body: userSettingsSchema.partial() } },
    async request => {
      const user = await context.database
        .updateTable('users')
        .set({
          settings: sql`settings || ${JSON.stringify(request.body)}::jsonb`,
        })
        .where('id', '=', request.session.user.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return buildAccount({ ...request.session, user }, context.getNow());
    },
  );

  api.delete('/auth/session', async (request, reply) => {
    await deleteSession(context, request.session);
    return reply.status(204).send();
  });
}
