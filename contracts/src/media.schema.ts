import { z } from 'zod';
import { idSchema } from './common.schema.ts';

export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;

/** A client that chooses `id` can repeat the upload without storing the image twice. */
export const mediaUploadQuerySchema = z.object({ id: idSchema.optional() });

export const mediaUploadResponseSchema = z.object({ path: z.string() });
export type MediaUploadResponse = z.infer<typeof mediaUploadResponseSchema>;
