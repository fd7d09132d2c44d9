import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { registerAccountRoutes } from './account/registerAccountRoutes.ts';
import { registerAuthRoutes } from './account/registerAuthRoutes.ts';
import { authenticateRequest } from './auth/sessions.ts';
import { assertEntitled } from './billing/entitlement.ts';
import { registerConnectionRoutes } from './connections/registerConnectionRoutes.ts';
import { registerOAuthCallbackRoute } from './connections/registerOAuthCallbackRoute.ts';
import { HttpError } from './http/HttpError.ts';
import { sendErrorResponse } from './http/sendErrorResponse.ts';
import { registerMediaRoutes } from './media/registerMediaRoutes.ts';
import { registerRecordRoutes } from './records/registerRecordRoutes.ts';
import type { ServerContext } from './ServerContext.ts';
import { registerSyncRoutes } from './sync/registerSyncRoutes.ts';

const MAX_BODY_BYTES = 128 * 1024;
/** A smaller response fits TCP's initial window, so compressing it would save no round trip. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

export async function createHttpApi(
  context: ServerContext,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.trustedProxies,
    frameworkErrors: sendErrorResponse,
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(sendErrorResponse);
  api.setNotFoundHandler(request => {
    throw new HttpError(
      404,
      'notFound',
      `No route matches this ${request.method} request.`,
    );
  });
  // iOS and Android write responses to an HTTP cache on disk, which a sign-out does not clear.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
  });
  await api.register(rateLimit, { global: false });

  api.get('/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(context.database);
    return { status: 'ok' };
  });
  registerAuthRoutes(api, context);
  registerOAuthCallbackRoute(api, context);

  await api.register(async signedInApi => {
    signedInApi.decorateRequest('session');
    signedInApi.addHook('onRequest', async request => {
      request.session = await authenticateRequest(
        context,
        request.headers.authorization,
      );
    });
    registerAccountRoutes(signedInApi, context);

    await signedInApi.register(async entitledApi => {
      entitledApi.addHook('onRequest', async request => {
        assertEntitled(request.session, context.getNow());
      });
      registerConnectionRoutes(entitledApi, context);
      registerRecordRoutes(entitledApi, context);
      registerSyncRoutes(entitledApi, context);
      // In a scope of their own, so that no other route accepts multipart bodies.
      await entitledApi.register(mediaApi =>
        registerMediaRoutes(mediaApi, context),
      );
    });
  });

  return api;
}
