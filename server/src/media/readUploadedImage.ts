import { MAX_MEDIA_BYTES } from '@afterdial/contracts';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError.ts';

const IMAGE_FORMATS = [
  { contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  {
    contentType: 'image/png',
    signature: Buffer.from('89504e470d0a1a0a', 'hex'),
  },
];

async function readFilePart(
  request: FastifyRequest,
): Promise<Buffer | undefined> {
  try {
    const part = await request.file({
      limits: { fileSize: MAX_MEDIA_BYTES, parts: 10, fieldSize: 1024 },
    });
    return await part?.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new HttpError(
        413,
        'fileTooLarge',
        `file: Use at most ${MAX_MEDIA_BYTES} bytes.`,
        'file',
      );
    }
    // The parser reads nothing but the request, so each of its errors is the client's.
    throw new HttpError(
      400,
      'invalidRequest',
      `body: Send valid multipart/form-data (${String(error)}).`,
      'body',
    );
  }
}

/** Returns the request's file. Its type comes from its first bytes, never from what the client declares. */
export async function readUploadedImage(
  request: FastifyRequest,
): Promise<{ content: Buffer; contentType: string }> {
  const content = await readFilePart(request);
  if (!content) {
    throw new HttpError(
      400,
      'invalidRequest',
      'file: Attach an image.',
      'file',
    );
  }
  const format = IMAGE_FORMATS.find(({ signature }) =>
    content.subarray(0, signature.length).equals(signature),
  );
  if (!format) {
    throw new HttpError(
      415,
      'unsupportedMediaType',
      'file: Use a JPEG or PNG image.',
      'file',
    );
  }
  return { content, contentType: format.contentType };
}
