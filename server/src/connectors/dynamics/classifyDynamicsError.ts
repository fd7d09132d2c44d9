import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { CrmError, type CrmErrorKind } from '../CrmError.ts';
import type { JsonResponse } from '../fetchJson.ts';

const DEFAULT_RETRY_AFTER_SEC = 60;
const MAX_RETRY_AFTER_SEC = 3600;
export const STALE_MESSAGE = 'The record kept changing in Dynamics 365.';
const UNAVAILABLE_MESSAGE = 'Dynamics 365 is temporarily unavailable.';

/** The failures that the connector handles itself, with the code that reports each. */
const ERROR_CODES = {
  duplicateId: '0x80040237',
  rowAccessDenied: '0x80048306',
  rowNotFound: '0x80040217',
  textTooLong: '0x80044331',
};
type ErrorName = keyof typeof ERROR_CODES;

/** Older versions leave the code empty, so only the status and the request tell what failed. */
const STATUSES_WITHOUT_CODE: Partial<Record<ErrorName, number>> = {
  duplicateId: 412,
  rowAccessDenied: 403,
  rowNotFound: 404,
};

const STALE_ETAG_CODE = '0x80060882';

const CONNECTION_ERROR_MESSAGES: Record<string, string> = {
  '0x80072560':
    'Your user isn’t a member of this Dynamics 365 organization. Your Dynamics 365 administrator can add it.',
  '0x80040225':
    'Your Dynamics 365 user is disabled. Your Dynamics 365 administrator can enable it.',
  '0x80042f09':
    'Your Dynamics 365 user has no security role. Your Dynamics 365 administrator can assign one.',
  '0x8004d24b':
    'Your Dynamics 365 user has no license. Your Dynamics 365 administrator can assign one.',
  '0x8004a104':
    'This Dynamics 365 organization is disabled. Your Dynamics 365 administrator can enable it.',
  '0x8004a113':
    'This Dynamics 365 environment is in administration mode. Your Dynamics 365 administrator can end it.',
};

// Failures of SQL or of the plug-in host, which can arrive with status 400.
const TRANSIENT_CODES = [
  '0x80040216',
  '0x80044150',
  '0x80044151',
  '0x80044172',
  '0x8004418d',
];

// Refusals of one record, which on-premises servers can report with status 500.
const REJECTION_CODES = [
  ...Object.values(ERROR_CODES),
  '0x8004022e', // The row is read-only.
  '0x80040230', // The row is inactive.
  '0x80040220', // A table privilege is missing.
  '0x80040265', // A plug-in or business rule refused the write.
  '0x80040224', // A plug-in threw an exception.
  '0x80040333', // A duplicate detection rule matched.
  '0x80060892', // An alternate key collides with another row.
  '0x80048408', // The status does not belong to the state.
  '0x8004431a', // An option value is out of range.
];

const STATUS_ANNOTATION =
  '@Microsoft.PowerApps.CDS.ErrorDetails.ApiExceptionHttpStatusCode';

const errorBodySchema = z.object({
  error: z.object({
    code: z.string().toLowerCase().default(''),
    message: z.string().trim(),
    [STATUS_ANNOTATION]: z.coerce.number().optional(),
  }),
});
type ApiError = z.infer<typeof errorBodySchema>['error'];

/** An error that the Web API itself reported, as opposed to a proxy or the network. */
class DynamicsApiError extends CrmError {
  constructor(
    readonly status: number,
    readonly code: string,
    kind: CrmErrorKind,
    message: string,
  ) {
    super(kind, message);
  }
}

export function isApiError(error: unknown, name: ErrorName): boolean {
  if (!(error instanceof DynamicsApiError)) {
    return false;
  }
  return error.code
    ? error.code === ERROR_CODES[name]
    : error.status === STATUSES_WITHOUT_CODE[name];
}

export function isRejection(error: unknown): boolean {
  return error instanceof CrmError && error.kind === 'rejected';
}

/** On-premises servers report both refusals and outages this way. Only the message tells which. */
function isAmbiguousFailure(status: number, code: string): boolean {
  return status === 500 && !TRANSIENT_CODES.includes(code);
}

export function isPossibleRejection(error: unknown): error is CrmError {
  return (
    isRejection(error) ||
    (error instanceof DynamicsApiError &&
      error.kind === 'transient' &&
      isAmbiguousFailure(error.status, error.code))
  );
}

function classifyApiError(
  status: number,
  { code, message, [STATUS_ANNOTATION]: innerStatus = status }: ApiError,
): [CrmErrorKind, string] {
  const connectionMessage = CONNECTION_ERROR_MESSAGES[code];
  if (connectionMessage) {
    return ['connection', connectionMessage];
  }
  // Status 501 refuses a query feature that this version lacks.
  if (REJECTION_CODES.includes(code) || status === 501) {
    return ['rejected', message];
  }
  if (code === STALE_ETAG_CODE || status === 412) {
    return ['stale', STALE_MESSAGE];
  }
  if (isAmbiguousFailure(status, code)) {
    return ['transient', message];
  }
  if (TRANSIENT_CODES.includes(code) || innerStatus >= 500) {
    return ['transient', UNAVAILABLE_MESSAGE];
  }
  return ['rejected', message];
}

/** Classifies a failed response other than 401. A gateway's page can have any status, also 200. */
export function classifyDynamicsError({
  status,
  headers,
  body,
}: JsonResponse): CrmError {
  if (status === 429) {
    const retryAfterSec =
      Number(headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SEC;
    return new CrmError(
      'rateLimited',
      'Dynamics 365 is limiting requests. Syncing resumes by itself.',
      clamp(retryAfterSec, 1, MAX_RETRY_AFTER_SEC),
    );
  }
  const apiError = errorBodySchema.safeParse(body).data?.error;
  if (!apiError) {
    return new CrmError('transient', UNAVAILABLE_MESSAGE);
  }
  return new DynamicsApiError(
    status,
    apiError.code,
    ...classifyApiError(status, apiError),
  );
}
