import type { ErrorResponse } from '@afterdial/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError.ts';

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field =
      issue.instancePath.slice(1).replaceAll('/', '.') ||
      error.validationContext;
    return new HttpError(
      400,
      'invalidRequest',
      `${field}: ${issue.message}`,
      field,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    const code =
      error.statusCode === 429 ? 'tooManyRequests' : 'invalidRequest';
    return new HttpError(error.statusCode, code, error.message);
  }
  return new HttpError(500, 'internal', 'Internal server error.');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, field } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error(error);
  }
  reply
    .status(statusCode)
    .send({ error: { code, message, field } } satisfies ErrorResponse);
}
