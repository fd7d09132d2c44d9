import { randomUUID } from 'node:crypto';
import {
  idSchema,
  mediaUploadQuerySchema,
  type MediaUploadResponse,
} from '@afterdial/contracts';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import type { HttpApi } from '../http/HttpApi.ts';
import { HttpError } from '../http/HttpError.ts';
import type { ServerContext } from '../ServerContext.ts';
import { readUploadedImage } from './readUploadedImage.ts';

export async function registerMediaRoutes(
  api: HttpApi,
  { database, getNow }: ServerContext,
): Promise<void> {
  await api.register(multipart);

  api.post(
    '/media',
    {
      schema: { querystring: mediaUploadQuerySchema },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      const id = request.query.id ?? randomUUID();
      const image = await readUploadedImage(request);
      await database
        .insertInto('media')
        .values({
          ...image,
          id,
          userId: request.session.user.id,
          createdAt: getNow(),
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return reply
        .status(201)
        .send({ path: `/media/${id}` } satisfies MediaUploadResponse);
    },
  );

  api.get(
    '/media/:id',
    { schema: { params: z.object({ id: idSchema }) } },
    async ({ session, params }, reply) => {
      const image = await database
        .selectFrom('media')
        .select(['content', 'contentType'])
        .where('userId', '=', session.user.id)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!image) {
        throw new HttpError(
          404,
          'notFound',
          `id: no image has the id "${params.id}".`,
          'id',
        );
      }
      return reply
        .type(image.contentType)
        .header('X-Content-Type-Options', 'nosniff')
        .send(image.content);
    },
  );
}
