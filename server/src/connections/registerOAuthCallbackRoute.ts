import { createTextSchema } from '@afterdial/contracts';
import { z } from 'zod';
import type { HttpApi } from '../http/HttpApi.ts';
import type { ServerContext } from '../ServerContext.ts';

const callbackQuerySchema = z.object({
  state: createTextSchema(200),
  code: z.string().optional(),
  error: z.string().optional(),
  error_description: z.string().optional(),
});

/** Forwards the CRM's answer to the app, which redeems the code with its own Bearer token. */
export function registerOAuthCallbackRoute(
  api: HttpApi,
  context: ServerContext,
): void {
  api.get(
    '/crm/callback',
    { schema: { querystring: callbackQuerySchema } },
    async ({ query }, reply) => {
      const authorization = await context.database
        .selectFrom('authorizations')
        .select('returnUrl')
        .where('state', '=', query.state)
        .executeTakeFirst();
      if (!authorization) {
        // A person reads this response in a browser.
        return reply
          .status(400)
          .type('text/plain; charset=utf-8')
          .send(
            'This sign-in has expired. Go back to Afterdial and connect again.',
          );
      }
      return reply.redirect(
        `${authorization.returnUrl}?${new URLSearchParams(query).toString()}`,
      );
    },
  );
}
