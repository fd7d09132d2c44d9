import { errorResponseSchema } from '@afterdial/contracts';
import type { AxiosError } from 'axios';
import { UserError } from '../domain/UserError';

type BackendErrorKind =
  /** No response: no network, no server, or a timeout. */
  | 'unreachable'
  | 'transient'
  | 'unauthorized'
  | 'notEntitled'
  | 'connectionMismatch'
  /** The same request can never succeed. */
  | 'rejected';

export class BackendError extends UserError {
  constructor(
    readonly kind: BackendErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export function hasBackendErrorKind(
  error: unknown,
  kinds: BackendErrorKind[],
): error is BackendError {
  return error instanceof BackendError && kinds.includes(error.kind);
}

export function createServerFailure(): BackendError {
  return new BackendError('transient', 'Afterdial’s server had a problem.');
}

export function classifyHttpFailure({ response }: AxiosError): BackendError {
  if (!response) {
    return new BackendError(
      'unreachable',
      'Afterdial can’t be reached. Check your connection.',
    );
  }
  // A response in another format came from a proxy or a captive portal, whatever its status.
  const serverError = errorResponseSchema.safeParse(response.data).data?.error;
  if (!serverError || response.status >= 500) {
    return createServerFailure();
  }
  switch (response.status) {
    case 401:
      return new BackendError(
        'unauthorized',
        'Your session has ended. Sign in again.',
      );
    case 403:
      return new BackendError(
        'notEntitled',
        'Your trial or subscription has ended.',
      );
    case 409:
      return new BackendError(
        'connectionMismatch',
        'Your CRM connection has changed.',
      );
    case 408:
    case 429:
      return new BackendError('transient', serverError.message);
    default:
      return new BackendError('rejected', serverError.message);
  }
}
